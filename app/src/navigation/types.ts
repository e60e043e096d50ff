import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { RouteName, Routes, TabName } from './routes';

export type TabRoutes = Pick<Routes, TabName>;
export type StackRoutes = Omit<Routes, TabName> & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type AppNavigation = StackNavigationProp<StackRoutes>;

/** A screen's `route` and `navigation`. Import it with `import type`. */
export type ScreenProps<Name extends RouteName> = Name extends TabName
  ? CompositeScreenProps<BottomTabScreenProps<TabRoutes, Name>, StackScreenProps<StackRoutes>>
  : StackScreenProps<StackRoutes, Exclude<Name, TabName>>;

export type Screens<AreaRoutes> = {
  [Name in keyof AreaRoutes & RouteName]: ComponentType<ScreenProps<Name>>;
};
