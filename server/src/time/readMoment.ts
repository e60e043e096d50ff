import { isWallClock } from '@tuning/core/api/moment';
import type { Millis } from '../database/columns';
import type { Zone } from './zone';

/** To the whole second, as answers give it, so that a time sent back unchanged is the same time. */
export function readMoment(zone: Zone, moment: string): Millis {
  if (isWallClock(moment)) return zone.at(moment.slice(0, 10), moment.slice(11));
  return Math.floor(Date.parse(moment) / 1000) * 1000;
}
