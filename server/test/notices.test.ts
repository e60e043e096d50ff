import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { writeWith } from '../src/context';
import { PAGE_SIZE } from '../src/database/paging';
import { notify } from '../src/notices/notify';
import { testShop } from './support';
import type { Account, Shop } from './support/shop';

function tell(shop: Shop, { user }: Account, body: string) {
  return writeWith(shop.services, (context) =>
    notify(context, user.id, { kind: 'job', title: 'Stage 1', body, link: '/' }),
  );
}

test('polling beside concurrent writes gives every notice once, in order, and only to its reader', async () => {
  const shop = await testShop();
  const [reader, other] = [await shop.customer(), await shop.customer()];
  await tell(shop, reader, 'before the first poll');
  const first = await reader.call('GET /updates');
  expect(first.items).toEqual([]);

  const bodies = Array.from({ length: PAGE_SIZE * 2 + 3 }, (_, index) => `update ${index}`);
  const writes = Promise.all(bodies.map((body) => tell(shop, reader, body)));
  const received = [];
  let since = first.cursor;
  while (received.length < bodies.length) {
    const { items, cursor } = await reader.call('GET /updates', { query: { since } });
    received.push(...items);
    since = cursor;
    // Requests made in process would otherwise never let a queued write run.
    await setImmediate();
  }
  await writes;

  expect(received.map(({ body }) => body).sort()).toEqual(bodies.sort());
  expect(received.map(({ id }) => Number(id))).toEqual(bodies.map((_, index) => index + 2));
  expect((await reader.call('GET /updates', { query: { since } })).items).toEqual([]);
  expect((await other.call('GET /updates', { query: { since: '0' } })).items).toEqual([]);
});

test('a cursor from beyond a restored backup starts again at the newest notice', async () => {
  const shop = await testShop();
  const reader = await shop.customer();
  await tell(shop, reader, 'one');
  expect(await reader.call('GET /updates', { query: { since: '99' } })).toEqual({ items: [], cursor: '1' });
  expect((await reader.send('GET /updates', { query: { since: 'yesterday' } })).status).toBe(422);
});

test('marking as read stops at the notice named, and never goes back', async () => {
  const shop = await testShop();
  const reader = await shop.customer();
  for (const body of ['one', 'two', 'three']) await tell(shop, reader, body);
  await reader.call('POST /notices/read', { body: { upToId: '2' } });
  await reader.call('POST /notices/read', { body: { upToId: '1' } });

  const { items } = await reader.call('GET /notices');
  expect(items.map(({ body, read }) => [body, read])).toEqual([
    ['three', false],
    ['two', true],
    ['one', true],
  ]);
  expect((await reader.me()).unreadNotices).toBe(1);
});
