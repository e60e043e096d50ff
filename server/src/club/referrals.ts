import { formatMoney } from '@tuning/core/format';
import { INVITEE_DISCOUNT_CENTS, REFERRER_REWARD_CENTS } from '@tuning/core/pricing';
import { findUserByReferralCode } from '../accounts/users';
import { emailHashOf } from '../auth/emailCodes';
import type { Context, UserContext } from '../context';
import { newId } from '../database/columns';
import type { UserRow } from '../database/tables/accounts';
import { invalid } from '../http/errors';
import { notify } from '../notices/notify';
import { postToWallet } from './wallet';

async function wasCustomerBefore(context: UserContext): Promise<boolean> {
  const { db, user } = context;
  const formerAddress = db
    .selectFrom('formerAddresses')
    .select('emailHash as id')
    .where('emailHash', '=', emailHashOf(context, user.email ?? ''));
  const earlierJob = db
    .selectFrom('bookings')
    .select('id')
    .where('userId', '=', user.id)
    .where('status', '=', 'completed');
  return (await formerAddress.unionAll(earlierJob).executeTakeFirst()) !== undefined;
}

/** Records the referral, and gives the changes to make to the invitee. */
export async function acceptReferral(context: UserContext, code: string): Promise<Partial<UserRow>> {
  const { db, user, now } = context;
  const referrer = await findUserByReferralCode(context, code);
  if (referrer?.id === user.id) throw invalid('referralCode', 'You cannot use your own code');
  if (!referrer || referrer.registeredAt === null || referrer.deletedAt !== null) {
    throw invalid('referralCode', 'No customer has this code. Check it, or leave it empty');
  }
  if (await wasCustomerBefore(context)) {
    throw invalid(
      'referralCode',
      'Referral codes are for new customers, and this address has been one before',
    );
  }
  await db
    .insertInto('referrals')
    .values({
      id: newId(),
      referrerId: referrer.id,
      inviteeId: user.id,
      status: 'pending',
      inviteeDiscountCents: INVITEE_DISCOUNT_CENTS,
      inviteeDiscountUsed: 0,
      createdAt: now,
    })
    .execute();
  return { referredBy: referrer.id, referralDiscountCents: INVITEE_DISCOUNT_CENTS };
}

/** Uses up the invitee's discount and pays the referrer. Call it as the invitee's first job completes. */
export async function rewardReferral(context: Context, invitee: UserRow): Promise<void> {
  const { db } = context;
  await db.updateTable('users').set({ referralDiscountCents: 0 }).where('id', '=', invitee.id).execute();
  const referral = await db
    .updateTable('referrals')
    .set({ status: 'rewarded', inviteeDiscountUsed: 1 })
    .where('inviteeId', '=', invitee.id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
  if (!referral) return;
  const userId = referral.referrerId;
  await postToWallet(context, {
    userId,
    type: 'referral_earn',
    amountCents: REFERRER_REWARD_CENTS,
    refId: referral.id,
  });
  await notify(context, userId, {
    kind: 'wallet',
    title: `You earned ${formatMoney(REFERRER_REWARD_CENTS)}`,
    body: 'A friend you invited had their first job done.',
    link: '/wallet',
  });
}
