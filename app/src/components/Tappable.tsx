import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { cx } from '../utils/cx';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  /** Needed only where the text inside does not say what it does. */
  label?: string;
}

/** A browser presses only buttons with the space bar; radios, tabs and checkboxes must answer it too. */
function spaceBar(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of every control: a role, a 44 dp target, and pressed and disabled looks. */
export function Tappable({
  role = 'button',
  label,
  onPress,
  disabled,
  className,
  ...props
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress?.()}
      className={cx('min-h-11 min-w-11 active:opacity-70', disabled === true && 'opacity-50', className)}
      {...(Platform.OS === 'web' && role !== 'button' && onPress && !disabled && spaceBar(onPress))}
      {...props}
    />
  );
}
