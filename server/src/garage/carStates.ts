import type { Context } from '../context';
import type { CarRow } from '../database/tables/garage';
import { conflict } from '../http/errors';
import { refuseOpenBooking } from './cars';
import { keepOneDefault } from './defaultCar';
import { refuseSecondPlate } from './editCars';

export async function withdrawHandOver({ db }: Context, carId: string): Promise<void> {
  await db.deleteFrom('handOvers').where('carId', '=', carId).execute();
}

/** Takes a car out of the garage and keeps its history. */
export async function putAway(context: Context, car: CarRow, state: 'archived' | 'sold'): Promise<void> {
  await refuseOpenBooking(context, car.id);
  await context.db.updateTable('cars').set({ state }).where('id', '=', car.id).execute();
  await withdrawHandOver(context, car.id);
  await keepOneDefault(context, car.ownerId);
}

export async function restoreCar(context: Context, car: CarRow): Promise<void> {
  if (car.state !== 'archived') throw conflict('car_not_archived', 'Only an archived car can be restored');
  await refuseSecondPlate(context, car);
  await context.db.updateTable('cars').set({ state: 'active' }).where('id', '=', car.id).execute();
  await keepOneDefault(context, car.ownerId);
}

export async function deleteCar(context: Context, car: CarRow): Promise<void> {
  await refuseOpenBooking(context, car.id);
  await context.db.deleteFrom('cars').where('id', '=', car.id).execute();
  await keepOneDefault(context, car.ownerId);
}
