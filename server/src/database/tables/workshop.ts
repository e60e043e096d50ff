import type { PriceCategory } from '@tuning/core/api/priceItems';
import type { Day } from '@tuning/core/days';
import type { Bit, Millis } from '../columns';

export interface WorkshopRow {
  id: 'workshop';
  name: string;
  address: string | null;
  phone: string | null;
  /** JSON of the weekly opening periods. */
  hours: string;
}

export interface PriceItemRow {
  id: string;
  name: string;
  category: PriceCategory;
  description: string | null;
  requirements: string | null;
  priceFromCents: number;
  durationHours: number;
  bookable: Bit;
  active: Bit;
}

export interface SlotRow {
  id: string;
  start: Millis;
  durationHours: number;
  capacity: number;
  booked: number;
  origin: 'weekly' | 'manual';
}

export interface WorkshopTables {
  workshop: WorkshopRow;
  closedDays: { day: Day; reason: string | null };
  priceItems: PriceItemRow;
  slots: SlotRow;
}
