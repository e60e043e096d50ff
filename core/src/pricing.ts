export const REFERRER_REWARD_CENTS = 3000;
export const INVITEE_DISCOUNT_CENTS = 2000;

export interface Price {
  workCents: number;
  tierDiscountCents: number;
  referralDiscountCents: number;
  finalAmountCents: number;
  creditsCents: number;
  dueCents: number;
}

export interface PriceTerms {
  workCents: number;
  discountPct: number;
  /** The invitee's discount, where it applies. What the job cannot absorb lapses. */
  referralCents?: number;
  /** Credits on offer. No more than the final amount is used. */
  creditsCents?: number;
}

/** Prices every summary, booking and bill. Amounts are integer cents, VAT included. */
export function priceWork({
  workCents,
  discountPct,
  referralCents = 0,
  creditsCents = 0,
}: PriceTerms): Price {
  const discountedCents = Math.floor((workCents * (100 - discountPct) + 50) / 100);
  const referralDiscountCents = Math.min(referralCents, discountedCents);
  const finalAmountCents = discountedCents - referralDiscountCents;
  const usedCents = Math.min(creditsCents, finalAmountCents);
  return {
    workCents,
    tierDiscountCents: workCents - discountedCents,
    referralDiscountCents,
    finalAmountCents,
    creditsCents: usedCents,
    dueCents: finalAmountCents - usedCents,
  };
}
