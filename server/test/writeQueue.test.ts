import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { together } from '../src/database/together';
import { testShop } from './support';

test('a write that fails is undone alone, and those beside it are kept', async () => {
  const shop = await testShop();
  const close = (day: string, failure?: 'thrown' | 'database') =>
    shop.services.database.write(async (db) => {
      await db.insertInto('closedDays').values({ day }).execute();
      if (failure === 'thrown') throw new Error('refused');
      if (failure === 'database') await db.insertInto('closedDays').values({ day }).execute();
    });
  const outcomes = await Promise.allSettled([
    close('2027-05-01'),
    close('2027-05-02', 'thrown'),
    close('2027-05-03', 'database'),
    close('2027-05-04'),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
  expect(await shop.db.selectFrom('closedDays').select('day').orderBy('day').execute()).toEqual([
    { day: '2027-05-01' },
    { day: '2027-05-04' },
  ]);
});

test('a step that is still under way when the one beside it fails is undone too', async () => {
  const shop = await testShop();
  const { write } = shop.services.database;
  const failed = write(async (db) => {
    const slowly = async () => {
      await sleep(20);
      await db.insertInto('closedDays').values({ day: '2027-05-01' }).execute();
    };
    await together([slowly(), Promise.reject(new Error('refused'))]);
  });
  const kept = write((db) =>
    sleep(40).then(() => db.insertInto('closedDays').values({ day: '2027-05-02' }).execute()),
  );
  await Promise.all([expect(failed).rejects.toThrow('refused'), kept]);
  expect(await shop.db.selectFrom('closedDays').select('day').execute()).toEqual([{ day: '2027-05-02' }]);
});

test('a write is acknowledged only if it is stored, even one that hides a failed statement', async () => {
  const shop = await testShop();
  const stored = await shop.services.database
    .write(async (db) => {
      const insert = db.insertInto('closedDays').values({ day: '2027-05-01' });
      await insert.execute();
      await insert.execute().catch(() => undefined);
    })
    .then(
      () => [{ day: '2027-05-01' }],
      () => [],
    );
  expect(await shop.db.selectFrom('closedDays').select('day').execute()).toEqual(stored);
});

test('once SQLite has undone a whole transaction, the steps beside the failed one store nothing', async () => {
  const shop = await testShop({ location: { file: ':memory:' } });
  const customer = await shop.customer();
  await shop.earnCredits(customer);
  // A full disk ends the transaction in the same way.
  await sql`create trigger undo before insert on bookings begin select raise(rollback, 'full'); end`.execute(
    shop.db,
  );
  await expect(shop.book(customer, { creditsAppliedCents: 3000 })).rejects.toThrow();
  expect(await customer.call('GET /me')).toMatchObject({ walletCents: 3000 });
});

test('a full disk is the error of every step that it stops', async () => {
  const shop = await testShop({ location: { file: ':memory:' } });
  await sql`pragma max_page_count = 1`.execute(shop.db);
  const failed = shop.services.database.write((db) => {
    const close = (day: string) => db.insertInto('closedDays').values({ day }).execute();
    return together([sleep(5).then(() => close('2027-05-01')), close('x'.repeat(1_000_000))]);
  });
  await expect(failed).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await shop.db.selectFrom('closedDays').select('day').execute()).toEqual([]);
});
