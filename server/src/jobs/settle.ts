import type { BillingTerms, Completion } from '@tuning/core/api/jobs';
import { formatMoney } from '@tuning/core/format';
import { previewBill } from '@tuning/core/jobBill';
import type { Price } from '@tuning/core/pricing';
import { getUser, updateUser } from '../accounts/users';
import { rewardReferral } from '../club/referrals';
import { holdCredits } from '../club/wallet';
import type { Context } from '../context';
import type { UserRow } from '../database/tables/accounts';
import { invalid } from '../http/errors';
import type { JobWithBooking } from './access';

export function billingTerms({ job, booking }: JobWithBooking, customer: UserRow): BillingTerms {
  return {
    customerName: customer.name,
    carPlate: booking.carPlate,
    bookedWorkCents: booking.workCents,
    discountPct: booking.discountPct,
    referralCents: job.referralDiscountCents ?? customer.referralDiscountCents,
    heldCreditsCents: job.creditsUsedCents ?? booking.creditsAppliedCents,
    walletCents: customer.walletCents,
    tier: customer.tier,
    otherSpendCents: customer.lifetimeSpendCents - (job.finalAmountCents ?? 0),
  };
}

/** Bills a job, for the first time or again, and brings wallet, spend, tier and referral in line. */
export async function settleBill(
  context: Context,
  { job, booking }: JobWithBooking,
  { workCents, creditsUsedCents }: Pick<Completion, 'workCents' | 'creditsUsedCents'>,
): Promise<Price> {
  const customer = await getUser(context, booking.userId);
  const terms = billingTerms({ job, booking }, customer);
  const { bill, lifetimeSpendCents, tier } = previewBill(terms, workCents, creditsUsedCents);
  const field = 'creditsUsedCents';
  if ((creditsUsedCents ?? 0) > bill.finalAmountCents) {
    throw invalid(field, `Credits cannot exceed the bill of ${formatMoney(bill.finalAmountCents)}`);
  }

  await holdCredits(context, {
    customer,
    bookingId: booking.id,
    heldCents: terms.heldCreditsCents,
    wantedCents: bill.creditsCents,
    field,
  });
  await updateUser(context, customer, { lifetimeSpendCents, tier });
  if (job.referralDiscountCents === null && terms.referralCents > 0) await rewardReferral(context, customer);
  await context.db
    .updateTable('jobs')
    .set({
      workCents,
      referralDiscountCents: terms.referralCents,
      finalAmountCents: bill.finalAmountCents,
      creditsUsedCents: bill.creditsCents,
    })
    .where('id', '=', job.id)
    .execute();
  return bill;
}
