import type { PriceCategory } from './api/priceItems';

export const ENTRY_KINDS = [
  'tuning',
  'check',
  'maintenance',
  'repair',
  'tyres',
  'inspection',
  'other',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const KIND_OF_CATEGORY: Record<PriceCategory, EntryKind> = {
  stage1: 'tuning',
  stage2: 'tuning',
  stage3: 'tuning',
  alarm_reset: 'check',
  check: 'check',
  other: 'other',
};

export const STAGE_OF_CATEGORY: Partial<Record<PriceCategory, number>> = { stage1: 1, stage2: 2, stage3: 3 };
