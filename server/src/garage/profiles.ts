import type { CarProfile } from '@tuning/core/api/garage';
import type { Context } from '../context';
import type { CarRow } from '../database/tables/garage';
import { readLatestEntries } from '../serviceBook/latestEntries';
import { readBuildSheets } from './buildSheet';
import { readPowerHistories } from './power';
import { readCarViews } from './showCars';

export async function showProfiles(context: Context, rows: readonly CarRow[]): Promise<CarProfile[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const { toCar, dueOf } = await readCarViews(context, rows);
  const powerOf = await readPowerHistories(context, ids);
  const buildOf = await readBuildSheets(context, ids);
  const entriesOf = await readLatestEntries(context, ids);
  return rows.map((row) => ({
    car: toCar(row),
    power: powerOf(row),
    build: buildOf(row),
    due: dueOf(row.id),
    entries: entriesOf(row.id),
  }));
}
