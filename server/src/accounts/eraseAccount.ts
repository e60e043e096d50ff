import { UPCOMING_STATUSES } from '@tuning/core/bookingStates';
import { emailHashOf } from '../auth/emailCodes';
import { describeBooking } from '../bookings/announce';
import { dropBooking } from '../bookings/changes';
import { SYSTEM } from '../bookings/history';
import { selectBookings } from '../bookings/queries';
import { postToWallet } from '../club/wallet';
import type { UserContext } from '../context';
import { newId } from '../database/columns';
import type { BookingRow } from '../database/tables/bookings';
import { notifyStaff } from '../notices/notify';
import { forgetIdentities } from '../providers/revocations';
import { refuseLastStaff } from '../staff/team';
import { eraseFromStaffCopies } from './eraseCopies';
import { ERASED_CAR, eraseRecords } from './eraseRecords';
import { getUser, updateUser } from './users';

async function cancelUpcoming(context: UserContext): Promise<BookingRow[]> {
  const upcoming = await selectBookings(context)
    .where('userId', '=', context.user.id)
    .where('bookings.status', 'in', UPCOMING_STATUSES)
    .execute();
  // As the system, since the customer's 24 hours' notice does not hold a deletion up.
  for (const booking of upcoming) await dropBooking(context, booking, 'cancel', SYSTEM);
  return upcoming;
}

/** The row stays without a name, so that the workshop's totals still add up. */
async function closeAccount(context: UserContext): Promise<void> {
  const { db, now } = context;
  const user = await getUser(context, context.user.id);
  await postToWallet(context, {
    userId: user.id,
    type: 'spend',
    amountCents: -user.walletCents,
    refId: user.id,
  });
  if (user.email !== null) {
    const emailHash = emailHashOf(context, user.email);
    await db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
    // Someone who never finished signing up was no customer, and may still use a code.
    if (user.registeredAt !== null) {
      await db
        .insertInto('formerAddresses')
        .values({ emailHash })
        .onConflict((clash) => clash.doNothing())
        .execute();
    }
  }
  await forgetIdentities(context, user.id);
  const nobody = {
    authId: newId(),
    email: null,
    name: '',
    phone: null,
    pushToken: null,
    isStaff: 0,
  } as const;
  await updateUser(context, user, { ...nobody, deletedAt: now });
}

/** Gives the ids of the uploads whose files the caller must remove, once this write is on disk. */
export async function eraseAccount(context: UserContext): Promise<string[]> {
  await refuseLastStaff(context, context.user);
  const cancelled = await cancelUpcoming(context);
  await closeAccount(context);
  await eraseFromStaffCopies(context);
  const released = await eraseRecords(context);
  for (const booking of cancelled) {
    await notifyStaff(context, context.user.id, {
      kind: 'booking',
      title: 'Booking cancelled',
      body: `The customer deleted their account: ${describeBooking(context, { ...booking, ...ERASED_CAR })}`,
      link: `/staff/bookings/${booking.id}`,
    });
  }
  return released;
}
