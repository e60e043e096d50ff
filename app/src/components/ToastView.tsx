import { Toast } from '@gluestack-ui/themed/build/components/Toast';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { hideToast, useToast } from '../store/toast';
import { GluestackTheme } from '../theme/GluestackTheme';
import { fixedColours, glow } from '../theme/tokens';
import { usePalette } from '../theme/useTheme';
import { cx } from '../utils/cx';
import { IconDisc } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

const icons = { good: 'check', bad: 'exclamation-triangle', info: 'bell' } as const;
const shownForMs = { good: 3500, bad: 7000, info: 7000 };

/** Clear of the header bar, whose buttons must stay within reach. */
const BELOW_HEADER = 64;

export function ToastView(): ReactElement {
  const shown = useToast((state) => state.shown);
  const insets = useSafeAreaInsets();
  const palette = usePalette();

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(hideToast, shownForMs[shown.tone]);
    return () => clearTimeout(timer);
  }, [shown]);

  const look = 'flex-row items-center gap-3 rounded-section py-2.5 pl-3';
  const content = shown && (
    <>
      <IconDisc name={icons[shown.tone]} tone={shown.tone} size={30} />
      <Text variant="strong" className="shrink">
        {shown.message}
      </Text>
    </>
  );
  const open = (): void => {
    hideToast();
    shown?.onPress?.();
  };

  return (
    <View
      role="status"
      pointerEvents={shown?.onPress ? 'box-none' : 'none'}
      className="absolute inset-x-4 flex-row justify-center"
      style={{ top: insets.top + BELOW_HEADER }}
    >
      {shown && (
        <GluestackTheme>
          <Toast style={{ borderColor: palette[shown.tone], boxShadow: glow(fixedColours.black) }}>
            {shown.onPress ? (
              <View className="flex-row items-center">
                <Tappable onPress={open} className={cx(look, 'shrink')}>
                  {content}
                </Tappable>
                <IconButton icon="times" tone="muted" label={t('common.dismiss')} onPress={hideToast} />
              </View>
            ) : (
              <View className={cx(look, 'pr-4')}>{content}</View>
            )}
          </Toast>
        </GluestackTheme>
      )}
    </View>
  );
}
