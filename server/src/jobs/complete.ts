import type { Completion, Job } from '@tuning/core/api/jobs';
import { STAGE_OF_CATEGORY } from '@tuning/core/entryKinds';
import { formatMoney } from '@tuning/core/format';
import { applyAction } from '../bookings/changes';
import { asStaff } from '../bookings/history';
import { getBooking, titleOf } from '../bookings/queries';
import type { UserContext } from '../context';
import { notifyAndMail } from '../notices/notify';
import { getJob } from './access';
import { showJob } from './queries';
import { recordResult } from './result';

export async function completeJob(context: UserContext, id: string, completion: Completion): Promise<Job> {
  const running = await getJob(context, id);
  const booking = await applyAction(
    context,
    await getBooking(context, running.bookingId),
    'complete',
    asStaff(context.user),
  );
  const build = { stage: STAGE_OF_CATEGORY[booking.category], ...completion.build };
  const { bill } = await recordResult(context, { job: running, booking }, { ...completion, build });
  await notifyAndMail(context, booking.userId, {
    kind: 'job',
    title: titleOf(booking),
    body: `Your car is ready. Due at the workshop: ${formatMoney(bill.dueCents)}.`,
    link: `/jobs/${id}`,
  });
  return showJob(context, id);
}
