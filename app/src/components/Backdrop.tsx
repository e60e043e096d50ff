import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { usePalette } from '../theme/useTheme';

const CELL = 96;
const COLUMNS = 3;

/** Outlines about 30 dp across, centred on the origin. */
const motifs = {
  gauge: 'M-11 10a14 14 0 1 1 22 0zM0 3l6-9M-9 0h1M0-8v1',
  turbo: 'M0-12a12 12 0 1 0 11 7h5v-7zM0-5a5 5 0 1 0 .1 0',
  piston: 'M-9-14h18v12h-18zM-9-9h18M0-2v9M0 7a4 4 0 1 0 .1 0',
  bolt: 'M3-15l-12 17h8l-2 13l12-17h-8z',
  wheel: 'M0-14a14 14 0 1 0 .1 0M0-9v9l8.5-3M0 0l5.5 7.5M0 0l-5.5 7.5M0 0l-8.5-3',
  flag: 'M-11 15v-28h23v16h-23M-11-5h23M-3.5-13v16M4.5-13v16',
  spanner: 'M3-13a8 8 0 0 0-5 11l-11 11l4 4l11-11a8 8 0 0 0 11-8l-6 3l-4-4l3-6z',
  shifter: 'M-11-11v22M0-11v22M11-11v11h-22',
  curve: 'M-14-12v24h28M-9 6c8 0 7-15 14-15c3 0 5 2 7 5',
};
const tilts = [-12, 14, 0, 18, -8, 10, -16, 6, -4];

export const Backdrop = memo(function Backdrop(): ReactElement {
  const { ink } = usePalette();
  // Each screen has its own, because a browser does not paint a pattern defined in a hidden screen.
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 opacity-5">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={CELL * COLUMNS} height={CELL * COLUMNS} patternUnits="userSpaceOnUse">
            {Object.values(motifs).map((outline, index) => (
              <Path
                key={outline}
                d={outline}
                transform={`translate(${((index % COLUMNS) + 0.5) * CELL} ${(Math.floor(index / COLUMNS) + 0.5) * CELL}) rotate(${tilts[index]})`}
                fill="none"
                stroke={ink}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
