import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allowsAction, BOOKING_STATUSES } from '../src/bookingStates';
import { formatMoment } from '../src/format';
import { readyBy, spreadWork } from '../src/openingHours';

const hours = [1, 2, 3, 4, 5].flatMap((weekday) => [
  { weekday, from: '14:00', to: '18:00' },
  { weekday, from: '09:00', to: '13:00' },
]);
const open = { hours, closedDays: [] };

test.each([
  ['2027-03-01T09:00:00+01:00', 16, '2027-03-02T18:00'],
  ['2027-03-01T12:00:00+01:00', 1.5, '2027-03-01T14:30'],
  ['2027-03-26T17:00:00+01:00', 2, '2027-03-29T10:00'],
  ['2027-03-06T20:00:00+01:00', 1, '2027-03-08T10:00'],
])('a job from %s of %d h is ready by %s', (start, duration, ready) => {
  expect(readyBy(start, duration, open)).toBe(ready);
});

test('closed days are passed over, and no opening hours give no estimate', () => {
  expect(readyBy('2027-03-01T09:00:00+01:00', 16, { hours, closedDays: ['2027-03-02'] })).toBe(
    '2027-03-03T18:00',
  );
  expect(readyBy('2027-03-01T09:00:00+01:00', 16, { hours: [], closedDays: [] })).toBeNull();
});

test('every minute of a job is laid out once, in order', () => {
  const start = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(start, fc.integer({ min: 1, max: 400 }), (date, quarters) => {
      const stretches = spreadWork(date.toISOString(), quarters / 4, open);
      const ends = stretches.map(({ day, until }) => `${day}T${until}`);
      expect(stretches.reduce((sum, { minutes }) => sum + minutes, 0)).toBe(quarters * 15);
      expect(ends).toEqual([...new Set(ends)].sort());
      expect(ends[0]! > date.toISOString().slice(0, 16)).toBe(true);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test("an instant shows the workshop's wall clock", () => {
  expect(formatMoment('2027-03-29T00:30:00+02:00')).toBe('Mon 29 Mar, 00:30');
});

test('each action is allowed from its own statuses only', () => {
  const from = (action: Parameters<typeof allowsAction>[1]) =>
    BOOKING_STATUSES.filter((status) => allowsAction(status, action));
  expect([from('confirm'), from('reject'), from('start'), from('complete')]).toEqual([
    ['requested'],
    ['requested'],
    ['confirmed'],
    ['in_progress'],
  ]);
  expect([from('cancel'), from('move')]).toEqual([
    ['requested', 'confirmed'],
    ['requested', 'confirmed'],
  ]);
});
