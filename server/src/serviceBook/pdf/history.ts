import { setImmediate } from 'node:timers/promises';
import type { BookEntry, BookYear } from '@tuning/core/api/serviceBook';
import { formatDate, formatKm, formatMoney } from '@tuning/core/format';
import { asLabel } from './carSections';
import {
  COLOURS,
  CONTENT_WIDTH,
  heading,
  heightOf,
  makeRoom,
  PAGE,
  type Pdf,
  rule,
  type TextStyle,
  write,
} from './page';

const DATE_X = PAGE.left + 8;
const WORK_X = PAGE.left + 76;
const FIGURE_WIDTH = 72;
const YEAR_HEIGHT = 28;
const PADDING = 6;
const SOURCE_HEIGHT = 11;
const ROOM_TO_START = 80;

export interface History {
  /** Newest first. */
  entries: BookEntry[];
  years: BookYear[];
  prices: boolean;
}

const columnsFor = (prices: boolean): { cost: number; mileage: number } => {
  const last = PAGE.right - 8 - FIGURE_WIDTH;
  return { cost: last, mileage: prices ? last - FIGURE_WIDTH : last };
};

function drawYear(pdf: Pdf, y: number, year: BookYear | undefined, prices: boolean): number {
  if (!year) return y;
  write(pdf, year.year, DATE_X, y + 11, { size: 11, bold: true });
  const total = prices && year.costCents > 0 ? `${formatMoney(year.costCents)} in ${year.year}` : '';
  if (total)
    write(pdf, total, PAGE.left, y + 13, { colour: 'muted', align: 'right', width: CONTENT_WIDTH - 8 });
  return y + YEAR_HEIGHT;
}

function sourceLine({ source, inherited, kind, place }: BookEntry): string {
  const writer =
    source === 'workshop'
      ? '✔ Workshop record'
      : `Entered by ${inherited ? 'an earlier owner' : 'the owner'}`;
  return [writer, asLabel(kind), place].filter(Boolean).join(' · ');
}

function layOutEntry(
  pdf: Pdf,
  entry: BookEntry,
  prices: boolean,
): { height: number; draw: (y: number) => void } {
  const columns = columnsFor(prices);
  const byWorkshop = entry.source === 'workshop';
  const width = columns.mileage - WORK_X;
  const titleStyle: TextStyle = { size: 9.5, bold: true, width, lines: 6 };
  const workStyle: TextStyle = { size: 8.5, width, lines: 50 };
  // An owner's notes are private; the workshop's say what was done.
  const work = byWorkshop ? entry.notes : null;
  const titleHeight = heightOf(pdf, entry.title, titleStyle) + 1.5;
  const height = PADDING * 2 + titleHeight + SOURCE_HEIGHT + (work ? heightOf(pdf, work, workStyle) + 2 : 0);

  const draw = (y: number): void => {
    const top = y + PADDING;
    const figure = { width: FIGURE_WIDTH, align: 'right' } as const;
    if (byWorkshop) {
      pdf.rect(PAGE.left, y, CONTENT_WIDTH, height).fill(COLOURS.tint);
      pdf.rect(PAGE.left, y, 2.5, height).fill(COLOURS.amber);
    }
    rule(pdf, y);
    write(pdf, formatDate(entry.date), DATE_X, top, { width: WORK_X - DATE_X });
    write(pdf, entry.title, WORK_X, top, titleStyle);
    if (entry.odometerKm !== null) write(pdf, formatKm(entry.odometerKm), columns.mileage, top, figure);
    if (prices && entry.costCents !== null)
      write(pdf, formatMoney(entry.costCents), columns.cost, top, { ...figure, bold: true });
    write(pdf, sourceLine(entry), WORK_X, top + titleHeight, {
      size: 8,
      width: PAGE.right - WORK_X,
      colour: byWorkshop ? 'accent' : 'muted',
    });
    if (work) write(pdf, work, WORK_X, top + titleHeight + SOURCE_HEIGHT + 2, workStyle);
  };
  return { height, draw };
}

export async function drawHistory(
  pdf: Pdf,
  start: number,
  { entries, years, prices }: History,
): Promise<void> {
  const total = years.reduce((sum, { costCents }) => sum + costCents, 0);
  let y = heading(
    pdf,
    start,
    'History',
    prices ? `Newest first  ·  ${formatMoney(total)} in all` : 'Newest first',
    ROOM_TO_START,
  );
  if (entries.length === 0)
    return write(pdf, 'This book has no entries yet.', PAGE.left, y, { colour: 'muted' });

  y -= 10;
  let lastYear: BookYear | undefined;
  for (const entry of entries) {
    const year = years.find((one) => entry.date.startsWith(one.year));
    const { height, draw } = layOutEntry(pdf, entry, prices);
    const top = makeRoom(pdf, y, height + (year === lastYear ? 0 : YEAR_HEIGHT));
    const newPage = top !== y;
    // A long book must not keep other requests waiting.
    if (newPage) await setImmediate();
    y = year !== lastYear || newPage ? drawYear(pdf, top, year, prices) : top;
    draw(y);
    y += height;
    lastYear = year;
  }
  rule(pdf, y);
}
