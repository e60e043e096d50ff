import { addDays, type Day } from '@tuning/core/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

interface DayStepperProps {
  title: string;
  step: 'day' | 'week';
  day: Day;
  today: Day;
  onChange: (day: Day) => void;
}

export function DayStepper({ title, step, day, today, onChange }: DayStepperProps): ReactElement {
  const stride = step === 'week' ? 7 : 1;
  return (
    <View className="flex-row items-center">
      <Text variant="title" heading={2} aria-live="polite" className="flex-1">
        {title}
      </Text>
      {day !== today && (
        <Button small variant="ghost" label={t('staff.stepper.today')} onPress={() => onChange(today)} />
      )}
      <IconButton
        icon="chevron-left"
        label={t(`staff.stepper.previous.${step}`)}
        onPress={() => onChange(addDays(day, -stride))}
      />
      <IconButton
        icon="chevron-right"
        label={t(`staff.stepper.next.${step}`)}
        onPress={() => onChange(addDays(day, stride))}
      />
    </View>
  );
}
