import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { t } from '../i18n';
import { glow } from '../theme/tokens';
import { usePalette } from '../theme/useTheme';
import { TAB_NAMES, type TabName } from './routes';

const icons: Record<TabName, IconName> = {
  Home: 'home',
  Garage: 'car',
  Book: 'calendar-plus',
  Club: 'crown',
  More: 'bars',
};

function BookDisc(): ReactElement {
  const { accent } = usePalette();
  return (
    <View
      className="-mt-[31px] h-14 w-14 items-center justify-center rounded-full border-4 border-panel bg-accent"
      style={{ boxShadow: glow(accent) }}
    >
      <Icon name={icons.Book} size={20} tone="onAccent" />
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="navigation"
      className="border-t border-line bg-panel"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="w-full max-w-form flex-row self-center">
        {TAB_NAMES.map((name, index) => {
          const selected = state.index === index;
          const tone = selected ? 'accent' : 'muted';
          const route = state.routes[index];
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
            if (!selected) navigation.navigate(name, route?.params);
          };
          return (
            <Tappable
              key={name}
              role="tab"
              label={t(`common.tabs.${name}`)}
              aria-selected={selected}
              onPress={open}
              className="grow basis-0 items-center gap-0.5 pb-1.5 pt-2.5"
            >
              {name === 'Book' ? <BookDisc /> : <Icon name={icons[name]} size={20} tone={tone} />}
              <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
