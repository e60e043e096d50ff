import type { Area } from '../area';
import { getBooking } from '../bookings/queries';
import { notFound } from '../http/errors';
import { completeJob } from './complete';
import { getJob, toJob } from './queries';

export const jobs: Area = {
  routes(api) {
    api.handle('GET /jobs/:id', async (context, { params }) => {
      const job = await getJob(context, params.id);
      const booking = await getBooking(context, job.bookingId);
      if (booking.userId !== context.user.id && !context.user.isStaff) throw notFound('Job');
      return toJob(context, job, booking);
    });

    api.write('PATCH /staff/jobs/:id/complete', (context, { params, body }) =>
      completeJob(context, params.id, body),
    );
  },
};
