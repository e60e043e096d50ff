import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { createZone } from '../src/time/zone';

const zones = [
  'Europe/Rome',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'UTC',
].map(createZone);

test('an instant keeps its value, its wall clock and its day in any zone', () => {
  const second = fc.integer({ min: Date.parse('2027-01-01') / 1000, max: Date.parse('2028-01-01') / 1000 });
  fc.assert(
    fc.property(fc.constantFrom(...zones), second, (zone, seconds) => {
      const at = seconds * 1000;
      expect(zone.iso(at)).toBe(
        DateTime.fromMillis(at, { zone: zone.name }).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ"),
      );
      expect(zone.startOf(zone.dayOf(at))).toBeLessThanOrEqual(at);
      expect(zone.endOf(zone.dayOf(at))).toBeGreaterThan(at);
    }),
    { seed: 6, numRuns: 3000 },
  );
});

test('the offset changes at the very second that the clocks do', () => {
  const rome = createZone('Europe/Rome');
  expect(rome.iso(Date.parse('2027-03-28T00:59:59Z'))).toBe('2027-03-28T01:59:59+01:00');
  expect(rome.iso(Date.parse('2027-03-28T01:00:00Z'))).toBe('2027-03-28T03:00:00+02:00');
});
