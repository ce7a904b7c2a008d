import { useEffect, useState, type ReactNode } from 'react';
import {
  CommonActions,
  StackActions,
  useNavigationContainerRef,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import { AppNavigationContainer } from './AppNavigationContainer';
import type { Destination } from './deepLinks';
import { SignedInStack } from './SignedInStack';
import { useNotificationReadTracking } from './useNotificationReadTracking';

export interface PendingDestinationProps {
  pendingDestination: Destination | null;
  onDestinationOpened: () => void;
}

function createNavigationAction(
  { name, params }: Destination,
  currentRoute: Route<string> | undefined,
): NavigationAction {
  if (name === 'Tabs') {
    return StackActions.popTo(name, params);
  }
  const isAlreadyOpen = currentRoute?.name === name && shallow(currentRoute.params, params);
  return isAlreadyOpen ? CommonActions.navigate(name, params) : StackActions.push(name, params);
}

export function SignedInNavigator({ pendingDestination, onDestinationOpened }: PendingDestinationProps): ReactNode {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useNotificationReadTracking(navigationRef);

  useEffect(() => {
    if (isReady && pendingDestination) {
      navigationRef.dispatch(createNavigationAction(pendingDestination, navigationRef.getCurrentRoute()));
      onDestinationOpened();
    }
  }, [isReady, pendingDestination, onDestinationOpened, navigationRef]);

  return (
    <AppNavigationContainer ref={navigationRef} onReady={() => setIsReady(true)}>
      <SignedInStack />
    </AppNavigationContainer>
  );
}
