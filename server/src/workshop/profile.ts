import type { SavedSettings } from '@tuning/core/api/workshopSettings';
import { addDays } from '@tuning/core/days';
import type { OpeningPeriod } from '@tuning/core/openingHours';
import type { Context } from '../context';
import type { WorkshopRow } from '../database/tables/workshop';

const UNNAMED = 'Tuning Workshop';
/** Jobs that began this long ago may still be laid out through the calendar. */
const PAST_CLOSURE_DAYS = 60;

export interface WorkshopProfile {
  setUp: boolean;
  name: string;
  address: string | null;
  phone: string | null;
  hours: OpeningPeriod[];
  closedDays: string[];
}

export function findWorkshop({ db }: Context): Promise<WorkshopRow | undefined> {
  return db.selectFrom('workshop').selectAll().executeTakeFirst();
}

export async function workshopName(context: Context): Promise<string> {
  return (await findWorkshop(context))?.name ?? UNNAMED;
}

/** Null before set-up. */
export async function readSettings(context: Context): Promise<SavedSettings | null> {
  const row = await findWorkshop(context);
  return row ? { ...row, hours: JSON.parse(row.hours) as OpeningPeriod[] } : null;
}

export async function readProfile(context: Context): Promise<WorkshopProfile> {
  const row = await readSettings(context);
  const closed = await context.db
    .selectFrom('closedDays')
    .select('day')
    .where('day', '>=', addDays(context.zone.dayOf(context.now), -PAST_CLOSURE_DAYS))
    .orderBy('day')
    .execute();
  return {
    setUp: row !== null,
    name: row?.name ?? UNNAMED,
    address: row?.address ?? null,
    phone: row?.phone ?? null,
    hours: row?.hours ?? [],
    closedDays: closed.map(({ day }) => day),
  };
}
