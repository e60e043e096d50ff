import type { NewSlot } from '@tuning/core/api/slots';
import type { Context } from '../context';
import { type Millis, newId } from '../database/columns';
import type { SlotRow } from '../database/tables/workshop';
import { invalid, Refusal } from '../http/errors';
import { readMoment } from '../time/readMoment';
import { tellThoseWaiting } from '../waitlist/tellThoseWaiting';
import { exemptFromWeekly } from './weekly';

function futureStart({ now, zone }: Context, moment: string): Millis {
  const start = readMoment(zone, moment);
  if (start <= now) throw invalid('start', 'Choose a time in the future');
  return start;
}

function hasBookings({ booked }: SlotRow, field?: keyof NewSlot): Refusal {
  const held = booked === 1 ? 'a booking. Move or cancel it' : `${booked} bookings. Move or cancel them`;
  const message = `This slot has ${held} first`;
  return new Refusal(409, 'slot_booked', message, field && { [field]: message });
}

export async function addSlot(context: Context, wanted: NewSlot): Promise<SlotRow> {
  const start = futureStart(context, wanted.start);
  const slot: SlotRow = { ...wanted, id: newId(), start, booked: 0, closed: 0, origin: 'manual' };
  await context.db.insertInto('slots').values(slot).execute();
  await tellThoseWaiting(context, slot);
  return slot;
}

export async function editSlot(context: Context, slot: SlotRow, changes: Partial<NewSlot>): Promise<SlotRow> {
  const edited: SlotRow = { ...slot, ...changes, start: slot.start, origin: 'manual' };
  if (changes.start !== undefined && readMoment(context.zone, changes.start) !== slot.start) {
    if (slot.booked > 0) throw hasBookings(slot, 'start');
    edited.start = futureStart(context, changes.start);
    edited.closed = 0;
  }
  if (edited.capacity < slot.booked) throw hasBookings(slot, 'capacity');
  await exemptFromWeekly(context, slot);
  await context.db.updateTable('slots').set(edited).where('id', '=', slot.id).execute();
  await tellThoseWaiting(context, edited);
  return edited;
}

export async function removeSlot(context: Context, slot: SlotRow): Promise<void> {
  if (slot.booked > 0) throw hasBookings(slot);
  await exemptFromWeekly(context, slot);
  await context.db.deleteFrom('slots').where('id', '=', slot.id).execute();
}
