import type { DayState } from '@tuning/core/api/availability';
import { formatDayAs, type Day } from '@tuning/core/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { cx } from '../../utils/cx';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

// Free and full differ in shape too, for those who cannot tell the colours apart.
const marks = { free: 'h-1.5 w-1.5 bg-good', full: 'h-[3px] w-3 bg-bad', closed: '', past: '' };

export function DayMark({ state, selected }: { state: DayState; selected?: boolean }): ReactElement {
  const onAccent = state === 'free' ? 'h-1.5 w-1.5 bg-on-accent' : 'h-[3px] w-3 bg-on-accent';
  return (
    <View className="h-1.5 justify-center">
      <View className={cx('rounded-full', selected ? onAccent : marks[state])} />
    </View>
  );
}

interface DayCellProps {
  day: Day;
  /** Undefined while the month is loading. */
  state: DayState | undefined;
  selected: boolean;
  today: boolean;
  onPress: () => void;
}

export function DayCell({ day, state, selected, today, onPress }: DayCellProps): ReactElement {
  const open = state === 'free' || state === 'full';
  const name = formatDayAs(day, 'dddd D MMMM');
  const usualTone = state === 'free' ? 'neutral' : 'muted';
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={state ? t('booking.picker.day', { day: name, state: t(`booking.picker.state.${state}`) }) : name}
      disabled={!open}
      onPress={onPress}
      // Seven columns must fit the narrowest phone.
      style={{ minWidth: 0 }}
      className="flex-1 rounded-input p-0.5"
    >
      <View
        className={cx(
          'grow items-center justify-center gap-0.5 rounded-input border py-1',
          selected ? 'bg-accent' : state === 'free' && 'bg-muted/10',
          selected || today ? 'border-accent' : 'border-transparent',
        )}
      >
        <Text
          variant={open ? 'row' : 'body'}
          tone={selected ? 'onAccent' : usualTone}
          maxFontSizeMultiplier={1.5}
        >
          {formatDayAs(day, 'D')}
        </Text>
        <DayMark state={state ?? 'closed'} selected={selected} />
      </View>
    </Tappable>
  );
}
