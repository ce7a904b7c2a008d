import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { StackParams } from '@ui/shared/navigation/types';

type StackRouter<Action extends NavigationAction> = Router<StackNavigationState<StackParams>, Action>;

const CLOSING_ACTION_TYPES = ['GO_BACK', 'POP', 'REPLACE'];

/** A route's key starts with its name, which tells this stack's routes from those of a nested navigator. */
function isClosedRoute({ routeNames, routes }: StackNavigationState<StackParams>, routeKey = ''): boolean {
  return routeNames.some(name => routeKey.startsWith(`${name}-`)) && !routes.some(({ key }) => key === routeKey);
}

/** A save can finish after the user has left its screen. Its `goBack`, `pop` or `replace` would then close another. */
export function ignoreClosedScreens<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      return CLOSING_ACTION_TYPES.includes(action.type) && isClosedRoute(state, action.source)
        ? state
        : router.getStateForAction(state, action, options);
    },
  };
}
