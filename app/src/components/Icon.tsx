import solidFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome5_Solid.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json';
import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tintClass, toneColour, type TextTone, type Tone } from '../theme/tones';
import { usePalette } from '../theme/useTheme';
import { cx } from '../utils/cx';

// The ready-made FontAwesome5 set would ship its regular and brand fonts too.
const Glyph = createIconSet(glyphs, 'FontAwesome5Free-Solid', solidFont);

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 16, tone = 'neutral' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    // The box is as wide as the widest glyph, so rows line up and nothing moves when the font arrives.
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ minWidth: size * 1.25, height: size * 1.25 }}
    >
      <Glyph name={name} size={size} color={toneColour(palette, tone)} />
    </View>
  );
}

interface IconDiscProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconDisc({ name, size = 40, tone = 'accent' }: IconDiscProps): ReactElement {
  return (
    <View
      className={cx('items-center justify-center rounded-full', tintClass[tone])}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.4)} tone={tone === 'neutral' ? 'muted' : tone} />
    </View>
  );
}
