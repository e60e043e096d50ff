import type { Context } from '../context';

/** Gives the star to `carId`. Without one, the default stays, or the oldest car in the garage gets it. */
export async function keepOneDefault({ db }: Context, ownerId: string, carId?: string): Promise<void> {
  const first = await db
    .selectFrom('cars')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('state', '=', 'active')
    .orderBy('isDefault', 'desc')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  const chosenId = carId ?? first?.id;
  await db
    .updateTable('cars')
    .set({ isDefault: 0 })
    .where('ownerId', '=', ownerId)
    .where('isDefault', '=', 1)
    .execute();
  if (chosenId) await db.updateTable('cars').set({ isDefault: 1 }).where('id', '=', chosenId).execute();
}
