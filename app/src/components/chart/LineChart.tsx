import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { haptics } from '../../services/haptics';
import { toneColour } from '../../theme/tones';
import { usePalette } from '../../theme/useTheme';
import { Text } from '../Text';
import { ChartAxes, type ChartTick } from './ChartAxes';
import { chartLayout, nearestBy, type ChartSeries } from './chartLayout';
import { ChartLine, DASHES } from './ChartLine';

interface LineChartProps {
  series: readonly ChartSeries[];
  /** Labels along the foot, in order. They are thinned out to fit. */
  xTicks: readonly ChartTick[];
  /** What the chart shows, in words, for screen readers. */
  description: string;
  selectedX?: number;
  /** Called on touch or drag, with the `x` of the nearest point. */
  onSelect?: (x: number) => void;
  height?: number;
}

function Legend({ series }: Pick<LineChartProps, 'series'>): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {series.map(({ name, tone, dashed }) => (
        <View key={name} className="flex-row items-center gap-1.5">
          <Svg width={16} height={4}>
            <Line
              {...{ x1: 0, x2: 16, y1: 2, y2: 2 }}
              stroke={toneColour(palette, tone)}
              strokeWidth={3}
              strokeDasharray={dashed ? DASHES : undefined}
            />
          </Svg>
          <Text variant="secondary">{name}</Text>
        </View>
      ))}
    </View>
  );
}

export function LineChart(props: LineChartProps): ReactElement {
  const { series, xTicks, description, selectedX, onSelect, height = 200 } = props;
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const stops = series.flatMap(({ points }) => points.map(({ x }) => x));
  const layout = chartLayout(series, [...stops, ...xTicks.map(({ x }) => x)], { width, height });

  const select = ({ nativeEvent }: GestureResponderEvent): void => {
    const x = nearestBy(stops, (stop) => layout.xToPixel(stop) - nativeEvent.locationX);
    if (x === undefined || x === selectedX) return;
    haptics.select();
    onSelect?.(x);
  };

  return (
    <View className="gap-1.5">
      <View
        accessible
        role="img"
        aria-label={description}
        className="web:touch-pan-y web:select-none"
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => onSelect !== undefined}
        onResponderGrant={select}
        onResponderMove={select}
      >
        {/* A touch is measured from the view that it lands on, so it must not land on the drawing. */}
        <View className="pointer-events-none absolute">
          {width > 0 && (
            <Svg width={width} height={height}>
              <ChartAxes layout={layout} xTicks={xTicks} width={width} />
              {selectedX !== undefined && (
                <Line
                  x1={layout.xToPixel(selectedX)}
                  x2={layout.xToPixel(selectedX)}
                  y1={layout.plot.top}
                  y2={layout.plot.bottom}
                  stroke={palette.muted}
                  strokeDasharray="2 4"
                />
              )}
              {/* Drawn last to first, so that the first series lies on top. */}
              {[...series].reverse().map((one) => (
                <ChartLine key={one.name} series={one} layout={layout} selectedX={selectedX} />
              ))}
            </Svg>
          )}
        </View>
      </View>
      {series.length > 1 && <Legend series={series} />}
    </View>
  );
}
