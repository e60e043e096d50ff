import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { axisTicks } from '../src/axisTicks';
import { addDays } from '../src/days';
import { byUrgency, dueStanding, nextLimits } from '../src/due';
import { formatDue } from '../src/dueText';
import { contradictingReading } from '../src/odometer';

const SEEDED = { seed: 4 };
const TODAY = '2027-03-01';

describe('axis ticks', () => {
  test.each([
    [238, 316, [220, 240, 260, 280, 300, 320]],
    [0, 1000, [0, 200, 400, 600, 800, 1000]],
    [245, 245, [245, 246, 247]],
  ])('%d to %d', (min, max, ticks) => expect(axisTicks(min, max)).toEqual(ticks));

  test('are whole, evenly spaced, few enough, and enclose the values', () => {
    const value = fc.double({ min: -10_000, max: 5_000_000, noNaN: true });
    fc.assert(
      fc.property(value, value, fc.integer({ min: 2, max: 8 }), fc.boolean(), (a, b, most, exact) => {
        const [min, max] = [Math.round(Math.min(a, b) * 10) / 10, Math.round(Math.max(a, b) * 10) / 10];
        const ticks = axisTicks(min, max, most, exact);
        expect(ticks.every(Number.isInteger)).toBe(true);
        expect(new Set(ticks.slice(1).map((tick, index) => tick - ticks[index]!)).size).toBe(1);
        expect(ticks[0]).toBeLessThanOrEqual(min);
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(max);
        expect(ticks.length - 1).toBeLessThanOrEqual(most);
        if (exact) expect(ticks).toHaveLength(most + 1);
      }),
      SEEDED,
    );
  });

  test('an empty series has none', () => expect(axisTicks(Math.min(), Math.max())).toEqual([]));
});

describe('a reading against 50,123 km on 11 January', () => {
  const known = { date: '2027-01-11', odometerKm: 50_123 };
  test.each([
    ['2027-01-10', 50_122, false],
    ['2027-01-10', 50_124, true],
    ['2027-01-12', 50_122, true],
    ['2027-01-12', 50_123, false],
    ['2027-01-11', 1, false],
  ])('%s at %d km: out of order is %s', (date, odometerKm, outOfOrder) => {
    expect(contradictingReading({ date, odometerKm }, [known])).toBe(outOfOrder ? known : undefined);
  });
});

describe('due items, with the car at 60,000 km', () => {
  const standing = (days: number | null, dueKm: number | null, odometerKm: number | null = 60_000) => {
    const limits = { dueDate: days === null ? null : addDays(TODAY, days), dueKm };
    return { ...limits, ...dueStanding(limits, TODAY, odometerKm) };
  };

  test.each([
    [15, null, 'later', '15 days left'],
    [14, null, 'soon', '14 days left'],
    [0, null, 'soon', 'Due today'],
    [-1, null, 'overdue', '1 day overdue'],
    [null, 60_501, 'later', '501 km left'],
    [null, 60_500, 'soon', '500 km left'],
    [null, 60_000, 'soon', 'Due now'],
    [300, 59_700, 'overdue', '300 km overdue'],
    [12, 75_000, 'soon', '12 days left'],
    [300, 62_000, 'later', '2,000 km left'],
    [14, 60_520, 'soon', '14 days left'],
  ])('in %s days or at %s km: %s, %s', (days, dueKm, state, text) => {
    expect(standing(days, dueKm).state).toBe(state);
    expect(formatDue(standing(days, dueKm))).toBe(text);
  });

  test('a distance waits for a mileage', () => {
    expect(formatDue(standing(null, 75_000, null))).toBe('At 75,000 km');
  });

  test('the most pressing sorts first', () => {
    const sorted = [
      standing(-3, null),
      standing(200, 60_100),
      standing(10, null),
      standing(90, null),
      standing(null, 9, null),
    ];
    expect(sorted.toReversed().sort(byUrgency)).toEqual(sorted);
  });

  test('a repeat counts from when it was done', () => {
    const oil = { dueDate: TODAY, dueKm: 60_000, repeatMonths: 1, repeatKm: 15_000 };
    expect(nextLimits(oil, '2027-01-31', 61_000)).toEqual({ dueDate: '2027-02-28', dueKm: 76_000 });
    expect(nextLimits({ ...oil, repeatMonths: null }, TODAY, null)).toEqual({ dueDate: null, dueKm: 75_000 });
    expect(nextLimits({ ...oil, repeatMonths: null, repeatKm: null }, TODAY, 1)).toBeNull();
  });
});
