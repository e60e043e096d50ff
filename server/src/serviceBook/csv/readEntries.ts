import {
  type BookImport,
  type DateOrder,
  type EntryDetails,
  MAX_ENTRY_TITLE,
  newEntrySchema,
} from '@tuning/core/api/serviceBook';
import type { Day } from '@tuning/core/days';
import { shorten } from '@tuning/core/text';
import { type Reading, readOdometer } from '@tuning/core/typed';
import { unguardFormulas } from '../../csv/formulaGuard';
import { OVERFLOW_REASON, quoted, readTable, type Row, unreadable } from '../../csv/readTable';
import { invalid } from '../../http/errors';
import { ownerEntry } from '../ownerEntry';
import { guessKind } from '../guessKind';
import { type BookColumns, bookTable, type ColumnName } from './columns';
import { type CostReader, costReader } from './costs';
import { type DateReadings, isAmbiguous, orderShownBy, readDate } from './dates';

const KM_PER_MILE = 1.609344;
const MILES = /\s*(mi|miles?)$/i;
/** A spreadsheet's accounting format writes nothing as `-  €`. */
const NO_VALUE = /^([-–—?€\s]*|n\/?a|none|null)$/i;
const LONGEST_NUMBER = 60;

const LABELS: Record<string, string> = {
  odometerKm: 'Mileage',
  costCents: 'Cost',
  date: 'Date',
  title: 'Title',
  place: 'Place',
  notes: 'Notes',
};

/** Why one row is skipped. Not an Error, since a file may raise ten thousand and each would trace its stack. */
class RowFault {
  constructor(readonly reason: string) {}
}

function numberIn(cell: string, label: string, read: (cell: string) => Reading<number>): number | null {
  if (NO_VALUE.test(cell)) return null;
  const reading = read(cell.slice(0, LONGEST_NUMBER));
  if (!reading.ok) throw new RowFault(`${label} ${quoted(cell)}: ${reading.message}`);
  return reading.value;
}

function odometerIn(cell: string, { inMiles }: BookColumns): number | null {
  const distance = numberIn(cell, 'Mileage', (text) => readOdometer(text.replace(MILES, '')));
  if (distance === null) return null;
  return MILES.test(cell) || (inMiles && !/km/i.test(cell)) ? Math.round(distance * KM_PER_MILE) : distance;
}

function dayIn(cell: string, readings: DateReadings, order: DateOrder | undefined, today: Day): Day {
  if (cell === '') throw new RowFault('It has no date');
  const day = order ? readings[order] : (readings.dmy ?? readings.mdy);
  if (!day)
    throw new RowFault(
      `Date ${quoted(cell)}: This is not a date${readings.dmy || readings.mdy ? ' in the order that you chose' : ''}`,
    );
  if (day > today) throw new RowFault(`Date ${quoted(cell)}: This date is in the future`);
  return day;
}

/** A description that is too long for a title goes whole into the notes. */
function titleAndNotes(title: string, notes: string): { title: string; notes: string } {
  const short = shorten(title, MAX_ENTRY_TITLE);
  return { title: short, notes: short === title ? notes : `${title}\n${notes}` };
}

const cellOf = ({ cells }: Row, { indexes }: BookColumns, name: ColumnName): string =>
  cells[indexes[name] ?? -1] ?? '';

function entryIn(row: Row, columns: BookColumns, date: Day, readCost: CostReader): EntryDetails {
  const cell = (name: ColumnName): string => unguardFormulas(cellOf(row, columns, name));
  const { title, notes } = titleAndNotes(cell('title') || cell('kind') || cell('notes'), cell('notes'));
  if (title === '') throw new RowFault('It has no title or description');
  const { data, error } = newEntrySchema.safeParse({
    date,
    title,
    notes,
    kind: guessKind(title, cell('kind')),
    place: cell('place'),
    odometerKm: odometerIn(cell('odometer'), columns),
    costCents: numberIn(cell('cost'), 'Cost', (cost) => readCost(cost, cell('currency'))),
  });
  if (data) return ownerEntry(data);
  throw new RowFault(
    error.issues.map(({ path, message }) => `${LABELS[String(path[0])]}: ${message}`).join('. '),
  );
}

/** The entries in a CSV file, and the rows that cannot be read. It refuses to guess between day and month. */
export function readEntries(
  bytes: Buffer,
  today: Day,
  chosenOrder?: DateOrder,
): Pick<BookImport, 'items' | 'skipped'> {
  const { columns, rows } = readTable(bytes, bookTable);
  if (columns.rivalCosts.length > 0) {
    const names = columns.rivalCosts.slice(0, 3).map(quoted).join(', ');
    throw unreadable(`Several columns could be the cost (${names}). Name the right one "Cost"`);
  }
  const readCost = costReader(
    columns.costHeader,
    rows.map((row) => cellOf(row, columns, 'cost')),
  );
  const dated = rows.map((row) => {
    const cell = row.overflows ? '' : cellOf(row, columns, 'date');
    return { row, cell, readings: readDate(cell, Number(today.slice(0, 4))) };
  });
  const order = chosenOrder ?? orderShownBy(dated.map(({ readings }) => readings));
  const doubtful = order ? undefined : dated.find(({ readings }) => isAmbiguous(readings));
  if (doubtful) {
    const question = `Does the day or the month come first in ${quoted(doubtful.cell)} (row ${doubtful.row.number})?`;
    throw invalid('dateOrder', question, 'date_order_needed');
  }

  const items: EntryDetails[] = [];
  const skipped: BookImport['skipped'] = [];
  for (const { row, cell, readings } of dated) {
    try {
      if (row.overflows) throw new RowFault(OVERFLOW_REASON);
      items.push(entryIn(row, columns, dayIn(cell, readings, order, today), readCost));
    } catch (fault) {
      if (!(fault instanceof RowFault)) throw fault;
      skipped.push({ row: row.number, reason: fault.reason });
    }
  }
  return { items, skipped };
}
