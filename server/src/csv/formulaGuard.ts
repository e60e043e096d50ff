// A spreadsheet set to another separator starts a new cell after each of these marks, quoted or not.
const CELL_START = String.raw`(^|[;\t\n])`;
// Apostrophes that were there already are guarded too, so that unguarding takes away only ours.
const FORMULA = String.raw`(?='* *[=+\-@＝＋－＠])`;

const RUNNABLE = new RegExp(`${CELL_START}${FORMULA}`, 'g');
const GUARDED = new RegExp(`${CELL_START}'${FORMULA}`, 'g');

/** Puts an apostrophe before anything that a spreadsheet would run. */
export const guardFormulas = (text: string): string => text.replace(/\r\n?/g, '\n').replace(RUNNABLE, "$1'");

export const unguardFormulas = (cell: string): string => cell.replace(GUARDED, '$1');
