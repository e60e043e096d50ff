import { CompiledQuery } from 'kysely';
import { together } from './together';
import type { Db, Engine } from './types';

export type Write = <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;

interface QueuedWrite {
  /** Does the work, and gives back how to tell its caller once it is on disk. */
  run: (db: Db) => Promise<() => void>;
  reject: (error: unknown) => void;
}

const LARGEST_BATCH = 32;

const run = (db: Db, statement: string): Promise<unknown> => db.executeQuery(CompiledQuery.raw(statement));

/** The savepoint is left for the commit to release, which saves each write a round trip. */
async function runAlone(db: Db, write: QueuedWrite): Promise<() => void> {
  // The savepoint travels with the write's first statement.
  const [marked, done] = await Promise.allSettled([run(db, 'savepoint one_write'), write.run(db)]);
  if (marked.status === 'rejected') throw marked.reason;
  if (done.status === 'fulfilled') return done.value;
  // A full disk or a lost connection ends the whole transaction, and with it the batch.
  await run(db, 'rollback to savepoint one_write').catch(() => Promise.reject(done.reason));
  return () => write.reject(done.reason);
}

function commitBatch(engine: Engine, batch: QueuedWrite[]): Promise<(() => void)[]> {
  return engine.withConnection(async (db) => {
    try {
      await run(db, engine.beginWrite);
      const answers = [];
      for (const write of batch) answers.push(await runAlone(db, write));
      // After a failed statement, PostgreSQL answers a commit by undoing all, with no error. It refuses a release.
      await together([run(db, 'release savepoint one_write'), run(db, 'commit')]);
      return answers;
    } catch (error) {
      await run(db, 'rollback').catch(() => undefined);
      throw error;
    }
  });
}

/**
 * Writes run one at a time, each whole or not at all, so what one reads stays true until it ends.
 * Those that arrive together share one sync to disk, and none is answered before that sync.
 */
export function createWriteQueue(engine: Engine): { write: Write; drained: () => Promise<void> } {
  const queue: QueuedWrite[] = [];
  let draining: Promise<void> | null = null;

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      await new Promise(setImmediate);
      const batch = queue.splice(0, LARGEST_BATCH);
      try {
        for (const answer of await commitBatch(engine, batch)) answer();
      } catch (error) {
        for (const write of batch) write.reject(error);
      }
    }
    draining = null;
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        queue.push({ run: async (db) => work(db).then((result) => () => resolve(result)), reject });
        draining ??= drain();
      }),
    drained: async () => draining ?? undefined,
  };
}
