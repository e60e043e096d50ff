import type { Booking } from '@tuning/core/api/bookings';
import { isOpen, OPEN_STATUSES } from '@tuning/core/bookingStates';
import type { Area } from '../area';
import type { UserContext } from '../context';
import { mapPage, readPage } from '../database/paging';
import { startJob } from '../jobs/start';
import { confirmBooking, dropBooking, moveBooking } from './changes';
import { type Actor, asStaff } from './history';
import { type BookingWithJob, getBooking, selectBookings, toBooking } from './queries';

async function change(
  context: UserContext,
  id: string,
  operation: (booking: BookingWithJob, actor: Actor) => Promise<BookingWithJob>,
): Promise<Booking> {
  return toBooking(context, await operation(await getBooking(context, id), asStaff(context.user)));
}

export const staffBookings: Area = {
  routes(api) {
    api.handle('GET /staff/bookings', async (context, { query: { status, cursor } }) => {
      const queue = selectBookings(context)
        .innerJoin('users', 'users.id', 'bookings.userId')
        .select(['users.name as customerName', 'users.phone as customerPhone'])
        .where('bookings.status', 'in', status ? [status] : OPEN_STATUSES);
      const direction = !status || isOpen(status) ? 'asc' : 'desc';
      const page = await readPage(queue, { by: ['start', 'bookings.id'], direction, cursor });
      return mapPage(page, (row) => ({ ...row, ...toBooking(context, row) }));
    });

    api.write('PATCH /staff/bookings/:id/confirm', (context, { params }) =>
      change(context, params.id, (booking, actor) => confirmBooking(context, booking, actor)),
    );

    api.write('PATCH /staff/bookings/:id/reject', (context, { params, body }) =>
      change(context, params.id, (booking, actor) =>
        dropBooking(context, booking, 'reject', actor, body.reason),
      ),
    );

    api.write('PATCH /staff/bookings/:id/cancel', (context, { params, body }) =>
      change(context, params.id, (booking, actor) =>
        dropBooking(context, booking, 'cancel', actor, body.reason),
      ),
    );

    api.write('PATCH /staff/bookings/:id/move', (context, { params, body }) =>
      change(context, params.id, (booking, actor) => moveBooking(context, booking, body.slotId, actor)),
    );

    api.write('PATCH /staff/bookings/:id/start', (context, { params }) =>
      change(context, params.id, (booking, actor) => startJob(context, booking, actor)),
    );
  },
};
