import { HOUR_MS } from '@tuning/core/timeLimits';
import type { Area } from '../area';
import { writeTask } from '../scheduled/task';
import { addSlot, editSlot, removeSlot } from './editSlots';
import { getSlot, slotsBetween, toSlot } from './slots';
import { syncWeeklySlots } from './weekly';

export const slots: Area = {
  routes(api) {
    api.handle('GET /slots', async (context, { query: { date } }) => {
      const rows = await slotsBetween(context, context.zone.startOf(date), context.zone.endOf(date));
      return { items: rows.map((row) => toSlot(context, row)), nextCursor: null };
    });

    api.write('POST /staff/slots', async (context, { body }) =>
      toSlot(context, await addSlot(context, body)),
    );

    api.write('PATCH /staff/slots/:id', async (context, { params, body }) =>
      toSlot(context, await editSlot(context, await getSlot(context, params.id), body)),
    );

    api.write('DELETE /staff/slots/:id', async (context, { params }) =>
      removeSlot(context, await getSlot(context, params.id)),
    );
  },
  tasks: [writeTask('make weekly slots', HOUR_MS, syncWeeklySlots)],
};
