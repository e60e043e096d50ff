import { dayOfInstant, formatDayAs } from '@tuning/core/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tintClass, type Tone } from '../theme/tones';
import { cx } from '../utils/cx';
import { Text } from './Text';

/** A calendar leaf. The row beside it gives the date in words. */
export function DateTile({ at, tone }: { at: string; tone: Tone }): ReactElement {
  const day = dayOfInstant(at);
  return (
    <View
      aria-hidden
      className={cx('min-w-[3.25rem] items-center rounded-input px-1 py-1.5', tintClass[tone])}
    >
      <Text variant="label" tone={tone}>
        {formatDayAs(day, 'MMM')}
      </Text>
      <Text variant="subject">{formatDayAs(day, 'D')}</Text>
    </View>
  );
}
