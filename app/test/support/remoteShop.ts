import { fork, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import type { Account as FullAccount, Shop } from '../../../server/test/support/shop';

export type Account = Pick<FullAccount, 'token' | 'user' | 'call' | 'me'>;

const HELPERS = [
  'car',
  'service',
  'slot',
  'book',
  'startedJob',
  'completedJob',
  'earnCredits',
  'inDays',
  'lastCode',
  'runTasks',
] as const;

type RemoteArguments<Values> = {
  [Index in keyof Values]: Values[Index] extends FullAccount ? Account : Values[Index];
};
type RemoteHelpers = {
  [Name in (typeof HELPERS)[number]]: (
    ...values: RemoteArguments<Parameters<Shop[Name]>>
  ) => Promise<Awaited<ReturnType<Shop[Name]>>>;
};

let child: ChildProcess | undefined;
let lastId = 0;
const waiting = new Map<number, (reply: { result?: unknown; error?: string }) => void>();

function startProcess() {
  const started = fork(join(__dirname, '../../../server/test/support/shopProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  started.on('message', ({ id, ...reply }: { id: number }) => waiting.get(id)!(reply));
  started.on('exit', (code) =>
    waiting.forEach((answer) => answer({ error: `The test server ended with ${code}` })),
  );
  return started;
}

async function ask<Result>(name: string, ...values: unknown[]): Promise<Result> {
  child ??= startProcess();
  const id = (lastId += 1);
  child.send({ id, name, values });
  const { result, error } = await new Promise<{ result?: unknown; error?: string }>((answer) =>
    waiting.set(id, answer),
  );
  waiting.delete(id);
  if (error) throw new Error(error);
  return result as Result;
}

function withClient({ token, user }: Account): Account {
  return {
    token,
    user,
    call: (...request) => ask('call', token, ...request),
    me: () => ask('call', token, 'GET /me'),
  };
}

let isOpen = false;

/**
 * Starts the real server on in-memory SQLite for this test, and points the app at it. It has the
 * helpers of the server tests' shop, all asynchronous. `providers` adds a local Apple and Google.
 */
export async function startShop(options: { now?: string; providers?: boolean } = {}) {
  const { url, staff } = await ask<{ url: string; staff: Account }>('open', options);
  isOpen = true;
  process.env.EXPO_PUBLIC_API_URL = url;
  const helpers = Object.fromEntries(
    HELPERS.map((name) => [name, (...values: unknown[]) => ask(name, ...values)]),
  );
  return {
    ...(helpers as RemoteHelpers),
    url,
    staff: withClient(staff),
    customer: async (...profile: Parameters<Shop['customer']>) =>
      withClient(await ask('customer', ...profile)),
    advanceClock: (ms: number) => ask<undefined>('advanceClock', ms),
    signToken: (claims: object) => ask<string>('signToken', claims),
    setPerson: (claims: object) => ask<undefined>('setPerson', claims),
  };
}

export type RemoteShop = Awaited<ReturnType<typeof startShop>>;

export async function closeShop() {
  if (isOpen) await ask('close');
  isOpen = false;
}

export function stopShopProcess() {
  child?.disconnect();
}
