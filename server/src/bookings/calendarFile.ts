import type { BookingStatus } from '@tuning/core/bookingStates';
import { HOUR_MS } from '@tuning/core/timeLimits';
import type { EventStatus } from 'ics';
import type { Context } from '../context';
import type { BookingRow } from '../database/tables/bookings';
import type { Mail } from '../mail/mailer';
import { getSlot } from '../slots/slots';
import { readProfile } from '../workshop/profile';
import { historyOf } from './history';
import { titleOf } from './queries';

type CalendarFile = NonNullable<Mail['attachments']>[number];

const EVENT_STATUS: Record<BookingStatus, EventStatus> = {
  requested: 'TENTATIVE',
  confirmed: 'CONFIRMED',
  in_progress: 'CONFIRMED',
  completed: 'CONFIRMED',
  rejected: 'CANCELLED',
  cancelled: 'CANCELLED',
};

/** The library escapes a line feed but not a lone carriage return, which some calendars take for a new line. */
const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ');

/** The drop-off window. The UID stays and the sequence rises with each change, so a calendar updates its copy. */
export async function calendarFileOf(context: Context, booking: BookingRow): Promise<CalendarFile> {
  const { createEvent } = await import('ics');
  const { name, address, phone } = await readProfile(context);
  const history = await historyOf(context, booking.id, false);
  const windowHours = booking.slotId ? (await getSlot(context, booking.slotId)).durationHours : 1;
  const { publicUrl } = context.config;
  const lines = [
    `Drop off ${booking.carName} (${booking.carPlate}) at ${name}.`,
    phone,
    publicUrl && `${publicUrl}/app/bookings/${booking.id}`,
  ];

  const { value, error } = createEvent({
    productId: '-//Tuning Workshop//Bookings//EN',
    uid: `${booking.id}@tuning-workshop`,
    sequence: history.length - 1,
    status: EVENT_STATUS[booking.status],
    start: booking.start,
    startInputType: 'utc',
    end: booking.start + Math.round(windowHours * HOUR_MS),
    endInputType: 'utc',
    title: oneLine(titleOf(booking)),
    location: oneLine(address ? `${name}, ${address}` : name),
    description: lines.flatMap((line) => (line ? oneLine(line) : [])).join('\n'),
  });
  if (!value) throw error;
  return {
    filename: 'booking.ics',
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: value,
  };
}
