import type { EntryDetails } from '@tuning/core/api/serviceBook';
import { ENTRY_KINDS, type EntryKind } from '@tuning/core/entryKinds';
import { formatMoney, formatNumber } from '@tuning/core/format';
import type { Option } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { t } from '../../i18n';
import type { Tone } from '../../theme/tones';

export const kindIcons: Record<EntryKind, IconName> = {
  tuning: 'tachometer-alt',
  check: 'stethoscope',
  maintenance: 'oil-can',
  repair: 'wrench',
  tyres: 'dot-circle',
  inspection: 'clipboard-check',
  other: 'sticky-note',
};

export function kindOptions(): Option<EntryKind>[] {
  return ENTRY_KINDS.map((value) => ({
    value,
    label: t(`serviceBook.kinds.${value}`),
    icon: kindIcons[value],
  }));
}

/** An entry, saved or only previewed. */
export type ShownEntry = EntryDetails & { inherited?: boolean };

/** The workshop's word and an owner's differ in colour, icon and name. */
export function sourceLook({ source, inherited }: ShownEntry): { label: string; tone: Tone; icon: IconName } {
  if (source === 'workshop')
    return { label: t('serviceBook.source.workshop'), tone: 'accent', icon: 'check-circle' };
  return { label: t(`serviceBook.source.${inherited ? 'previous' : 'owner'}`), tone: 'info', icon: 'user' };
}

export function entryCount(count: number): string {
  return t('serviceBook.entries', { count, number: formatNumber(count) });
}

/** `12 entries · 1,240 €` */
export function countAndCost({ count, costCents }: { count: number; costCents: number }): string {
  return costCents > 0 ? `${entryCount(count)} · ${formatMoney(costCents)}` : entryCount(count);
}
