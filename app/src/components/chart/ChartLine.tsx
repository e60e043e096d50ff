import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { toneColour } from '../../theme/tones';
import { usePalette } from '../../theme/useTheme';
import { nearestBy, type ChartLayout, type ChartSeries } from './chartLayout';

export const DASHES = '5 5';
const ROOM_FOR_A_DOT = 14;

interface ChartLineProps {
  series: ChartSeries;
  layout: ChartLayout;
  selectedX: number | undefined;
}

export function ChartLine({ series, layout, selectedX }: ChartLineProps): ReactElement | null {
  const palette = usePalette();
  const { plot, xToPixel } = layout;
  const axis = (series.right && layout.right) || layout.left;
  const pixels = series.points.map(({ x, y }) => ({ cx: xToPixel(x), cy: axis.toPixel(y) }));
  const [first, last] = [pixels[0], pixels.at(-1)];
  if (!first || !last) return null;

  const colour = toneColour(palette, series.tone);
  const line = `M${pixels.map(({ cx, cy }) => `${cx.toFixed(1)} ${cy.toFixed(1)}`).join('L')}`;
  const dotted = series.dots && pixels.length * ROOM_FOR_A_DOT < plot.right - plot.left;

  // Marked points are all that was measured; a curve has a value anywhere between its ends.
  const at = selectedX === undefined ? -1 : xToPixel(selectedX);
  const nearest = nearestBy(pixels, ({ cx }) => cx - at);
  const selected = series.dots ? nearest?.cx === at : at >= first.cx && at <= last.cx;

  return (
    <G>
      {series.filled && <Path d={`${line}V${plot.bottom}H${first.cx}Z`} fill={colour} fillOpacity={0.12} />}
      <Path
        d={line}
        fill="none"
        stroke={colour}
        strokeWidth={series.dashed ? 1.75 : 2.5}
        strokeDasharray={series.dashed ? DASHES : undefined}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {dotted &&
        pixels.map((pixel, index) => (
          <Circle key={index} {...pixel} r={3.5} fill={palette.panel} stroke={colour} strokeWidth={2} />
        ))}
      {selected && <Circle {...nearest} r={6} fill={colour} stroke={palette.panel} strokeWidth={2} />}
    </G>
  );
}
