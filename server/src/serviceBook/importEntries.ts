import type { BookImport, EntryDetails } from '@tuning/core/api/serviceBook';
import type { Context } from '../context';
import { insertEntries, refuseOverfullBook } from './editEntries';
import { formerIdentities, type HeldEntry, identityOf, presentIdentity } from './identity';

type FileContent = Pick<BookImport, 'items' | 'skipped'>;

/** Pairs rows with entries, taking each paired entry out of `unpaired`. Gives the rows that are left. */
function rowsWithoutEntry(
  rows: EntryDetails[],
  unpaired: Set<HeldEntry>,
  identitiesOf: (entry: HeldEntry) => string[],
): EntryDetails[] {
  const byIdentity = new Map<string, HeldEntry[]>();
  for (const entry of unpaired) {
    for (const identity of identitiesOf(entry)) {
      const entries = byIdentity.get(identity) ?? [];
      entries.push(entry);
      byIdentity.set(identity, entries);
    }
  }
  const pair = (identity: string): boolean => {
    const entries = byIdentity.get(identity) ?? [];
    for (let entry = entries.pop(); entry; entry = entries.pop()) if (unpaired.delete(entry)) return true;
    return false;
  };
  if (byIdentity.size === 0) return rows;
  return rows.filter((row) => !pair(identityOf(row, false)) && !pair(identityOf(row, true)));
}

/** Each entry of the book answers for one row, so twin rows are both added, and only once. */
export async function previewImport(
  context: Context,
  carId: string,
  { items, skipped }: FileContent,
): Promise<BookImport> {
  const unpaired = new Set(
    await context.db
      .selectFrom('bookEntries')
      .select(['date', 'title', 'odometerKm', 'costCents', 'inherited', 'formerIdentities'])
      .where('carId', '=', carId)
      .execute(),
  );
  const unlikeAny = rowsWithoutEntry(items, unpaired, (entry) => [presentIdentity(entry)]);
  const fresh = rowsWithoutEntry(unlikeAny, unpaired, formerIdentities);
  await refuseOverfullBook(context, carId, fresh.length);
  return { items: fresh, skipped, duplicates: items.length - fresh.length };
}

/** Files run either way in time, so within one day the mileage tells which came last. */
const byMileage = (a: EntryDetails, b: EntryDetails): number => (a.odometerKm ?? 0) - (b.odometerKm ?? 0);

export async function importEntries(
  context: Context,
  carId: string,
  content: FileContent,
): Promise<BookImport> {
  const result = await previewImport(context, carId, content);
  await insertEntries(context, carId, result.items.toSorted(byMileage));
  return result;
}
