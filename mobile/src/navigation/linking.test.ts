import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { linking } from './linking';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

// Matches ":id", ":id?" and ":kind(dealer|repair)", and captures the allowed values.
const PARAMETER_PATTERN = /:\w+(?:\((.+?)\))?\??/g;

/** Fills each parameter of `path` with its first allowed value, or else with "sample". */
function createSampleLink(path: string) {
  return path.replace(PARAMETER_PATTERN, (_match, values = 'sample') => values.split('|')[0]);
}

test.each(Object.entries({ ...TAB_ROUTES, ...STACK_ROUTES }))(
  'the link of %s resolves to that route',
  (routeName, { path }) => {
    const state = getStateFromPath(createSampleLink(path), linking.config);

    expect(findFocusedRoute(state).name).toBe(routeName);
  },
);

test.each(Object.entries(STACK_ROUTES))(
  'the route %s loads its own screen',
  async (routeName, route) => {
    const screenModule = await route.load();

    expect(screenModule.default.name).toBe(`${routeName}Screen`);
  },
);
