import type { Day } from '@tuning/core/days';
import type { EntryKind } from '@tuning/core/entryKinds';
import type { Bit, Millis } from '../columns';

export interface BookEntryRow {
  id: string;
  carId: string;
  /** Set on the workshop's entries, null on the owner's. */
  jobId: string | null;
  /** Came with a hand-over, so it holds no cost or private text, and its job opens in reduced form. */
  inherited: Bit;
  date: Day;
  kind: EntryKind;
  title: string;
  odometerKm: number | null;
  costCents: number | null;
  place: string | null;
  notes: string | null;
  searchText: string;
  createdAt: Millis;
}

export interface ServiceBookTables {
  bookEntries: BookEntryRow;
}
