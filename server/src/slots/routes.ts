import type { Area } from '../area';
import { newId } from '../database/columns';
import type { SlotRow } from '../database/tables/workshop';
import { invalid } from '../http/errors';
import { tellThoseWaiting } from '../waitlist/tellThoseWaiting';
import { slotsBetween, toSlot } from './slots';

export const slots: Area = {
  routes(api) {
    api.handle('GET /slots', async (context, { query: { date } }) => {
      const rows = await slotsBetween(context, context.zone.startOf(date), context.zone.endOf(date));
      return { items: rows.map((row) => toSlot(context, row)), nextCursor: null };
    });

    api.write('POST /staff/slots', async (context, { body }) => {
      const slot: SlotRow = {
        ...body,
        id: newId(),
        start: Date.parse(body.start),
        booked: 0,
        origin: 'manual',
      };
      if (slot.start <= context.now) throw invalid('start', 'Choose a time in the future');
      await context.db.insertInto('slots').values(slot).execute();
      await tellThoseWaiting(context, slot);
      return toSlot(context, slot);
    });
  },
};
