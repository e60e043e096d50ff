import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useCars } from '../hooks/garage/useCars';
import { useHome } from '../hooks/home/useHome';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TAB_NAMES } from './routes';
import { RouteScreen } from './RouteScreen';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';
import { useDeferred } from './useDeferred';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  // The other screens are fetched once Home has what it shows, so that they do not hold it up.
  useDeferred([useHome(), useCars()].every(({ isPending }) => !isPending));
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {TAB_NAMES.filter((name) => name !== 'Home').map((name) => (
        <Tab.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Tab.Navigator>
  );
}
