import { isWallClock } from '@tuning/core/api/moment';
import type { Millis } from '../database/columns';
import type { Zone } from './zone';

export function readMoment(zone: Zone, moment: string): Millis {
  return isWallClock(moment) ? zone.at(moment.slice(0, 10), moment.slice(11)) : Date.parse(moment);
}
