import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testShop } from './support';
import { ledgerFaults } from './support/ledgerCheck';

const ACTIONS = [
  'book',
  'book',
  'move',
  'cancel',
  'reject',
  'staffMove',
  'staffCancel',
  'confirm',
  'confirm',
  'start',
  'start',
  'complete',
  'complete',
] as const;

const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  pick: fc.nat(1000),
  slot: fc.nat(1000),
  credits: fc.constantFrom(0, 0, 1000, 2500, 3000),
  workCents: fc.oneof(fc.nat(3000), fc.nat(300_000)),
});
/** The steps of one round are sent at once. */
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 8, size: 'max' }), {
  minLength: 40,
  maxLength: 40,
});

test.each([11, 12, 13])(
  'slots, wallets and spend add up after random changes, some at once (seed %i)',
  async (seed) => {
    const shop = await testShop();
    const { staff } = shop;
    const { id: priceItemId } = await shop.service({ priceFromCents: 2800 });
    const slots = await Promise.all(
      [1, 2, 2, 3, 3, 4, 5, 6].map((capacity, index) =>
        shop.slot({ capacity, start: shop.inDays(index, '15:00') }),
      ),
    );
    const people = [await shop.customer()];
    for (const referrer of [0, 0, 1, 1])
      people.push(await shop.customer({ referralCode: people[referrer]!.user.referralCode }));
    for (const person of people) await shop.earnCredits(person);
    const cars = await Promise.all(
      [...people, ...people].map(async (owner) => ({ owner, id: (await shop.car(owner)).id })),
    );
    const open: { id: string; owner: (typeof people)[number]; jobId?: string }[] = [];
    const succeeded = new Set<string>();

    async function perform({
      action,
      pick,
      slot,
      credits,
      workCents,
    }: typeof step extends fc.Arbitrary<infer Step> ? Step : never) {
      const slotId = slots[slot % slots.length]!.id;
      const params = open[pick % Math.min(open.length, 4)];
      if (action === 'book' || !params) {
        const { owner, id: carId } = cars[pick % cars.length]!;
        const answer = await owner.send('POST /bookings', {
          body: { carId, priceItemId, slotId, creditsAppliedCents: credits },
        });
        if (answer.status === 201) open.push({ id: answer.body.id, owner });
        return answer;
      }
      const reason = { reason: 'No-show' };
      const answer = await {
        move: () => params.owner.send('PATCH /bookings/:id/reschedule', { params, body: { slotId } }),
        cancel: () => params.owner.send('PATCH /bookings/:id/cancel', { params }),
        reject: () => staff.send('PATCH /staff/bookings/:id/reject', { params, body: reason }),
        staffMove: () => staff.send('PATCH /staff/bookings/:id/move', { params, body: { slotId } }),
        staffCancel: () => staff.send('PATCH /staff/bookings/:id/cancel', { params, body: reason }),
        confirm: () => staff.send('PATCH /staff/bookings/:id/confirm', { params }),
        start: () => staff.send('PATCH /staff/bookings/:id/start', { params }),
        complete: () =>
          staff.send('PATCH /staff/jobs/:id/complete', {
            params: { id: params.jobId ?? 'none' },
            body: { workCents, hpAfter: 280, creditsUsedCents: credits || undefined },
          }),
      }[action]();
      params.jobId ??= answer.body.jobId ?? undefined;
      if (['cancelled', 'rejected', 'completed'].includes(answer.body.status))
        open.splice(open.indexOf(params), 1);
      return answer;
    }

    for (const round of fc.sample(rounds, { seed, numRuns: 1 })[0]!) {
      const answers = await Promise.all(round.map(perform));
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      round.forEach(({ action }, index) => answers[index]!.status < 300 && succeeded.add(action));
      expect(await ledgerFaults(shop.db)).toEqual([]);
    }
    expect([...succeeded]).toEqual(expect.arrayContaining(['book', 'move', 'cancel', 'reject', 'complete']));
  },
);
