import type { RouteBody } from '@tuning/core/api/routes';
import { updateUser } from '../accounts/users';
import { acceptReferral } from '../club/referrals';
import type { UserContext } from '../context';
import type { UserRow } from '../database/tables/accounts';
import { conflict } from '../http/errors';

export async function register(
  context: UserContext,
  { name, referralCode }: RouteBody<'POST /auth/register'>,
): Promise<UserRow> {
  if (context.user.registeredAt !== null)
    throw conflict('already_registered', 'This account is already set up');
  const referral = referralCode ? await acceptReferral(context, referralCode) : {};
  return updateUser(context, context.user, { name, registeredAt: context.now, ...referral });
}
