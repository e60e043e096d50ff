import type { RouteBody } from '@tuning/core/api/routes';
import type { Shop } from './shop';

export const periods = (weekdays: number[], ...times: [string, string][]) =>
  weekdays.flatMap((weekday) => times.map(([from, to]) => ({ weekday, from, to })));

export const WEEKDAYS = [1, 2, 3, 4, 5];

/** Open Monday to Friday, 09-13 and 14-18, with hourly slots of two places, and two bays. */
export function setUpWorkshop(shop: Shop, settings: Partial<RouteBody<'POST /staff/set-up'>> = {}) {
  const hours = periods(WEEKDAYS, ['09:00', '13:00'], ['14:00', '18:00']);
  return shop.staff.call('POST /staff/set-up', {
    body: { name: 'Test Tuning', hours, slotHours: 1, placesPerSlot: 2, bays: 2, ...settings },
  });
}

export async function slotsOn(shop: Shop, date: string) {
  return (await shop.staff.call('GET /slots', { query: { date } })).items;
}

/** The slot at a wall-clock `YYYY-MM-DDTHH:mm`. */
export async function slotAt(shop: Shop, wallClock: string) {
  const slot = (await slotsOn(shop, wallClock.slice(0, 10))).find(({ start }) => start.startsWith(wallClock));
  if (!slot) throw new Error(`No slot at ${wallClock}`);
  return slot;
}
