import type { Fuel } from '@tuning/core/api/cars';
import type { Day } from '@tuning/core/days';
import type { Bit, Millis } from '../columns';

export interface CarRow {
  id: string;
  /** Never changes: a hand-over gives the buyer a copy and leaves the seller's row as `sold`. */
  ownerId: string;
  state: 'active' | 'archived' | 'sold';
  make: string;
  model: string;
  nickname: string | null;
  year: number;
  plate: string;
  plateKey: string;
  fuel: Fuel;
  stockHp: number;
  currentHp: number;
  stage: number;
  vin: string | null;
  odometerKm: number | null;
  isDefault: Bit;
  createdAt: Millis;
}

export interface GarageTables {
  cars: CarRow;
  /** Readings that belong to no service book entry. */
  odometerReadings: { id: string; carId: string; date: Day; odometerKm: number };
}
