import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { StackParams } from '@ui/shared/navigation/types';

type StackRouter<Action extends NavigationAction> = Router<StackNavigationState<StackParams>, Action>;

const CLOSING_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/** A save can finish after the user has left its screen. Its `goBack` or `replace` would then close another screen. */
export function ignoreClosedScreens<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const isFromClosedScreen = action.source !== undefined && !state.routes.some(({ key }) => key === action.source);
      return isFromClosedScreen && CLOSING_ACTION_TYPES.includes(action.type)
        ? state
        : router.getStateForAction(state, action, options);
    },
  };
}
