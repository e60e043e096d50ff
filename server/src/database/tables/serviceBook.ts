import type { Day } from '@tuning/core/days';
import type { RunName } from '@tuning/core/dyno';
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
  /** Hashes of what it was before each edit, separated by spaces. Import matches rows against them too. */
  formerIdentities: string | null;
  createdAt: Millis;
}

export interface ServiceBookTables {
  bookEntries: BookEntryRow;
  /** The sums of `bookEntries`, which `refreshCar` keeps in step. */
  bookTotals: {
    carId: string;
    year: string;
    kind: EntryKind;
    byWorkshop: Bit;
    count: number;
    costCents: number;
  };
  /** `points` is a JSON list of `DynoPoint`. */
  dynoRuns: { jobId: string; run: RunName; points: string };
}
