import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '../utils/cx';
import { IconDisc, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** `row` goes in a Group; `bare` has no side padding. */
  variant?: 'row' | 'bare';
}

/** The whole row is the switch, which makes a far larger target than the system's control alone. */
export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
  variant = 'bare',
}: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cx('flex-row items-center gap-3', variant === 'row' ? 'px-3.5 py-2.5' : 'py-1')}
    >
      {icon && <IconDisc name={icon} size={34} />}
      <View className="flex-1 gap-0.5">
        <Text variant="row">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      <View
        className={cx(
          'h-7 w-12 justify-center rounded-full px-[3px]',
          value ? 'items-end bg-accent' : 'bg-muted/70',
        )}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-white" />
      </View>
    </Tappable>
  );
}
