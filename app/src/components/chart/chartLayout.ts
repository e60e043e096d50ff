import { axisTicks } from '@tuning/core/axisTicks';
import { formatNumber } from '@tuning/core/format';
import type { TextTone } from '../../theme/tones';

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartSeries {
  /** Shown in the legend, with its unit. */
  name: string;
  tone: TextTone;
  /** In order of `x`. */
  points: readonly ChartPoint[];
  /** Measured on an axis of its own, at the right. */
  right?: boolean;
  filled?: boolean;
  dashed?: boolean;
  /** Marks each point, while there is room. */
  dots?: boolean;
}

export interface ChartAxis {
  ticks: number[];
  toPixel: (value: number) => number;
}

export interface ChartLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  xToPixel: (x: number) => number;
  left: ChartAxis;
  right: ChartAxis | undefined;
}

export const CHARACTER_WIDTH = 6.2;
const EDGE = 10;
const FOOT = 24;

function scale(from: number, to: number, start: number, end: number): (value: number) => number {
  return (value) => (from === to ? start : start + ((value - from) / (to - from)) * (end - start));
}

function valueAxis(series: readonly ChartSeries[], bottom: number, intervals?: number): ChartAxis {
  const values = series.flatMap(({ points }) => points.map(({ y }) => y));
  const [min, max] = [Math.min(...values), Math.max(...values)];
  // Room above and below keeps a line off the frame, and a small change from looking like a cliff.
  const room = Math.max((max - min) * 0.05, max * 0.03);
  const ticks = axisTicks(Math.max(0, min - room), max + room, intervals, intervals !== undefined);
  return { ticks, toPixel: scale(ticks[0] ?? 0, ticks.at(-1) ?? 0, bottom, EDGE) };
}

const widthOf = ({ ticks }: ChartAxis): number =>
  formatNumber(ticks.at(-1) ?? 0).length * CHARACTER_WIDTH + EDGE;

export function chartLayout(
  series: readonly ChartSeries[],
  xValues: readonly number[],
  size: { width: number; height: number },
): ChartLayout {
  const onLeft = series.filter(({ right }) => !right);
  const onRight = series.filter(({ right, points }) => right && points.length > 0);
  const bottom = size.height - FOOT;
  const left = valueAxis(onLeft, bottom);
  const right = onRight.length > 0 ? valueAxis(onRight, bottom, left.ticks.length - 1) : undefined;
  const plot = { left: widthOf(left), right: size.width - (right ? widthOf(right) : 0), top: EDGE, bottom };
  const xToPixel = scale(Math.min(...xValues), Math.max(...xValues), plot.left + EDGE, plot.right - EDGE);
  return { plot, xToPixel, left, right };
}

export function nearestBy<Item>(items: readonly Item[], distance: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) => (best === undefined || Math.abs(distance(item)) < Math.abs(distance(best)) ? item : best),
    undefined,
  );
}
