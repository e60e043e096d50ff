import { addDays, formatDayAs } from '@tuning/core/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { TimeField } from '../../../components/DateField';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { cx } from '../../../utils/cx';
import { FieldRow } from '../FieldRow';
import type { Shift } from './shifts';

const ANY_MONDAY = '2024-01-01';
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const SATURDAY_MORNING: Shift = { weekdays: [6], from: '09:00', to: '13:00' };

const nameOf = (weekday: number, pattern: string): string =>
  formatDayAs(addDays(ANY_MONDAY, weekday - 1), pattern);

interface ShiftEditorProps {
  shift: Shift;
  number: number;
  onChange: (shift: Shift) => void;
  onRemove: () => void;
}

function ShiftEditor({ shift, number, onChange, onRemove }: ShiftEditorProps): ReactElement {
  const title = t('staff.settings.period', { number });
  const toggle = (weekday: number): void =>
    onChange({
      ...shift,
      weekdays: WEEKDAYS.filter((each) => shift.weekdays.includes(each) !== (each === weekday)),
    });
  return (
    <View role="group" aria-label={title} className="gap-2 border-t border-line">
      <View className="-mb-2 -mr-3 flex-row items-center justify-between">
        <Text variant="label">{title}</Text>
        <IconButton
          icon="trash-alt"
          tone="muted"
          label={t('staff.settings.removePeriod', { number })}
          onPress={onRemove}
        />
      </View>
      <View className="-mx-0.5 flex-row flex-wrap">
        {WEEKDAYS.map((weekday) => {
          const open = shift.weekdays.includes(weekday);
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              aria-checked={open}
              label={t('staff.settings.periodDay', { day: nameOf(weekday, 'dddd'), number })}
              onPress={() => toggle(weekday)}
              className="grow basis-[2.75rem] rounded-input p-0.5"
            >
              <View
                className={cx(
                  'grow items-center justify-center rounded-input border',
                  open ? 'border-accent bg-accent' : 'border-line bg-inset',
                )}
              >
                <Text variant="badge" tone={open ? 'onAccent' : 'muted'}>
                  {nameOf(weekday, 'ddd')}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
      <FieldRow>
        <TimeField
          label={t('staff.settings.opens')}
          value={shift.from}
          onChange={(from) => onChange({ ...shift, from })}
        />
        <TimeField
          label={t('staff.settings.closes')}
          value={shift.to}
          onChange={(to) => onChange({ ...shift, to })}
        />
      </FieldRow>
    </View>
  );
}

interface ShiftsFieldProps {
  value: Shift[];
  onChange: (shifts: Shift[]) => void;
  error?: string;
}

export function ShiftsField({ value, onChange, error }: ShiftsFieldProps): ReactElement {
  return (
    <>
      {value.map((shift, index) => (
        <ShiftEditor
          key={index}
          shift={shift}
          number={index + 1}
          onChange={(changed) => onChange(value.map((each, at) => (at === index ? changed : each)))}
          onRemove={() => onChange(value.filter((_, at) => at !== index))}
        />
      ))}
      {error !== undefined && <Notice tone="bad" message={error} />}
      <Button
        small
        variant="secondary"
        icon="plus"
        label={t('staff.settings.addPeriod')}
        onPress={() => onChange([...value, SATURDAY_MORNING])}
      />
    </>
  );
}
