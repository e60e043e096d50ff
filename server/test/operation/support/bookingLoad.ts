import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RouteKey, RouteResponse } from '@tuning/core/api/routes';
import { expect } from 'vitest';
import type { Sent } from '../../support/client';
import { ledgerFaults } from '../../support/ledgerCheck';
import { overHttp } from './overHttp';
import { PATIENTLY } from './program';
import type { Site } from './site';

const CUSTOMERS = 8;
const MOST_BOOKINGS_EACH = 2500;
const MOST_TRIES = 1200;

/** Customers who book with credits, and then cancel or have the job done, over and over. */
export async function prepareBookingLoad(site: Site) {
  const { staff, service, customers, start } = await site.prepare(async (shop) => {
    const customers = [];
    for (let count = 0; count < CUSTOMERS; count += 1) {
      const account = await shop.customer();
      await shop.earnCredits(account);
      customers.push({ ...account, car: await shop.car(account) });
    }
    return { staff: shop.staff, service: await shop.service(), customers, start: shop.inDays(5) };
  });
  /** The process that takes the load. A test moves it after a restart. */
  const target = { url: '' };
  const acknowledged = new Map<string, string>();
  const counts = { writes: 0, resent: 0 };
  let stopping = false;

  /** As the app does it: a write with no answer, or a 5xx, is sent again under the same key. */
  async function write<K extends RouteKey>(
    account: { token: string },
    key: K,
    sent: Sent<K>,
  ): Promise<RouteResponse<K>> {
    const headers = { 'idempotency-key': randomUUID() };
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
      const answer = await overHttp(target, account)
        .send(key, { ...sent, headers })
        .catch(() => null);
      if (answer && answer.status < 500) {
        expect(answer.status, `${key}: ${answer.body.message}`).toBeLessThan(300);
        counts.writes += 1;
        counts.resent += Math.sign(tries);
        return answer.body;
      }
      await sleep(50);
    }
    throw new Error(`${key} was never answered`);
  }

  async function bookAgainAndAgain(customer: (typeof customers)[number]) {
    for (let round = 0; round < MOST_BOOKINGS_EACH && !stopping; round += 1) {
      const slot = await write(staff, 'POST /staff/slots', {
        body: { start, durationHours: 1, capacity: 1 },
      });
      const body = {
        carId: customer.car.id,
        priceItemId: service.id,
        slotId: slot.id,
        creditsAppliedCents: 1,
      };
      const { id } = await write(customer, 'POST /bookings', { body });
      const params = { id };
      if (round % 3 === 0) {
        await write(staff, 'PATCH /staff/bookings/:id/confirm', { params });
        const { jobId } = await write(staff, 'PATCH /staff/bookings/:id/start', { params });
        await write(staff, 'PATCH /staff/jobs/:id/complete', {
          params: { id: jobId! },
          body: { workCents: 30_000, hpAfter: 300 },
        });
      }
      if (round % 3 === 1) await write(customer, 'PATCH /bookings/:id/cancel', { params });
      acknowledged.set(id, ['completed', 'cancelled', 'requested'][round % 3]!);
    }
  }

  let running: Promise<unknown> | undefined;
  return {
    /** Sends the load to a server, and waits until it has acknowledged that many more writes. */
    async runOn({ url }: { url: string }, writes: number) {
      target.url = url;
      running ??= Promise.all(customers.map(bookAgainAndAgain));
      const goal = counts.writes + writes;
      await Promise.race([running, expect.poll(() => counts.writes, PATIENTLY).toBeGreaterThanOrEqual(goal)]);
    },

    /** Every acknowledged booking is stored once and no other is, and slots, wallets and spend add up. */
    async stopAndCheck() {
      stopping = true;
      await running;
      await site.inspect(async (db) => {
        const stored = await db
          .selectFrom('bookings')
          .select(['id', 'status'])
          .where('priceItemId', '=', service.id)
          .execute();
        expect(new Map(stored.map(({ id, status }) => [id, status]))).toEqual(acknowledged);
        expect(await ledgerFaults(db)).toEqual([]);
      });
      return { bookings: acknowledged.size, ...counts };
    },
  };
}
