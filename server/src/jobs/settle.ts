import type { Completion } from '@tuning/core/api/jobs';
import { formatMoney } from '@tuning/core/format';
import { type Price, priceWork } from '@tuning/core/pricing';
import { tierAfterSpend } from '@tuning/core/tiers';
import { getUser, updateUser } from '../accounts/users';
import { rewardReferral } from '../club/referrals';
import { holdCredits } from '../club/wallet';
import type { Context } from '../context';
import type { BookingRow } from '../database/tables/bookings';
import type { JobRow } from '../database/tables/jobs';
import { invalid } from '../http/errors';

/** Bills a job, for the first time or again, and brings wallet, spend, tier and referral in line. */
export async function settleBill(
  context: Context,
  job: JobRow,
  booking: BookingRow,
  { workCents, creditsUsedCents }: Pick<Completion, 'workCents' | 'creditsUsedCents'>,
): Promise<Price> {
  const customer = await getUser(context, booking.userId);
  const referralCents = job.referralDiscountCents ?? customer.referralDiscountCents;
  const heldCents = job.creditsUsedCents ?? booking.creditsAppliedCents;
  const { discountPct } = booking;
  const bill = priceWork({
    workCents,
    discountPct,
    referralCents,
    creditsCents: creditsUsedCents ?? heldCents,
  });
  const field = 'creditsUsedCents';
  if ((creditsUsedCents ?? 0) > bill.finalAmountCents) {
    throw invalid(field, `Credits cannot exceed the bill of ${formatMoney(bill.finalAmountCents)}`);
  }

  await holdCredits(context, {
    customer,
    bookingId: booking.id,
    heldCents,
    wantedCents: bill.creditsCents,
    field,
  });
  const lifetimeSpendCents =
    customer.lifetimeSpendCents - (job.finalAmountCents ?? 0) + bill.finalAmountCents;
  await updateUser(context, customer, {
    lifetimeSpendCents,
    tier: tierAfterSpend(customer.tier, lifetimeSpendCents),
  });
  if (job.referralDiscountCents === null && referralCents > 0) await rewardReferral(context, customer);
  await context.db
    .updateTable('jobs')
    .set({
      workCents,
      referralDiscountCents: referralCents,
      finalAmountCents: bill.finalAmountCents,
      creditsUsedCents: bill.creditsCents,
    })
    .where('id', '=', job.id)
    .execute();
  return bill;
}
