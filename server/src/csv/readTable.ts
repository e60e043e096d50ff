import { MAX_CSV_BYTES, MAX_CSV_ROWS } from '@tuning/core/csvLimits';
import { formatNumber } from '@tuning/core/format';
import { foldText, shorten } from '@tuning/core/text';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { invalid, type Refusal, tooLarge, wrongFile } from '../http/errors';

// Left to choose among all encodings, a detector takes short Western files for something else.
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252', 'windows-1251', 'windows-1253'];
const DELIMITERS = [';', '\t', ',', '|'];
const HEADER_WITHIN_CHARACTERS = 32_000;
const MAX_COLUMNS = 200;
/** Leaves room for empty rows, and for notes of several lines. */
const MAX_LINES = MAX_CSV_ROWS * 20;
const QUOTED_CHARACTERS = 40;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** It has more values than the header has columns, so none can be trusted to be in its place. */
  overflows: boolean;
}

export interface Table<Columns> {
  columns: Columns;
  rows: Row[];
}

export interface TableKind<Columns> {
  /** Finds the columns among a row's cells, which come folded; null if the row is not the header. */
  readHeader: (names: string[]) => Columns | null;
  /** Such a header counts only if there is no better one, since it may be a title above the table. */
  isGuess?: (columns: Columns) => boolean;
  /** Says which columns a file needs. */
  headerHint: string;
}

export const OVERFLOW_REASON =
  'It has more values than the header has columns. Put quotes around a value that holds the separator';

export const unreadable = (message: string): Refusal => invalid('file', message, 'unreadable_file');

const tooManyRows = (): Refusal => tooLarge(`A CSV file can have at most ${formatNumber(MAX_CSV_ROWS)} rows`);

/** A cell, short enough for a message. */
export function quoted(cell: string): string {
  return `"${shorten(cell, QUOTED_CHARACTERS)}"`;
}

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: MAX_CSV_BYTES });
  if (!encoding) throw wrongFile('This is not a CSV file. In your spreadsheet program, save it as CSV');
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
}

/** A spreadsheet that was formatted to its last row saves a million empty ones. */
function withoutEmptyEnd(text: string, delimiter: string): string {
  let end = text.length;
  while (end > 0 && (text[end - 1] === '\n' || text[end - 1] === delimiter)) end -= 1;
  return text.slice(0, end);
}

/** The header decides the separator, since title rows and decimal commas mislead a count of marks. */
function findHeader<Columns>(
  text: string,
  { readHeader, isGuess, headerHint }: TableKind<Columns>,
): { delimiter: string; index: number; names: string[]; columns: Columns } {
  const opening = text.slice(0, HEADER_WITHIN_CHARACTERS);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(opening, { delimiter, newline: '\n' }).data.flatMap((cells, index) => {
      if (cells.length < 2) return [];
      const names = cells.slice(0, MAX_COLUMNS).map(foldText);
      const columns = readHeader(names);
      return columns ? [{ delimiter, index, names, columns }] : [];
    }),
  );
  candidates.sort((a, b) => a.index - b.index || b.names.length - a.names.length);
  const header = candidates.find(({ columns }) => !isGuess?.(columns)) ?? candidates[0];
  if (!header) throw unreadable(headerHint);
  return header;
}

/** The rows under a CSV file's header, whatever its encoding and separator. Empty rows are left out. */
export function readTable<Columns>(bytes: Buffer, kind: TableKind<Columns>): Table<Columns> {
  const text = decode(bytes);
  if (text.trim() === '') throw unreadable('This file is empty');
  const { delimiter, index, names, columns } = findHeader(text, kind);
  const content = withoutEmptyEnd(text, delimiter);
  if (content.split('\n', MAX_LINES).length === MAX_LINES) throw tooManyRows();
  const rows: Row[] = [];
  let number = 0;

  const takeRow = ({ data, errors }: Papa.ParseStepResult<string[]>): void => {
    number += 1;
    if (number <= index + 1) return;
    if (errors.length > 0)
      throw unreadable(`Row ${number} opens a quotation mark that is not closed properly`);
    const cells = data.slice(0, names.length).map((cell) => cell.trim());
    const overflows = data.slice(names.length).some((cell) => cell.trim() !== '');
    const repeatsHeader = (): boolean => cells.every((cell, column) => foldText(cell) === names[column]);
    if (overflows || (cells.some(Boolean) && !repeatsHeader())) rows.push({ number, cells, overflows });
    if (rows.length > MAX_CSV_ROWS) throw tooManyRows();
  };
  Papa.parse<string[]>(content, { delimiter, newline: '\n', step: takeRow });
  return { columns, rows };
}
