export const TIERS = ['standard', 'gold', 'black'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_TERMS: Record<Tier, { fromCents: number; discountPct: number }> = {
  standard: { fromCents: 0, discountPct: 0 },
  gold: { fromCents: 200_000, discountPct: 5 },
  black: { fromCents: 600_000, discountPct: 10 },
};

/** The tier at a new lifetime spend. It never drops below the one already held. */
export function tierAfterSpend(held: Tier, lifetimeSpendCents: number): Tier {
  const earned = TIERS.slice(TIERS.indexOf(held)).filter(
    (tier) => lifetimeSpendCents >= TIER_TERMS[tier].fromCents,
  );
  return earned.at(-1) ?? held;
}

export interface TierProgress {
  next: Tier;
  remainingCents: number;
  /** From 0 at the held tier's threshold to 1 at the next one's. */
  share: number;
}

/** Null at the top tier. */
export function tierProgress(held: Tier, lifetimeSpendCents: number): TierProgress | null {
  const next = TIERS[TIERS.indexOf(held) + 1];
  if (!next) return null;
  const from = TIER_TERMS[held].fromCents;
  const to = TIER_TERMS[next].fromCents;
  return {
    next,
    remainingCents: to - lifetimeSpendCents,
    share: Math.max(0, (lifetimeSpendCents - from) / (to - from)),
  };
}
