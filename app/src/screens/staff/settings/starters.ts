import type { NewPriceItem } from '@tuning/core/api/priceItems';
import type { SavedSettings } from '@tuning/core/api/workshopSettings';
import { t } from '../../../i18n';
import { toPeriods } from './shifts';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** What first-run set-up proposes, so that a name is all that must be typed. */
export const starterSettings: SavedSettings = {
  name: '',
  address: null,
  phone: null,
  hours: toPeriods([
    { weekdays: MONDAY_TO_FRIDAY, from: '09:00', to: '13:00' },
    { weekdays: MONDAY_TO_FRIDAY, from: '14:00', to: '18:00' },
  ]),
  slotHours: 1,
  placesPerSlot: 1,
  bays: 2,
};

const STARTER_TERMS = [
  { category: 'stage1', priceFromCents: 50_000, durationHours: 4 },
  { category: 'stage2', priceFromCents: 90_000, durationHours: 8 },
  { category: 'stage3', priceFromCents: 250_000, durationHours: 16 },
  { category: 'alarm_reset', priceFromCents: 4000, durationHours: 0.5 },
  { category: 'check', priceFromCents: 8000, durationHours: 1 },
] as const;

export const starterPriceItems = (): NewPriceItem[] =>
  STARTER_TERMS.map((terms) => ({
    ...terms,
    name: t(`staff.starter.${terms.category}.name`),
    description: t(`staff.starter.${terms.category}.description`),
    bookable: true,
    active: true,
  }));
