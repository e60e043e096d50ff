import { buildCalendar, toDateId } from '@marceloterreiro/flash-calendar';
import type { CalendarDay } from '@tuning/core/api/availability';
import { formatDayAs, type Day } from '@tuning/core/days';
import { firstDayOf, monthOf, shiftMonth, type Month } from '@tuning/core/months';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { DayCell, DayMark } from './DayCell';

const shownAs = (pattern: string) => (date: Date) => formatDayAs(toDateId(date), pattern);

function Legend(): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-5 py-2">
      {(['free', 'full'] as const).map((state) => (
        <View key={state} className="flex-row items-center gap-1.5">
          <DayMark state={state} />
          <Text variant="secondary">{t(`booking.picker.state.${state}`)}</Text>
        </View>
      ))}
      <Text variant="secondary">{t('booking.picker.unmarked')}</Text>
    </View>
  );
}

interface MonthCalendarProps {
  month: Month;
  /** Undefined while they load. */
  days: CalendarDay[] | undefined;
  today: Day;
  lastDay: Day;
  selected: Day | undefined;
  onSelect: (day: Day) => void;
  onMonthChange: (month: Month) => void;
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { month, days, today, lastDay, selected, onSelect, onMonthChange } = props;
  const { weeksList, weekDaysList, calendarRowMonth } = buildCalendar({
    calendarMonthId: firstDayOf(month),
    calendarFirstDayOfWeek: 'monday',
    getCalendarMonthFormat: shownAs('MMMM YYYY'),
    getCalendarWeekDayFormat: shownAs('dd'),
    getCalendarDayFormat: shownAs('D'),
  });
  // Weeks that are over would only push the day's times off the screen.
  const weeks = weeksList.filter((week) => week.some(({ id }) => id >= today));

  return (
    <Card flush className="px-1.5">
      <View className="flex-row items-center pt-1">
        <Text variant="title" heading={3} aria-live="polite" className="flex-1 pl-2.5">
          {calendarRowMonth}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('booking.picker.previousMonth')}
          disabled={month <= monthOf(today)}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('booking.picker.nextMonth')}
          disabled={month >= monthOf(lastDay)}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {weekDaysList.map((name) => (
          <Text key={name} variant="label" maxFontSizeMultiplier={1.5} className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={calendarRowMonth} aria-busy={days === undefined}>
        {weeks.map((week) => (
          <View key={week[0]?.id} className="flex-row">
            {week.map(({ id, isDifferentMonth }) =>
              isDifferentMonth ? (
                <View key={id} className="flex-1 p-0.5" />
              ) : (
                <DayCell
                  key={id}
                  day={id}
                  state={days?.find(({ day }) => day === id)?.state}
                  selected={id === selected}
                  today={id === today}
                  onPress={() => onSelect(id)}
                />
              ),
            )}
          </View>
        ))}
      </View>
      <Legend />
    </Card>
  );
}
