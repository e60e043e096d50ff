import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '@tuning/core/format';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { t } from '../i18n';
import { usePalette } from '../theme/useTheme';
import { ChoiceBox } from './ChoiceBox';
import type { FieldLabels } from './FieldFrame';
import { IconButton } from './IconButton';

export interface MomentInputProps extends FieldLabels {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last day on offer. */
  min?: string;
  max?: string;
}

// The picker speaks in the phone's zone. Noon, and a January day, keep clear of its clock changes.
const modes = {
  date: {
    icon: 'calendar-alt',
    pattern: 'YYYY-MM-DD',
    toDate: (day: string) => dayjs(`${day}T12:00`).toDate(),
  },
  time: { icon: 'clock', pattern: 'HH:mm', toDate: (time: string) => dayjs(`2001-01-15T${time}`).toDate() },
} as const;

export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  error,
  optional,
}: MomentInputProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { accent } = usePalette();
  const { icon, pattern, toDate } = modes[mode];
  const current = value || dayjs().format(pattern);

  const picker = {
    mode,
    value: toDate(current),
    minimumDate: min ? dayjs(min).startOf('day').toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, picked: Date) => onChange(dayjs(picked).format(pattern)),
  };

  const toggle = (): void => {
    Keyboard.dismiss();
    // As a component, Android's dialog would jump back to `value` whenever the form is drawn again.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // The iOS picker reports only changes, so what it shows on opening has to count as chosen.
    if (!open) onChange(current);
    setOpen(!open);
  };

  return (
    <>
      <View className="flex-row items-center">
        <ChoiceBox
          label={label}
          shown={value && mode === 'date' ? formatDate(value) : value}
          icon={icon}
          error={error}
          onPress={toggle}
        />
        {optional && value !== '' && (
          <IconButton
            icon="times"
            tone="muted"
            label={t('common.picker.clear', { label })}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {open && (
        <DateTimePicker {...picker} display={mode === 'date' ? 'inline' : 'compact'} accentColor={accent} />
      )}
    </>
  );
}
