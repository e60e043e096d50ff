import { formatHours, formatMoment } from '@tuning/core/format';
import { t } from '../../i18n';

/** When the car should be ready, then the hours of work. With no opening hours there are only the hours. */
export function estimateLines(readyBy: string | null, durationHours: number): [string, ...string[]] {
  const work = t('booking.terms.work', { hours: formatHours(durationHours) });
  return readyBy ? [t('booking.terms.readyBy', { time: formatMoment(readyBy) }), work] : [work];
}
