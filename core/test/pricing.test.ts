import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceWork } from '../src/pricing';
import { TIERS, tierAfterSpend, tierProgress } from '../src/tiers';

test.each([
  ['Gold with credits', [50_000, 5, 0, 3000], [2500, 0, 47_500, 3000, 44_500]],
  ['the same job, overrun', [60_000, 5, 0, 3000], [3000, 0, 57_000, 3000, 54_000]],
  ['an invitee', [50_000, 0, 2000, 0], [0, 2000, 48_000, 0, 48_000]],
  ['Gold, quoted price', [90_000, 5, 0, 0], [4500, 0, 85_500, 0, 85_500]],
  ['credits that pay most of it', [20_000, 0, 0, 12_000], [0, 0, 20_000, 12_000, 8000]],
  ['an invitee with more reserved than is due', [4000, 0, 2000, 3000], [0, 2000, 2000, 2000, 0]],
  ['an invitee with a small job', [1500, 0, 2000, 0], [0, 1500, 0, 0, 0]],
  ['Gold, rounding half up', [49_990, 5, 0, 0], [2499, 0, 47_491, 0, 47_491]],
] as const)('prices %s', (_, [workCents, discountPct, referralCents, offered], expected) => {
  const [tierDiscountCents, referralDiscountCents, finalAmountCents, creditsCents, dueCents] = expected;
  expect(priceWork({ workCents, discountPct, referralCents, creditsCents: offered })).toEqual({
    workCents,
    tierDiscountCents,
    referralDiscountCents,
    finalAmountCents,
    creditsCents,
    dueCents,
  });
});

test('the lines of any price are whole, never negative, and add up to the work', () => {
  const terms = fc.record({
    workCents: fc.nat(100_000_000),
    discountPct: fc.constantFrom(0, 5, 10),
    referralCents: fc.constantFrom(0, 2000),
    creditsCents: fc.nat(100_000),
  });
  fc.assert(
    fc.property(terms, (given) => {
      const price = priceWork(given);
      expect(Object.values(price).every((cents) => Number.isInteger(cents) && cents >= 0)).toBe(true);
      expect(
        price.tierDiscountCents + price.referralDiscountCents + price.creditsCents + price.dueCents,
      ).toBe(given.workCents);
      expect(
        Math.abs(price.tierDiscountCents * 100 - given.workCents * given.discountPct),
      ).toBeLessThanOrEqual(50);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  [199_999, 'standard'],
  [200_000, 'gold'],
  [599_999, 'gold'],
  [600_000, 'black'],
])('a spend of %i cents is %s', (spend, tier) => expect(tierAfterSpend('standard', spend)).toBe(tier));

test('a tier never drops', () => {
  fc.assert(
    fc.property(fc.constantFrom(...TIERS), fc.nat(1_000_000), (held, spend) => {
      expect(TIERS.indexOf(tierAfterSpend(held, spend))).toBeGreaterThanOrEqual(TIERS.indexOf(held));
    }),
    { seed: 2 },
  );
});

test('progress runs between two thresholds, and ends at Black', () => {
  expect(tierProgress('gold', 300_000)).toEqual({ next: 'black', remainingCents: 300_000, share: 0.25 });
  expect(tierProgress('gold', 150_000)).toMatchObject({ share: 0 });
  expect(tierProgress('black', 700_000)).toBeNull();
});
