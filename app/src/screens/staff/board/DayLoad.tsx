import type { BoardDay } from '@tuning/core/api/board';
import { formatHours, formatWeekday } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { loadOf } from '../labels';

/** Hours booked against hours available. */
export function DayLoad({ day }: { day: BoardDay }): ReactElement {
  const { bookedHours, requestedHours, availableHours } = day;
  if (availableHours === 0) return <Text variant="secondary">{t('staff.board.closed')}</Text>;
  const over = bookedHours - availableHours;
  return (
    <View className="gap-1">
      <ProgressBar
        label={t('staff.board.load', { day: formatWeekday(day.day) })}
        value={bookedHours / availableHours}
        tone={over > 0 ? 'bad' : 'good'}
      />
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="secondary">{loadOf(day)}</Text>
        {over > 0 && (
          <Text variant="secondary" tone="bad">
            {t('staff.board.over', { hours: formatHours(over) })}
          </Text>
        )}
        {requestedHours > 0 && (
          <Text variant="secondary" tone="accent">
            {t('staff.board.requested', { hours: formatHours(requestedHours) })}
          </Text>
        )}
      </View>
    </View>
  );
}
