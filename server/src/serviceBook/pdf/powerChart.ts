import type { PowerPoint } from '@tuning/core/api/garage';
import { axisTicks } from '@tuning/core/axisTicks';
import { formatDate, formatNumber } from '@tuning/core/format';
import { COLOURS, heading, PAGE, type Pdf, rule, write } from './page';

const PLOT = { left: PAGE.left + 30, right: PAGE.right, height: 110 };
const FOOT = 28;
const LABEL_WIDTH = 68;
const MOST_LABELS = 6;
const MOST_DOTS = 40;

function drawLabel(pdf: Pdf, { title, date, hp }: PowerPoint, x: number, y: number, foot: number): void {
  const centred = { width: LABEL_WIDTH, align: 'center' } as const;
  const left = x - LABEL_WIDTH / 2;
  write(pdf, `${formatNumber(hp)} hp`, left, y - 16, { ...centred, size: 8.5, bold: true });
  write(pdf, title, left, foot + 6, { ...centred, size: 8 });
  if (date) write(pdf, formatDate(date), left, foot + 17, { ...centred, size: 7.5, colour: 'muted' });
}

export function drawPowerChart(pdf: Pdf, start: number, history: PowerPoint[]): number {
  const top = heading(pdf, start, 'Power', 'Stock, then after each workshop job', PLOT.height + FOOT) + 6;
  const values = history.map(({ hp }) => hp);
  if (history.length < 2) {
    write(
      pdf,
      `${formatNumber(values[0] ?? 0)} hp as stock. The workshop has recorded no job yet.`,
      PAGE.left,
      top - 6,
      { colour: 'muted' },
    );
    return top + 6;
  }

  const foot = top + PLOT.height;
  const ticks = axisTicks(Math.min(...values) * 0.95, Math.max(...values) * 1.05, 4);
  const [low = 0, high = 1] = [ticks[0], ticks.at(-1)];
  const yOf = (hp: number): number => foot - ((hp - low) / (high - low)) * PLOT.height;
  for (const tick of ticks) {
    rule(pdf, yOf(tick), PLOT.left, PLOT.right);
    write(pdf, formatNumber(tick), PAGE.left, yOf(tick) - 4, {
      size: 7.5,
      colour: 'muted',
      align: 'right',
      width: 24,
    });
  }

  const [first, last] = [PLOT.left + LABEL_WIDTH / 2, PLOT.right - LABEL_WIDTH / 2];
  const steps = history.length - 1;
  const placed = history.map((point, index) => ({
    point,
    x: first + ((last - first) * index) / steps,
    y: yOf(point.hp),
  }));
  const line = placed.map(({ x, y }) => `${x} ${y}`).join(' L ');
  pdf
    .save()
    .path(`M ${first} ${foot} L ${line} L ${last} ${foot} Z`)
    .fillOpacity(0.14)
    .fill(COLOURS.amber)
    .restore();
  pdf.path(`M ${line}`).lineWidth(1.8).lineJoin('round').stroke(COLOURS.accent);

  const every = Math.ceil(steps / MOST_LABELS);
  for (const [index, { point, x, y }] of placed.entries()) {
    const labelled = index === steps || (index % every === 0 && steps - index >= every);
    if (labelled || steps <= MOST_DOTS)
      pdf.circle(x, y, 2.6).lineWidth(1.4).fillAndStroke(COLOURS.white, COLOURS.accent);
    if (labelled) drawLabel(pdf, point, x, y, foot);
  }
  return foot + FOOT;
}
