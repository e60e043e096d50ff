import { DAY_MS } from '@tuning/core/timeLimits';
import { expect, test } from 'vitest';
import { ledgerFaults } from '../support/ledgerCheck';
import { overHttp, signUpByMail } from './support/overHttp';
import { PATIENTLY } from './support/program';
import { createSite, FULL_SIZE, type Site } from './support/site';

const RACES = FULL_SIZE ? 20 : 3;
const RACERS = 50;

const startThree = (site: Site) => Promise.all([site.serve(), site.serve(), site.serve()]);
const sorted = (answers: { status: number }[]) => answers.map(({ status }) => status).sort();

test('three processes start together on nothing, and share sessions and sign-in limits', async () => {
  const site = await createSite('postgres');
  const servers = await startThree(site);
  const { token } = await signUpByMail(site, servers[0], 'anna@example.com');
  await overHttp(servers[1], { token }).call('POST /auth/logout');
  expect((await overHttp(servers[2], { token }).send('GET /me')).status).toBe(401);

  const email = 'flooded@example.com';
  const twice = [...servers, ...servers].map((server) => overHttp(server));
  const asked = await Promise.all(
    twice.map((client) => client.send('POST /auth/email/request', { body: { email } })),
  );
  expect(sorted(asked)).toEqual([204, 204, 204, 429, 429, 429]);
  const mailed = site.mail.subjectsTo(email).join();
  const code = ['000000', '111111', '222222', '333333'].find((guess) => !mailed.includes(guess))!;
  const guessed = await Promise.all(
    twice.map((client) => client.send('POST /auth/email/verify', { body: { email, code } })),
  );
  expect(guessed.map(({ body }) => body.code).sort()).toEqual([
    'code_expired',
    ...Array(5).fill('code_wrong'),
  ]);
});

test(`${RACERS} customers race for one place across three processes, ${RACES} times`, async () => {
  const site = await createSite('postgres');
  const { racers, slots, service } = await site.prepare(async (shop) => ({
    racers: await Promise.all(
      Array.from({ length: RACERS }, async () => {
        const account = await shop.customer();
        return { ...account, car: await shop.car(account) };
      }),
    ),
    slots: await Promise.all(Array.from({ length: RACES }, () => shop.slot({ capacity: 1 }))),
    service: await shop.service(),
  }));
  const servers = await startThree(site);
  for (const slot of slots) {
    const answers = await Promise.all(
      racers.map((racer, index) =>
        overHttp(servers[index % 3]!, racer).send('POST /bookings', {
          body: { carId: racer.car.id, priceItemId: service.id, slotId: slot.id },
        }),
      ),
    );
    expect(sorted(answers)).toEqual([201, ...Array(RACERS - 1).fill(409)]);
    expect(answers.filter(({ body }) => body.message === 'Slot just filled')).toHaveLength(RACERS - 1);
  }
  expect(await site.inspect(ledgerFaults)).toEqual([]);
});

test('keys, notices and scheduled work each count once across three processes', async () => {
  const site = await createSite('postgres');
  const tenDaysAgo = new Date(Date.now() - 10 * DAY_MS).toISOString();
  const { staff, customer, body, cursor } = await site.prepare(async (shop) => {
    const customer = await shop.customer({ email: 'anna@example.com' });
    await shop.earnCredits(customer);
    const { carId, priceItemId } = await shop.book(customer, { creditsAppliedCents: 3000 });
    const slot = await shop.slot({ start: shop.inDays(20) });
    const { cursor } = await customer.call('GET /updates');
    return { staff: shop.staff, customer, cursor, body: { carId: carId!, priceItemId, slotId: slot.id } };
  }, tenDaysAgo);
  const servers = await startThree(site);

  // The request went unanswered while no server ran, and all three catch up as they start.
  await expect.poll(() => site.mail.subjectsTo('anna@example.com'), PATIENTLY).toContain('Booking rejected');
  expect(await overHttp(servers[0], customer).call('GET /me')).toMatchObject({ walletCents: 3000 });

  const headers = { 'idempotency-key': 'one-key' };
  const booked = await Promise.all(
    servers.map((server) => overHttp(server, customer).call('POST /bookings', { body, headers })),
  );
  expect(new Set(booked.map(({ id }) => id)).size).toBe(1);
  const confirmed = await Promise.all(
    servers.map((server) =>
      overHttp(server, staff).send('PATCH /staff/bookings/:id/confirm', { params: booked[0] }),
    ),
  );
  expect(sorted(confirmed)).toEqual([200, 409, 409]);

  const titles = ['Booking rejected', 'Booking confirmed'];
  for (const server of servers) {
    const { items } = await overHttp(server, customer).call('GET /updates', { query: { since: cursor } });
    expect(items.map(({ title }) => title)).toEqual(titles);
  }
  await expect.poll(() => site.mail.subjectsTo('anna@example.com'), PATIENTLY).toContain('Booking confirmed');
  await Promise.all(servers.map((server) => server.signal('SIGTERM')));
  expect(site.mail.subjectsTo('anna@example.com').sort()).toEqual(titles.toSorted());
  expect(await site.inspect(ledgerFaults)).toEqual([]);
});
