import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import { t } from '../i18n';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  if (useOnline()) return null;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-accent px-4 py-1.5"
    >
      <Icon name="plane" size={11} tone="onAccent" />
      <Text variant="strong" tone="onAccent">
        {t('common.offline.banner')}
      </Text>
      <Text variant="secondary" tone="onAccent" className="shrink">
        {t('common.offline.bannerDetail')}
      </Text>
    </View>
  );
}
