import {
  holdsASlot,
  type SavedSettings,
  type SetUp,
  type WorkshopSettings,
} from '@tuning/core/api/workshopSettings';
import type { Context } from '../context';
import { conflict, invalid } from '../http/errors';
import { addPriceItem } from '../priceList/priceItems';
import { syncWeeklySlots } from '../slots/weekly';
import { readSettings } from './profile';

async function saveSettings(context: Context, given: WorkshopSettings): Promise<SavedSettings> {
  if (!holdsASlot(given))
    throw invalid('slotHours', 'No opening period is long enough for a slot of this length');
  const settings = { ...given, address: given.address ?? null, phone: given.phone ?? null };
  const row = { ...settings, id: 'workshop', hours: JSON.stringify(settings.hours) } as const;
  await context.db
    .insertInto('workshop')
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
  await syncWeeklySlots(context);
  return settings;
}

export async function setUpWorkshop(
  context: Context,
  { priceItems = [], ...settings }: SetUp,
): Promise<SavedSettings> {
  if (await readSettings(context)) throw conflict('already_set_up', 'The workshop is already set up');
  for (const item of priceItems) await addPriceItem(context, item);
  return saveSettings(context, settings);
}

export async function editSettings(
  context: Context,
  changes: Partial<WorkshopSettings>,
): Promise<SavedSettings> {
  const current = await readSettings(context);
  if (!current) throw conflict('not_set_up', 'Set the workshop up first');
  return saveSettings(context, { ...current, ...changes });
}
