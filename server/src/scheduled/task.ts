import { type Context, type Services, writeWith } from '../context';

/**
 * Every process runs every task. A task finds its work in the stored state and marks it done in the
 * same write, so the work happens once however many processes there are, and catches up after downtime.
 */
export interface Task {
  name: string;
  everyMs: number;
  run: (services: Services) => Promise<void>;
}

export function writeTask(
  name: string,
  everyMs: number,
  operation: (context: Context) => Promise<void>,
): Task {
  return { name, everyMs, run: (services) => writeWith(services, operation) };
}
