import {
  type BuildSheet,
  type BuildUpdate,
  MAX_PARTS,
  type NewPart,
  type Part,
} from '@tuning/core/api/buildSheet';
import type { Context } from '../context';
import { newId } from '../database/columns';
import { findRow } from '../database/rows';
import type { CarRow } from '../database/tables/garage';
import { conflict, found, Refusal } from '../http/errors';
import { byCar } from './byCar';

export async function readBuildSheets(
  { db }: Context,
  carIds: string[],
): Promise<(car: CarRow) => BuildSheet> {
  const partsOf = byCar(
    await db.selectFrom('carParts').selectAll().where('carId', 'in', carIds).orderBy('id').execute(),
  );
  return ({ id, stage, mapVersion, requiredFuel }) => ({
    stage,
    mapVersion,
    requiredFuel,
    parts: partsOf(id),
  });
}

/** Whoever owns the car: the caller checks who may see it. */
export async function readBuildSheet(context: Context, carId: string): Promise<BuildSheet> {
  const car = await findRow(context.db, 'cars', carId);
  return (await readBuildSheets(context, [carId]))(found(car, 'Car'));
}

/** The workshop's parts and the owner's are counted apart, so that an owner cannot block a job. */
export async function addParts(
  { db }: Context,
  carId: string,
  parts: NewPart[],
  source: 'workshop' | 'owner',
): Promise<Part[]> {
  if (parts.length === 0) return [];
  const held = await db
    .selectFrom('carParts')
    .select('id')
    .where('carId', '=', carId)
    .where('source', source === 'workshop' ? '=' : '!=', 'workshop')
    .execute();
  if (held.length + parts.length > MAX_PARTS) {
    throw conflict('too_many_parts', `A build sheet holds at most ${MAX_PARTS} parts. Remove one first`);
  }
  const rows = parts.map(({ name, fittedOn = null }) => ({ id: newId(), carId, name, source, fittedOn }));
  await db.insertInto('carParts').values(rows).execute();
  return rows;
}

/** A part that the owner may change. */
export async function getOwnersPart({ db }: Context, carId: string, id: string): Promise<Part> {
  const query = db.selectFrom('carParts').selectAll().where('id', '=', id).where('carId', '=', carId);
  const part = found(await query.executeTakeFirst(), 'Part');
  if (part.source === 'workshop')
    throw new Refusal(403, 'workshop_part', 'Only the workshop can change a part that it fitted');
  return part;
}

/** Staff's changes with a job. */
export async function updateBuildSheet(context: Context, carId: string, update: BuildUpdate): Promise<void> {
  const { db, zone, now } = context;
  const { stage, mapVersion, requiredFuel, fittedParts = [], removedPartIds = [] } = update;
  const tune = { stage, mapVersion, requiredFuel };
  if (Object.values(tune).some((value) => value !== undefined)) {
    await db.updateTable('cars').set(tune).where('id', '=', carId).execute();
  }
  if (removedPartIds.length > 0) {
    await db.deleteFrom('carParts').where('carId', '=', carId).where('id', 'in', removedPartIds).execute();
  }
  await addParts(
    context,
    carId,
    fittedParts.map((name) => ({ name, fittedOn: zone.dayOf(now) })),
    'workshop',
  );
}
