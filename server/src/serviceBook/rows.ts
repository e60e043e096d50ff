import type { Media } from '@tuning/core/api/media';
import type { BookEntry, EntryDetails } from '@tuning/core/api/serviceBook';
import { foldText } from '@tuning/core/text';
import type { Context } from '../context';
import { newId } from '../database/columns';
import type { BookEntryRow } from '../database/tables/serviceBook';
import { readAttachments } from '../media/attachments';

export function searchTextOf({
  title,
  place,
  notes,
}: Pick<BookEntryRow, 'title' | 'place' | 'notes'>): string {
  return foldText([title, place, notes].join(' '));
}

export function newRow({ now }: Context, carId: string, { source, ...details }: EntryDetails): BookEntryRow {
  return {
    ...details,
    id: newId(),
    carId,
    inherited: 0,
    searchText: searchTextOf(details),
    formerIdentities: null,
    createdAt: now,
  };
}

export function toEntry(row: BookEntryRow, photos: Media[] = []): BookEntry & { carId: string } {
  return {
    ...row,
    source: row.jobId === null ? 'owner' : 'workshop',
    inherited: row.inherited === 1,
    photos,
  };
}

export async function withReceipts(
  context: Context,
  rows: BookEntryRow[],
): Promise<ReturnType<typeof toEntry>[]> {
  const photosOf = await readAttachments(
    context,
    'entryId',
    rows.map(({ id }) => id),
  );
  return rows.map((row) => toEntry(row, photosOf(row.id)));
}
