import type { EntryDetails, NewEntry } from '@tuning/core/api/serviceBook';

import { guessKind } from './guessKind';

/** An owner's entry, with what was left out filled in. */
export function ownerEntry({
  date,
  title,
  kind,
  odometerKm,
  costCents,
  place,
  notes,
}: NewEntry): EntryDetails {
  return {
    source: 'owner',
    date,
    kind: kind ?? guessKind(title),
    title,
    odometerKm: odometerKm ?? null,
    costCents: costCents ?? null,
    place: place ?? null,
    notes: notes ?? null,
    jobId: null,
  };
}
