import type { LinkingOptions } from '@react-navigation/native';
import { LINK_PREFIX } from './linkPrefix';
import { type RootParamList, STACK_ROUTES, TAB_ROUTES } from './routes';
import type { RouteDefinition } from './routeTable';

function createPathConfig(routes: Record<string, RouteDefinition>) {
  return Object.fromEntries(
    Object.entries(routes).map(([name, { path, parse }]) => [name, { path, parse }]),
  );
}

export const linking: LinkingOptions<RootParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    // A screen opened by a link has the tabs beneath it, so Back stays in the app.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: createPathConfig(TAB_ROUTES) }, ...createPathConfig(STACK_ROUTES) },
  },
};
