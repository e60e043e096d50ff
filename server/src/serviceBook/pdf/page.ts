import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export const PAGE = { width: 595.28, height: 841.89, left: 44, right: 551.28, top: 48, bottom: 780 };
export const CONTENT_WIDTH = PAGE.right - PAGE.left;

export const COLOURS = {
  navy: '#0D1527',
  ink: '#111827',
  muted: '#5B6270',
  pale: '#CBD5E1',
  line: '#E5E7EB',
  panel: '#F4F4F5',
  accent: '#B45309',
  amber: '#F59E0B',
  tint: '#FEF6E7',
  white: '#FFFFFF',
};

export interface TextStyle {
  size?: number;
  bold?: boolean;
  colour?: keyof typeof COLOURS;
  width?: number;
  align?: 'left' | 'center' | 'right';
  /** Longer text ends in an ellipsis. */
  lines?: number;
}

const LINE_HEIGHT = 1.17;
const HEADING_HEIGHT = 24;

// The PDF standard's own fonts have no Greek or Cyrillic.
const fontFile = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

export function createPdf(title: string): Pdf {
  // Pages are broken by `makeRoom`, so the margins must never break one.
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: 'en',
    info: { Title: title },
  });
  return pdf
    .registerFont('regular', fontFile('DejaVuSansCondensed'))
    .registerFont('bold', fontFile('DejaVuSansCondensed-Bold'));
}

function applyStyle(
  pdf: Pdf,
  { size = 9, bold, width = CONTENT_WIDTH, align, lines = 1 }: TextStyle,
): PDFKit.Mixins.TextOptions {
  pdf.font(bold ? 'bold' : 'regular').fontSize(size);
  return { width, align, height: size * LINE_HEIGHT * (lines + 0.2), ellipsis: true };
}

/** Keeps to what the fonts can draw: line breaks stay, other control characters and emoji go. */
const printable = (text: string): string => text.replace(/(?!\n)\p{Cc}|\p{Emoji_Presentation}|\ufe0f/gu, ' ');

export function heightOf(pdf: Pdf, text: string, style: TextStyle): number {
  const { size = 9, lines = 1 } = style;
  const { width } = applyStyle(pdf, style);
  return Math.min(pdf.heightOfString(printable(text), { width }), size * LINE_HEIGHT * lines);
}

export function write(pdf: Pdf, text: string, x: number, y: number, style: TextStyle = {}): void {
  const options = applyStyle(pdf, style);
  pdf.fillColor(COLOURS[style.colour ?? 'ink']).text(printable(text), x, y, options);
}

export function rule(pdf: Pdf, y: number, from = PAGE.left, to = PAGE.right): void {
  pdf.moveTo(from, y).lineTo(to, y).lineWidth(0.6).stroke(COLOURS.line);
}

/** Where something of this height goes: at `y`, or at the top of a new page. */
export function makeRoom(pdf: Pdf, y: number, height: number): number {
  if (y + height <= PAGE.bottom) return y;
  pdf.addPage();
  return PAGE.top;
}

/** A section's heading, kept on one page with the first `following` points of its content. Gives where that starts. */
export function heading(pdf: Pdf, y: number, title: string, aside: string, following: number): number {
  const top = makeRoom(pdf, y + 20, HEADING_HEIGHT + following);
  pdf.roundedRect(PAGE.left, top + 1, 3, 13, 1.5).fill(COLOURS.amber);
  write(pdf, title, PAGE.left + 10, top, { size: 13, bold: true });
  write(pdf, aside, PAGE.left + 110, top + 3, {
    colour: 'muted',
    align: 'right',
    width: CONTENT_WIDTH - 110,
  });
  return top + HEADING_HEIGHT;
}
