import { StackActions, StackRouter } from '@react-navigation/native';
import { ignoreClosedScreens } from './stackRouter';

const ROUTE_NAMES = ['Tabs', 'GameLog', 'Game', 'GameEditor'];

function popFromEditor(openRouteNames) {
  const routes = openRouteNames.map(name => ({ name, key: `${name}-1` }));
  const state = { key: 'stack', index: routes.length - 1, routeNames: ROUTE_NAMES, routes, preloadedRoutes: [] };
  const action = { ...StackActions.pop(2), source: 'GameEditor-1' };
  const nextState = ignoreClosedScreens(StackRouter({})).getStateForAction(state, action, {});
  return nextState.routes.map(({ name }) => name);
}

test('applies a pop from an open screen', () => {
  expect(popFromEditor(['Tabs', 'GameLog', 'Game', 'GameEditor'])).toEqual(['Tabs', 'GameLog']);
});

test('ignores a pop from a closed screen', () => {
  expect(popFromEditor(['Tabs', 'GameLog', 'Game'])).toEqual(['Tabs', 'GameLog', 'Game']);
});
