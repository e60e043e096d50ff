import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import { t } from '../i18n';
import { toneColour, type TextTone } from '../theme/tones';
import { usePalette } from '../theme/useTheme';
import { cx } from '../utils/cx';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const looks = {
  primary: { box: 'border-accent bg-accent', tone: 'onAccent' },
  secondary: { box: 'border-line bg-panel', tone: 'neutral' },
  ghost: { box: 'border-transparent', tone: 'accent' },
  danger: { box: 'border-bad/50 bg-panel', tone: 'bad' },
  white: { box: 'border-line bg-white', tone: 'night' },
} satisfies Record<string, { box: string; tone: TextTone }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  icon?: IconName;
  /** Drawn in place of an icon, such as a provider's logo. */
  leading?: ReactNode;
  small?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** It needs the server: offline it is disabled and says why. `quiet` leaves the reason to a neighbour. */
  write?: boolean | 'quiet';
  /** For screen readers, where several buttons share one label. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', icon, small, loading = false, write = false } = props;
  const { box, tone } = looks[variant];
  const palette = usePalette();
  const cutOff = !useOnline() && write !== false;

  return (
    <View className={cx('gap-1.5', props.className)}>
      <Tappable
        label={props.spokenLabel ?? label}
        aria-busy={loading}
        disabled={props.disabled || cutOff}
        // Disabling it while it works would drop the keyboard's focus.
        onPress={loading ? undefined : props.onPress}
        className={cx(
          'grow flex-row items-center justify-center gap-2 rounded-card border',
          small ? 'px-3 py-2' : 'px-4 py-3',
          box,
        )}
      >
        {loading && <ActivityIndicator aria-hidden color={toneColour(palette, tone)} />}
        {!loading && (icon ? <Icon name={icon} size={small ? 13 : 15} tone={tone} /> : props.leading)}
        <Text variant={small ? 'row' : 'title'} tone={tone} className="shrink text-center">
          {label}
        </Text>
      </Tappable>
      {cutOff && write === true && (
        <Text variant="secondary" className="text-center">
          {t('common.offline.write')}
        </Text>
      )}
    </View>
  );
}
