import type { Media } from '@tuning/core/api/media';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { MediaImage } from '../../components/media/MediaImage';
import { usePalette, useTheme } from '../../theme/useTheme';
import { cx } from '../../utils/cx';

/** The photo fades into a dark card. On a white one the fade would be a grey smear. */
export function CarCover({ photo, size }: { photo: Media; size: 'thumb' | 'full' }): ReactElement {
  const { panel } = usePalette();
  const dark = useTheme(({ theme }) => theme === 'dark');
  return (
    <View
      className={cx('w-full', size === 'full' ? 'aspect-video max-h-96' : 'aspect-[9/4]', !dark && 'mb-3')}
    >
      <MediaImage media={photo} />
      {size === 'full' && <MediaImage media={photo} size="full" />}
      {dark && (
        <LinearGradient
          colors={[`${panel}00`, panel]}
          locations={[0.68, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const BODY =
  'M6 50 4 36l5-3-3-9 16 2c16-4 30-17 54-19 16-1 32-1 42 2l26 16c20 1 38 5 48 11l4 12-3 6h-16a19 19 0 1 0-37 0H62a19 19 0 1 0-37 0H12Z';
const WINDOWS = 'M52 25c9-7 18-12 32-13l-2 14ZM90 12c10 0 18 0 25 2l18 13-45-1Z';

/** Stands in for a photo, faint behind a card's text. */
export function CarOutline(): ReactElement {
  const { muted } = usePalette();
  return (
    <View aria-hidden className="pointer-events-none absolute bottom-3 right-4">
      <Svg width={112} height={40} viewBox="0 0 200 72" opacity={0.1}>
        <Path d={BODY + WINDOWS} fill={muted} fillRule="evenodd" />
        {[43.5, 158.5].map((cx) => (
          <G key={cx}>
            <Circle cx={cx} cy={54} r={12.5} fill="none" stroke={muted} strokeWidth={6} />
            <Circle cx={cx} cy={54} r={3.5} fill={muted} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
