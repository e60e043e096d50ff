import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import { t } from '../i18n';
import type { TextTone } from '../theme/tones';
import { cx } from '../utils/cx';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  /** Shown in a red dot when above zero. */
  count?: number;
  disabled?: boolean;
  /** It needs the server, so it is disabled offline. */
  write?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  tone,
  count = 0,
  disabled,
  write,
  className,
  onPress,
}: IconButtonProps): ReactElement {
  const online = useOnline();
  return (
    <Tappable
      label={count > 0 ? t('common.withCount', { label, count }) : label}
      disabled={disabled || (write && !online)}
      onPress={onPress}
      className={cx('items-center justify-center rounded-full', className)}
    >
      <Icon name={icon} size={18} tone={tone} />
      {count > 0 && (
        <View
          aria-hidden
          className="absolute right-0.5 top-0.5 min-w-[18px] items-center rounded-full bg-bad px-1 py-px"
        >
          <Text variant="badge" tone="onAccent" maxFontSizeMultiplier={1.3}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}
