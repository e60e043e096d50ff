import type { BoardDay } from '@tuning/core/api/board';
import type { DayRange } from '@tuning/core/api/closures';
import { formatHours, formatWeekday } from '@tuning/core/format';
import { t } from '../../i18n';

/** A deleted account leaves no name. */
export const nameOrFormer = (name: string): string => name || t('staff.formerCustomer');

export const dotted = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join(' · ');

export const spanOfDays = ({ from, to }: DayRange): string =>
  from === to ? formatWeekday(from) : `${formatWeekday(from)} – ${formatWeekday(to)}`;

export const loadOf = ({ bookedHours, availableHours }: BoardDay): string =>
  t('staff.hoursOf', { booked: formatHours(bookedHours), available: formatHours(availableHours) });
