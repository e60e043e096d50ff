import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { t } from '../../i18n';
import { palettes } from '../../theme/tokens';
import { markColors, markStrokes } from '../../utils/brandMark';

const highlights = [
  { key: 'book', icon: 'calendar-check' },
  { key: 'follow', icon: 'video' },
  { key: 'history', icon: 'chart-line' },
] as const satisfies { key: string; icon: IconName }[];

function Mark(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={88} height={88} viewBox="-10 -10 120 120">
        <Rect
          x={-9}
          y={-9}
          width={118}
          height={118}
          rx={28}
          fill={palettes.dark.inset}
          stroke={palettes.dark.line}
          strokeWidth={1.5}
        />
        {markStrokes.map(({ path, width, role }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={markColors[role]}
            strokeWidth={width}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

/** The mark, the workshop's name and what the app is for. */
export function Brand({ name }: { name: string }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-1 py-4">
      <Mark />
      <Wordmark name={name} className="mt-3 text-center" />
      <Text variant="input" tone="muted" className="text-center">
        {t('account.welcome.tagline')}
      </Text>
      <Text tone="accent" className="text-center italic">
        {t('account.welcome.motto')}
      </Text>
      <View className="mt-6 w-full flex-row flex-wrap justify-center gap-3">
        {highlights.map(({ key, icon }) => (
          <View key={key} className="basis-[5.5rem] items-center gap-1.5">
            <Icon name={icon} size={20} tone="accent" />
            <Text variant="secondary" className="text-center">
              {t(`account.welcome.highlights.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
