import type { Part } from '@tuning/core/api/buildSheet';
import type { Fuel, Gearbox } from '@tuning/core/api/cars';
import type { DueItem } from '@tuning/core/api/dueItems';
import type { Day } from '@tuning/core/days';
import type { DueLimits, DueRepeat } from '@tuning/core/due';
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
  engine: string | null;
  gearbox: Gearbox | null;
  colour: string | null;
  stockHp: number;
  stockTorqueNm: number | null;
  currentHp: number;
  stage: number;
  mapVersion: string | null;
  requiredFuel: string | null;
  vin: string | null;
  odometerKm: number | null;
  purchaseDate: Day | null;
  notes: string | null;
  isDefault: Bit;
  createdAt: Millis;
}

export interface DueItemRow extends DueLimits, DueRepeat {
  id: string;
  carId: string;
  title: string;
  source: DueItem['source'];
  priceItemId: string | null;
  /** When the owner was told of the present limits. */
  noticedAt: Millis | null;
}

export interface GarageTables {
  cars: CarRow;
  carParts: Part & { carId: string };
  dueItems: DueItemRow;
  /** Readings that belong to no service book entry. */
  odometerReadings: { id: string; carId: string; date: Day; odometerKm: number };
  handOvers: { carId: string; codeHash: string; expiresAt: Millis };
}
