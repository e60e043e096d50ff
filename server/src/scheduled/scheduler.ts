import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../context';
import type { Task } from './task';

/** Runs each task now and then at its interval. The function given back stops them and waits. */
export function startTasks(services: Services, tasks: Task[], log: FastifyBaseLogger): () => Promise<void> {
  const stopper = new AbortController();
  const { signal } = stopper;
  const loops = tasks.map(async ({ name, everyMs, run }) => {
    // A signal of its own, since Node warns of more than ten listeners on one.
    const stopped = AbortSignal.any([signal]);
    while (!signal.aborted) {
      await run(services).catch((err: unknown) => log.error({ err, task: name }, 'scheduled work failed'));
      await sleep(everyMs, undefined, { signal: stopped }).catch(() => undefined);
    }
  });
  return async () => {
    stopper.abort();
    await Promise.all(loops);
  };
}
