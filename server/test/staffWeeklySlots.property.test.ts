import { DAY_MS, MINUTE_MS } from '@tuning/core/timeLimits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testShop } from './support';
import { periods, setUpWorkshop } from './support/workshop';

// Among them: changes at midnight, of half an hour, and in the southern spring.
const ZONES = [
  'Europe/Rome',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Africa/Cairo',
];
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const clockText = (quarters: number) => new Date(quarters * QUARTER_HOUR_MS).toISOString().slice(11, 16);

const scenario = fc.record({
  // Each puts a clock change of either half of the year inside the 90 days.
  firstDay: fc.constantFrom('2027-03-01', '2027-09-01'),
  quartersLater: fc.nat(96 * 5),
  downDays: fc.nat(20),
  weekdays: fc.subarray([1, 2, 3, 4]).map((days) => [...days, 5, 6, 7]),
  opensAt: fc.nat(10),
  slotQuarters: fc.constantFrom(1, 2, 4, 6),
  openQuarters: fc.integer({ min: 6, max: 20 }),
});

test.each(ZONES)(
  'in %s, every wall-clock time that exists has exactly one slot',
  { timeout: 60_000 },
  async (timeZone) => {
    const shop = await testShop({ config: { timeZone } });
    const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });

    await fc.assert(
      fc.asyncProperty(
        scenario,
        async ({ firstDay, quartersLater, downDays, weekdays, opensAt, slotQuarters, openQuarters }) => {
          const began = Date.parse(firstDay) + quartersLater * QUARTER_HOUR_MS;
          shop.clock.set(new Date(began).toISOString());
          // Back to a new workshop, with its staff still signed in.
          await shop.db.deleteFrom('slots').execute();
          await shop.db.deleteFrom('workshop').execute();
          await shop.db.updateTable('sessions').set({ lastUsedAt: began }).execute();
          const hours = periods(weekdays, [clockText(opensAt), clockText(opensAt + openQuarters)]);
          await setUpWorkshop(shop, { hours, slotHours: slotQuarters / 4 });
          shop.clock.advance(downDays * DAY_MS);
          await shop.runTasks();
          await shop.runTasks();

          // The reference walks real time and asks Intl for the wall clock: the reverse of what the server does.
          const now = shop.clock.now();
          const lastDay = new Date(Date.parse(format.format(now).slice(0, 10)) + 90 * DAY_MS)
            .toISOString()
            .slice(0, 10);
          const times = Array.from({ length: Math.floor(openQuarters / slotQuarters) }, (_, index) =>
            clockText(opensAt + index * slotQuarters),
          );
          const expected = new Set<string>();
          for (let at = began + QUARTER_HOUR_MS; at < now + 92 * DAY_MS; at += QUARTER_HOUR_MS) {
            const [day, time] = format.format(at).split(' ') as [string, string];
            if (day <= lastDay && times.includes(time) && weekdays.includes(new Date(day).getUTCDay() || 7))
              expected.add(`${day} ${time}`);
          }
          const slots = await shop.db.selectFrom('slots').select('start').execute();
          expect(slots.map(({ start }) => format.format(start)).sort()).toEqual([...expected].sort());
        },
      ),
      { seed: 20270328, numRuns: 5 },
    );
  },
);
