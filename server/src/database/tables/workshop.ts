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
  slotHours: number;
  placesPerSlot: number;
  bays: number;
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
  /** It takes no new bookings: its day is closed, or the weekly hours no longer hold it. */
  closed: Bit;
  /** Only `weekly` slots follow the hours. Editing one makes it `manual`. */
  origin: 'weekly' | 'manual';
}

export interface WorkshopTables {
  workshop: WorkshopRow;
  closedDays: { day: Day; reason: string | null };
  priceItems: PriceItemRow;
  slots: SlotRow;
  /** The `YYYY-MM-DDTHH:mm` of weekly slots that staff edited or removed, which are never made again. */
  slotExceptions: { wallClock: string };
}
