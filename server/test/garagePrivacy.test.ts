import { accessOf, type RouteKey, routes } from '@tuning/core/api/routes';
import { formatMoney } from '@tuning/core/format';
import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { testShop } from './support';
import { uploadPhoto } from './support/media';
import type { Account, Shop } from './support/shop';

const CUSTOMER_ROUTES = (Object.keys(routes) as RouteKey[]).filter((key) => accessOf(key) === 'customer');
const ANY_QUERY = { date: '2027-03-01', month: '2027-03', odometerKm: 1, since: '0' };
const QUERIES = [ANY_QUERY, { ...ANY_QUERY, archived: true, prices: true, when: 'past' }];

/** Fills a car with everything that is private, each piece marked so that it can be searched for. */
async function liveWith(shop: Shop, owner: Account, carId: string, mark: string, cents: number) {
  const params = { id: carId };
  const [cover, receipt, jobPhoto] = [
    await uploadPhoto(owner),
    await uploadPhoto(owner),
    await uploadPhoto(shop.staff),
  ];
  await owner.call('PATCH /cars/:id', {
    params,
    body: {
      nickname: `${mark} car`,
      notes: mark,
      purchaseDate: `${(cents % 100) + 1900}-07-19`,
      photoUrls: [cover.url],
    },
  });
  const entry = await owner.call('POST /cars/:id/service-book', {
    params,
    body: {
      date: '2026-06-01',
      title: 'Brakes',
      costCents: cents + 100,
      place: mark,
      notes: mark,
      photoUrls: [receipt.url],
    },
  });
  const due = await owner.call('POST /cars/:id/due-items', {
    params,
    body: { title: mark, dueDate: '2027-03-02' },
  });
  const quote = await owner.call('POST /quotes', {
    body: { carId, description: `${mark} would like a bigger turbo`, photoUrls: [receipt.url] },
  });
  const booking = await shop.startedJob(owner, { carId, note: mark });
  const job = { id: booking.jobId };
  await shop.staff.call('POST /staff/jobs/:id/updates', {
    params: job,
    body: { text: mark, media: [jobPhoto] },
  });
  await shop.staff.call('PATCH /staff/jobs/:id/complete', {
    params: job,
    body: {
      workCents: cents,
      hpAfter: 310,
      advice: mark,
      photoUrls: [jobPhoto.url],
      lines: [{ kind: 'part', description: mark, amountCents: cents }],
    },
  });
  await owner.call('POST /reviews', { body: { jobId: job.id, stars: 4, text: mark } });
  await shop.runTasks();

  const amounts = [cents, cents + 100].flatMap((amount) => [
    `:${amount}`,
    (amount / 100).toFixed(2),
    formatMoney(amount).slice(0, -2),
  ]);
  const ownIds = [
    carId,
    entry.id,
    due.id,
    quote.id,
    booking.id,
    cover.id,
    receipt.id,
    jobPhoto.id,
    owner.user.id,
  ];
  return {
    ids: [...ownIds, job.id],
    jobId: job.id,
    secrets: [mark, `${(cents % 100) + 1900}-07-19`, ...amounts, ...ownIds],
  };
}

function paramsFor(key: RouteKey, ids: string[]) {
  return [...key.matchAll(/:(\w+)/g)].reduce<Record<string, string>[]>(
    (sets, [, name]) => sets.flatMap((set) => ids.map((id) => ({ ...set, [name!]: id }))),
    [{}],
  );
}

/** The text of every answer that any GET route gives this account for any of the ids. */
async function everythingReadBy(reader: Account, ids: string[]) {
  const answers: { key: RouteKey; text: string }[] = [];
  for (const key of CUSTOMER_ROUTES.filter((route) => route.startsWith('GET '))) {
    for (const params of paramsFor(key, ids)) {
      for (const query of QUERIES) {
        const { status, bytes } = await reader.send(key, { params, query } as never);
        expect([200, 404, 409], key).toContain(status);
        if (status !== 200) break;
        answers.push({
          key,
          text: String(
            key.endsWith('.pdf') ? execFileSync('pdftotext', ['-', '-'], { input: bytes }) : bytes,
          ),
        });
      }
    }
  }
  return answers;
}

async function afterHandOver() {
  const shop = await testShop();
  const seller = await shop.customer({ name: 'Xseller', email: 'xseller@example.com' });
  const buyer = await shop.customer({ name: 'Xbuyer', email: 'xbuyer@example.com' });
  const car = await shop.car(seller);
  const sellers = await liveWith(shop, seller, car.id, 'xseller', 73_191);
  const { code } = await seller.call('POST /cars/:id/hand-over', { params: { id: car.id } });
  const bought = await buyer.call('POST /hand-overs', { body: { code } });
  const buyers = await liveWith(shop, buyer, bought.id, 'xbuyer', 84_273);
  await shop.staff.call('PATCH /staff/jobs/:id/correct', {
    params: { id: sellers.jobId },
    body: { reason: 'xseller asked', hpAfter: 305 },
  });
  return { seller, buyer, sellers, buyers, bought };
}

test(
  "after a hand-over, no GET route gives either party the other's private data",
  { timeout: 60_000 },
  async () => {
    const { seller, buyer, sellers, buyers } = await afterHandOver();
    const ids = [...sellers.ids, ...buyers.ids];
    const parties = [
      { reader: buyer, own: 'xbuyer', hidden: sellers.secrets },
      { reader: seller, own: 'xseller', hidden: [...buyers.secrets, buyers.jobId] },
    ];
    for (const { reader, own, hidden } of parties) {
      const answers = await everythingReadBy(reader, ids);
      const leaks = answers.flatMap(({ key, text }) =>
        hidden.filter((secret) => text.toLowerCase().includes(secret)).map((secret) => `${key}: ${secret}`),
      );
      expect(leaks).toEqual([]);
      const showingOwn = answers.filter(({ text }) => text.includes(own)).map(({ key }) => key);
      expect(showingOwn).toEqual(
        expect.arrayContaining(['GET /cars/:id/profile', 'GET /jobs/:id', 'GET /cars/:id/service-book.csv']),
      );
    }
  },
);

test("neither party can change the other's car, and a search finds no private word", async () => {
  const { seller, buyer, sellers, buyers, bought } = await afterHandOver();
  const body = { name: 'Part', title: 'Title', date: '2027-03-01', dueDate: '2027-04-01', odometerKm: 1 };
  const writes = CUSTOMER_ROUTES.filter(
    (key) => /^(?!GET).* \/cars\/:id/.test(key) && !key.endsWith('/import'),
  );
  expect(writes.length).toBeGreaterThan(15);
  for (const [writer, [id, entryId, itemId]] of [
    [buyer, sellers.ids],
    [seller, buyers.ids],
  ] as const) {
    for (const key of writes) {
      const params = { id, entryId, itemId, partId: id, readingId: id };
      expect((await writer.send(key, { params, body } as never)).status, key).toBe(404);
    }
  }
  const found = await buyer.call('GET /cars/:id/service-book', {
    params: { id: bought.id },
    query: { search: 'xseller' },
  });
  expect(found.items).toEqual([]);
});
