import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { NoticeWatcher } from '../components/NoticeWatcher';
import { useSignedIn } from '../hooks/useMe';
import { useWorkshop } from '../hooks/useWorkshop';
import { palettes, type ThemeName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { linking } from './linking';
import { isTab, ROUTE_NAMES, type RouteName, type TabName } from './routes';
import { RouteScreen } from './RouteScreen';
import { Tabs } from './Tabs';
import type { StackRoutes } from './types';
import { useDeferred } from './useDeferred';

const Stack = createStackNavigator<StackRoutes>();

const signedInRoutes = ROUTE_NAMES.filter(
  (name): name is Exclude<RouteName, TabName> => !isTab(name) && name !== 'Welcome',
);

function navigationTheme(name: ThemeName): Theme {
  return {
    ...DarkTheme,
    dark: name === 'dark',
    colors: { ...DarkTheme.colors, background: palettes[name].page },
  };
}
const themes = { dark: navigationTheme('dark'), light: navigationTheme('light') };

function Overlays(): ReactElement | undefined {
  const { loaded } = useDeferred(false);
  return loaded && <loaded.OverlayHost root />;
}

export function RootNavigator(): ReactElement {
  const signedIn = useSignedIn();
  const theme = useTheme((choice) => choice.theme);
  const workshopName = useWorkshop().data?.name;

  return (
    <NavigationContainer
      linking={linking}
      theme={themes[theme]}
      documentTitle={{
        formatter: (options) => [options?.title, workshopName].filter(Boolean).join(' · ') || document.title,
      }}
    >
      <Stack.Navigator
        // A link that was opened while signed out is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {signedInRoutes.map((name) => (
              <Stack.Screen key={name} name={name} component={RouteScreen} />
            ))}
          </>
        ) : (
          <Stack.Screen name="Welcome" component={RouteScreen} />
        )}
      </Stack.Navigator>
      {signedIn && <NoticeWatcher />}
      <Overlays />
    </NavigationContainer>
  );
}
