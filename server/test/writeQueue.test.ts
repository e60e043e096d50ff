import { expect, test } from 'vitest';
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
