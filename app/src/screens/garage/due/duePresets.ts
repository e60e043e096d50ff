import type { PriceItem } from '@tuning/core/api/priceItems';
import type { IconName } from '../../../components/Icon';

export interface DuePreset {
  name: 'oil' | 'inspection' | 'insurance' | 'tuneCheck';
  icon: IconName;
  months: number;
  km?: number;
  repeats: boolean;
  /** Picks the service that its booking opens with. */
  suits: (service: PriceItem) => boolean;
}

const isCheck = ({ category }: PriceItem): boolean => category === 'check';

export const duePresets: DuePreset[] = [
  {
    name: 'oil',
    icon: 'oil-can',
    months: 12,
    km: 15_000,
    repeats: true,
    suits: ({ name }) => /\boil\b/i.test(name),
  },
  { name: 'inspection', icon: 'clipboard-check', months: 24, repeats: true, suits: isCheck },
  { name: 'insurance', icon: 'shield-alt', months: 12, repeats: true, suits: () => false },
  { name: 'tuneCheck', icon: 'microchip', months: 1, km: 1000, repeats: false, suits: isCheck },
];
