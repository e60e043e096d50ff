import { PRICE_CATEGORIES, type PriceCategory, type PriceItem } from '@tuning/core/api/priceItems';

const GROUP_OF = {
  stage1: 'tuning',
  stage2: 'tuning',
  stage3: 'tuning',
  alarm_reset: 'alarm_reset',
  check: 'check',
  other: 'other',
} as const satisfies Record<PriceCategory, string>;

interface ServiceGroup {
  name: (typeof GROUP_OF)[PriceCategory];
  items: PriceItem[];
}

const rank = ({ category }: PriceItem): number => PRICE_CATEGORIES.indexOf(category);

/** Tuning by stage, then warning lights, checks and the rest, each cheapest first. */
export function groupServices(items: PriceItem[]): ServiceGroup[] {
  const sorted = [...items].sort((a, b) => rank(a) - rank(b) || a.priceFromCents - b.priceFromCents);
  return [...new Set(sorted.map(({ category }) => GROUP_OF[category]))].map((name) => ({
    name,
    items: sorted.filter(({ category }) => GROUP_OF[category] === name),
  }));
}
