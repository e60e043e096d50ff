import type { BookEntry, EntryDetails, NewEntry } from '@tuning/core/api/serviceBook';
import { formatNumber } from '@tuning/core/format';
import type { Context, UserContext } from '../context';
import { inBatches } from '../database/batches';
import type { CarRow } from '../database/tables/garage';
import type { BookEntryRow } from '../database/tables/serviceBook';
import { refuseFutureDay } from '../garage/pastDays';
import { refreshCar } from '../garage/refreshCar';
import { conflict, found } from '../http/errors';
import { attachmentsOf, setAttachments } from '../media/attachments';
import { withPresentIdentity } from './identity';
import { ownerEntry } from './ownerEntry';
import { newRow, searchTextOf, toEntry } from './rows';

/** Keeps an export or a PDF of the whole book within reason. */
const MAX_BOOK_ENTRIES = 20_000;

export async function getEntry({ db }: Context, car: CarRow, entryId: string): Promise<BookEntryRow> {
  const query = db
    .selectFrom('bookEntries')
    .selectAll()
    .where('id', '=', entryId)
    .where('carId', '=', car.id);
  return found(await query.executeTakeFirst(), 'Entry');
}

async function getOwnersEntry(context: Context, car: CarRow, entryId: string): Promise<BookEntryRow> {
  const row = await getEntry(context, car, entryId);
  if (row.jobId !== null) throw conflict('workshop_entry', 'Only the workshop can change its own entries');
  return row;
}

export async function showEntry(context: Context, row: BookEntryRow): Promise<BookEntry> {
  return toEntry(row, await attachmentsOf(context, 'entryId', row.id));
}

async function setReceipts(context: UserContext, id: string, urls: string[] | undefined): Promise<void> {
  if (urls) await setAttachments(context, { subject: 'entryId', id, urls, field: 'photoUrls' });
}

export async function refuseOverfullBook({ db }: Context, carId: string, added: number): Promise<void> {
  const totals = await db.selectFrom('bookTotals').select('count').where('carId', '=', carId).execute();
  if (totals.reduce((sum, { count }) => sum + count, added) > MAX_BOOK_ENTRIES) {
    throw conflict('book_full', `A service book holds at most ${formatNumber(MAX_BOOK_ENTRIES)} entries`);
  }
}

/** Of two entries on one day, the later in `entries` counts as the newer. */
export async function insertEntries(
  context: Context,
  carId: string,
  entries: EntryDetails[],
): Promise<BookEntryRow[]> {
  await refuseOverfullBook(context, carId, entries.length);
  const rows = entries.map((entry) => newRow(context, carId, entry));
  await inBatches(rows, (batch) => context.db.insertInto('bookEntries').values(batch).execute());
  await refreshCar(context, carId);
  return rows;
}

export async function addEntry(context: UserContext, car: CarRow, entry: NewEntry): Promise<BookEntry> {
  refuseFutureDay(context, 'date', entry.date);
  const row = found((await insertEntries(context, car.id, [ownerEntry(entry)]))[0], 'Entry');
  await setReceipts(context, row.id, entry.photoUrls);
  return showEntry(context, row);
}

export async function editEntry(
  context: UserContext,
  car: CarRow,
  entryId: string,
  { photoUrls, ...changes }: Partial<NewEntry>,
): Promise<BookEntry> {
  const row = await getOwnersEntry(context, car, entryId);
  if (row.inherited)
    throw conflict('inherited_entry', 'An earlier owner wrote this entry, so it cannot be edited');
  refuseFutureDay(context, 'date', changes.date);
  const edited = { ...row, ...changes };
  await context.db
    .updateTable('bookEntries')
    .set({ ...changes, searchText: searchTextOf(edited), formerIdentities: withPresentIdentity(row) })
    .where('id', '=', row.id)
    .execute();
  await setReceipts(context, row.id, photoUrls);
  await refreshCar(context, car.id);
  return showEntry(context, edited);
}

export async function deleteEntry(context: Context, car: CarRow, entryId: string): Promise<void> {
  const row = await getOwnersEntry(context, car, entryId);
  await context.db.deleteFrom('bookEntries').where('id', '=', row.id).execute();
  await refreshCar(context, car.id);
}
