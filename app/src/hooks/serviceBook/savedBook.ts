import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BookEntry, BookFilter, BookPage, BookYear } from '@tuning/core/api/serviceBook';
import { call } from '../../api/client';
import { matchesSearch } from '../../utils/search';

/** Decades of an ordinary car's life, and little enough to leave room in the device's cache. */
const SAVED_ENTRIES = 500;

async function loadNewest(id: string): Promise<BookPage> {
  let book = await call('GET /cars/:id/service-book', { params: { id } });
  while (book.nextCursor && book.items.length < SAVED_ENTRIES) {
    const page = await call('GET /cars/:id/service-book', {
      params: { id },
      query: { cursor: book.nextCursor },
    });
    book = { ...page, items: [...book.items, ...page.items] };
  }
  return book;
}

/** The copy of a book that the device keeps for reading offline, with the whole book's totals. */
export function useSavedBook(carId: string): UseQueryResult<BookPage> {
  return useQuery({ queryKey: ['savedBook', carId], queryFn: () => loadNewest(carId) });
}

export const isFiltered = ({ search, kind, source }: BookFilter): boolean =>
  Boolean(search || kind || source);

export const yearOf = ({ date }: Pick<BookEntry, 'date'>): string => date.slice(0, 4);

const costOf = (entries: BookEntry[]): number =>
  entries.reduce((sum, { costCents }) => sum + (costCents ?? 0), 0);

function yearsOf(entries: BookEntry[]): BookYear[] {
  return [...new Set(entries.map(yearOf))].map((year) => {
    const inYear = entries.filter((entry) => yearOf(entry) === year);
    const workshopCount = inYear.filter(({ source }) => source === 'workshop').length;
    return { year, count: inYear.length, costCents: costOf(inYear), workshopCount };
  });
}

/** A few entries as a page. It has no years, whose totals would be those of these entries alone. */
export function excerptOf(items: BookEntry[]): BookPage {
  return { items, nextCursor: null, totals: { count: items.length, costCents: costOf(items) }, years: [] };
}

/** Searches the saved copy as the server searches the book. */
export function filterSavedBook(book: BookPage, filter: BookFilter): BookPage {
  if (!isFiltered(filter)) return book;
  const { search = '', kind, source } = filter;
  const items = book.items.filter(
    (entry) =>
      (!kind || entry.kind === kind) &&
      (!source || entry.source === source) &&
      matchesSearch([entry.title, entry.place, entry.notes].join(' '), search),
  );
  return { ...book, items, totals: { count: items.length, costCents: costOf(items) }, years: yearsOf(items) };
}
