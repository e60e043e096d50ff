import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { AppNavigation, TabRoutes } from '../navigation/types';

/** Typed `navigate`, `replace`, `popTo` and `goBack`, for any part of a screen. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

type OpenTab = <Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]) => void;

/** Opens a tab from anywhere, closing the screens above it. */
export function useOpenTab(): OpenTab {
  const navigation = useAppNavigation();
  return (screen, params) =>
    navigation.navigate('Tabs', { screen, params } as NavigatorScreenParams<TabRoutes>, { pop: true });
}
