import type { BillingTerms } from './api/jobs';
import { type Price, priceWork } from './pricing';
import { type Tier, tierAfterSpend } from './tiers';

export interface BillPreview {
  bill: Price;
  lifetimeSpendCents: number;
  tier: Tier;
}

/** A job's bill and where it leaves the customer. The completion form shows it, and the server stores it. */
export function previewBill(
  terms: BillingTerms,
  workCents: number,
  creditsCents = terms.heldCreditsCents,
): BillPreview {
  const { discountPct, referralCents } = terms;
  const bill = priceWork({ workCents, discountPct, referralCents, creditsCents });
  const lifetimeSpendCents = terms.otherSpendCents + bill.finalAmountCents;
  return { bill, lifetimeSpendCents, tier: tierAfterSpend(terms.tier, lifetimeSpendCents) };
}
