import type { BookImport, EntryDetails } from '@tuning/core/api/serviceBook';
import { foldText } from '@tuning/core/text';
import type { Context } from '../context';
import { insertEntries, refuseOverfullBook } from './editEntries';

type Identity = Pick<EntryDetails, 'date' | 'title' | 'odometerKm' | 'costCents'>;
type FileContent = Pick<BookImport, 'items' | 'skipped'>;

const identityOf = ({ date, title, odometerKm, costCents }: Identity): string =>
  [date, odometerKm, costCents, foldText(title)].join();

/** Each entry of the book answers for one row, so twin rows are both added, and only once. */
export async function previewImport(
  context: Context,
  carId: string,
  { items, skipped }: FileContent,
): Promise<BookImport> {
  const held = await context.db
    .selectFrom('bookEntries')
    .select(['date', 'title', 'odometerKm', 'costCents'])
    .where('carId', '=', carId)
    .execute();
  const unmatched = new Map<string, number>();
  for (const identity of held.map(identityOf)) unmatched.set(identity, (unmatched.get(identity) ?? 0) + 1);
  const fresh = items.filter((item) => {
    const identity = identityOf(item);
    const left = unmatched.get(identity) ?? 0;
    unmatched.set(identity, left - 1);
    return left <= 0;
  });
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
