import type { DueLimits, DueRepeat, DueState } from '@tuning/core/due';
import { formatDate, formatKm } from '@tuning/core/format';
import { t } from '../../../i18n';
import type { Tone } from '../../../theme/tones';

export const dueTones: Record<DueState, Tone> = { overdue: 'bad', soon: 'accent', later: 'neutral' };

function either(first: string | null, second: string | null): string {
  return first && second ? t('garage.due.either', { first, second }) : (first ?? second ?? '');
}

/** `1 Mar 2028 or 79,000 km` */
export function limitsText({ dueDate, dueKm }: DueLimits): string {
  return either(dueDate && formatDate(dueDate), dueKm === null ? null : formatKm(dueKm));
}

/** `Every 12 months or 15,000 km` */
export function repeatText({ repeatMonths, repeatKm }: DueRepeat): string | undefined {
  const interval = either(
    repeatMonths ? t('garage.due.months', { count: repeatMonths }) : null,
    repeatKm ? formatKm(repeatKm) : null,
  );
  return interval ? t('garage.due.every', { interval }) : undefined;
}
