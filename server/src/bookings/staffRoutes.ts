import type { Booking } from '@tuning/core/api/bookings';
import { getUser } from '../accounts/users';
import type { Area } from '../area';
import type { UserContext } from '../context';
import { readBuildSheet } from '../garage/buildSheet';
import { startJob } from '../jobs/start';
import { getCustomer, showCustomer } from '../staff/customers';
import { refuseOverfullDay } from '../staff/overfull';
import { readQueue } from '../staff/queue';
import { confirmBooking, dropBooking, moveBooking } from './changes';
import { createBooking } from './create';
import { type Actor, asStaff } from './history';
import { type BookingWithJob, getBooking, toBooking, toBookingDetail } from './queries';

interface Target {
  params: { id: string };
  query?: { warn?: boolean };
}

async function change(
  context: UserContext,
  { params, query }: Target,
  operation: (booking: BookingWithJob, actor: Actor) => Promise<BookingWithJob>,
): Promise<Booking> {
  const changed = await operation(await getBooking(context, params.id), asStaff(context.user));
  if (query?.warn) await refuseOverfullDay(context, changed);
  return toBooking(context, changed);
}

export const staffBookings: Area = {
  routes(api) {
    api.handle('GET /staff/bookings', (context, { query }) => readQueue(context, query));

    api.write('POST /staff/bookings', async (context, { query, body: { customerId, ...wanted } }) => {
      const booking = await createBooking(
        context,
        await getCustomer(context, customerId),
        wanted,
        asStaff(context.user),
      );
      if (query.warn) await refuseOverfullDay(context, booking);
      return toBooking(context, booking);
    });

    api.handle('GET /staff/bookings/:id', async (context, { params }) => {
      const booking = await getBooking(context, params.id);
      return {
        ...(await toBookingDetail(context, booking, true)),
        customer: await showCustomer(context, await getUser(context, booking.userId)),
        build: booking.carId === null ? null : await readBuildSheet(context, booking.carId),
      };
    });

    api.write('PATCH /staff/bookings/:id/confirm', (context, input) =>
      change(context, input, (booking, actor) => confirmBooking(context, booking, actor)),
    );

    api.write('PATCH /staff/bookings/:id/reject', (context, input) =>
      change(context, input, (booking, actor) =>
        dropBooking(context, booking, 'reject', actor, input.body.reason),
      ),
    );

    api.write('PATCH /staff/bookings/:id/cancel', (context, input) =>
      change(context, input, (booking, actor) =>
        dropBooking(context, booking, 'cancel', actor, input.body.reason),
      ),
    );

    api.write('PATCH /staff/bookings/:id/move', (context, input) =>
      change(context, input, (booking, actor) => moveBooking(context, booking, input.body.slotId, actor)),
    );

    api.write('PATCH /staff/bookings/:id/start', (context, input) =>
      change(context, input, (booking, actor) => startJob(context, booking, actor)),
    );
  },
};
