import { z } from 'zod';
import { day, instant, text, timeOfDay } from './fields';

const wallClockParts = z.tuple([day, timeOfDay]);

/** `YYYY-MM-DDTHH:mm` on the workshop's clock, since the app knows no time zones. */
export function isWallClock(value: string): boolean {
  return wallClockParts.safeParse(value.split('T')).success;
}

/** An instant with its offset, or a time on the workshop's clock. */
export const moment = text(40).refine(
  (value) => isWallClock(value) || instant.safeParse(value).success,
  'Enter a date and a time',
);
