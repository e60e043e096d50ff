import { OPEN_STATUSES } from '@tuning/core/bookingStates';
import { MINUTE_MS } from '@tuning/core/timeLimits';
import type { Area } from '../area';
import { mapPage, readPage } from '../database/paging';
import { writeTask } from '../scheduled/task';
import { calendarFileOf } from './calendarFile';
import { dropBooking, moveBooking, rejectUnansweredRequests } from './changes';
import { createBooking } from './create';
import { asCustomer } from './history';
import { getOwnBooking, selectBookings, toBooking, toBookingDetail } from './queries';
import { sendReminders } from './reminders';

export const bookings: Area = {
  routes(api) {
    api.handle('GET /bookings', async (context, { query: { when, cursor } }) => {
      const own = selectBookings(context)
        .where('userId', '=', context.user.id)
        .$if(when !== undefined, (all) =>
          all.where('bookings.status', when === 'past' ? 'not in' : 'in', OPEN_STATUSES),
        );
      const direction = when === 'upcoming' ? 'asc' : 'desc';
      const page = await readPage(own, { by: ['start', 'bookings.id'], direction, cursor });
      return mapPage(page, (row) => toBooking(context, row));
    });

    api.write('POST /bookings', async (context, { body }) =>
      toBooking(context, await createBooking(context, context.user, body, asCustomer(context.user))),
    );

    api.handle('GET /bookings/:id', async (context, { params }) =>
      toBookingDetail(context, await getOwnBooking(context, params.id, context.user.id), false),
    );

    api.handle('GET /bookings/:id/calendar.ics', async (context, { params, reply }) => {
      const file = await calendarFileOf(context, await getOwnBooking(context, params.id, context.user.id));
      reply.type(file.contentType).header('content-disposition', `attachment; filename="${file.filename}"`);
      return file.content;
    });

    api.write('PATCH /bookings/:id/cancel', async (context, { params }) => {
      const booking = await getOwnBooking(context, params.id, context.user.id);
      return toBooking(context, await dropBooking(context, booking, 'cancel', asCustomer(context.user)));
    });

    api.write('PATCH /bookings/:id/reschedule', async (context, { params, body }) => {
      const booking = await getOwnBooking(context, params.id, context.user.id);
      return toBooking(context, await moveBooking(context, booking, body.slotId, asCustomer(context.user)));
    });
  },
  tasks: [
    writeTask('reject unanswered requests', MINUTE_MS, rejectUnansweredRequests),
    writeTask('send reminders', MINUTE_MS, sendReminders),
  ],
};
