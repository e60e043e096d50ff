import type { EntryDetails } from '@tuning/core/api/serviceBook';
import Papa from 'papaparse';
import { guardFormulas } from '../../csv/formulaGuard';

const HEADER = ['Date', 'Title', 'Kind', 'Source', 'Odometer (km)', 'Cost (EUR)', 'Place', 'Notes'];
/** Without it, Excel takes UTF-8 for the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

function cellsOf({ date, title, kind, source, odometerKm, costCents, place, notes }: EntryDetails): string[] {
  const cost = costCents === null ? '' : (costCents / 100).toFixed(2);
  return [date, title, kind, source, String(odometerKm ?? ''), cost, place ?? '', notes ?? ''].map(
    guardFormulas,
  );
}

export function writeEntries(entries: EntryDetails[]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse([HEADER, ...entries.map(cellsOf)])}\r\n`;
}
