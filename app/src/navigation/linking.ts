import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { isTab, paths, ROUTE_NAMES, TAB_NAMES, type RouteName } from './routes';
import type { StackRoutes } from './types';

/** The web build lives at /app. Paths in notices and in the phone's links leave that out. */
const BASE = 'app';
const withBase = (path: string): string =>
  path.replace(new RegExp(`^/?(${BASE}(/|(?=\\?|$)))?`), `/${BASE}/`);

const pathsOf = (names: readonly RouteName[]): object =>
  Object.fromEntries(names.map((name) => [name, paths[name]]));

export const linking: LinkingOptions<StackRoutes> = {
  // The app's own scheme, or the server's address where the phone opens its links in the app.
  prefixes: ['tuningworkshop://', 'https://*'],
  // A sign-in provider's return is read by the sign-in flow, and is no screen.
  filter: (url) => !/signed-in|oauthredirect/.test(url),
  config: {
    path: BASE,
    // A screen opened by its URL has the tabs beneath it, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(TAB_NAMES) },
      ...pathsOf(ROUTE_NAMES.filter((name) => !isTab(name))),
    },
  },
  getStateFromPath: (path, config) => getStateFromPath(withBase(path), config),
  getPathFromState: (state, config) => withBase(getPathFromState(state, config)),
};
