import { formatNumber } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { G, Line, Text } from 'react-native-svg';
import { usePalette } from '../../theme/useTheme';
import { CHARACTER_WIDTH, type ChartLayout } from './chartLayout';

export interface ChartTick {
  x: number;
  label: string;
}

/** A browser draws SVG text in a serif face unless told otherwise. */
const FONT = {
  fontSize: 11,
  fontFamily: Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Arial, sans-serif' }),
};
const GAP = 8;

/** Keeps labels inside the chart, and drops those that would touch. The first and last always stay. */
function placeLabels(ticks: readonly ChartTick[], layout: ChartLayout, width: number): ChartTick[] {
  const half = ({ label }: ChartTick): number => (label.length * CHARACTER_WIDTH) / 2;
  const apart = (a: ChartTick, b: ChartTick): boolean => b.x - a.x >= half(a) + half(b) + GAP;
  const placed = ticks.map((tick) => ({ ...tick, x: Math.min(layout.xToPixel(tick.x), width - half(tick)) }));
  const last = placed.at(-1);
  return placed.reduce<ChartTick[]>((kept, tick) => {
    const before = kept.at(-1);
    const fits = !before || !last || tick === last || (apart(before, tick) && apart(tick, last));
    return fits ? [...kept, tick] : kept;
  }, []);
}

interface ChartAxesProps {
  layout: ChartLayout;
  xTicks: readonly ChartTick[];
  width: number;
}

export function ChartAxes({ layout, xTicks, width }: ChartAxesProps): ReactElement {
  const { plot, left, right } = layout;
  const palette = usePalette();
  const label = { ...FONT, fill: palette.muted };
  return (
    <G>
      {left.ticks.map((value) => {
        const y = left.toPixel(value);
        return (
          <G key={value}>
            <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={palette.line} />
            <Text {...label} x={plot.left - 6} y={y + 4} textAnchor="end">
              {formatNumber(value)}
            </Text>
          </G>
        );
      })}
      {right?.ticks.map((value) => (
        <Text key={value} {...label} x={plot.right + 6} y={right.toPixel(value) + 4}>
          {formatNumber(value)}
        </Text>
      ))}
      {placeLabels(xTicks, layout, width).map((tick, index) => (
        <Text key={index} {...label} x={tick.x} y={plot.bottom + 18} textAnchor="middle">
          {tick.label}
        </Text>
      ))}
    </G>
  );
}
