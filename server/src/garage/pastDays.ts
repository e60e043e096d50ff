import type { Day } from '@tuning/core/days';
import type { Context } from '../context';
import { invalid } from '../http/errors';

export function refuseFutureDay({ zone, now }: Context, field: string, day: Day | null | undefined): void {
  if (day && day > zone.dayOf(now)) throw invalid(field, 'This date is in the future');
}
