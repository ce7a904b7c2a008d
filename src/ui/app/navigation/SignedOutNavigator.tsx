import type { ReactNode } from 'react';
import { SignInScreen } from '@ui/features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '@ui/features/auth/screens/VerifyCodeScreen';
import { AppNavigationContainer } from './AppNavigationContainer';
import { DEFAULT_SCREEN_OPTIONS, Stack } from './stack';

export function SignedOutNavigator(): ReactNode {
  return (
    <AppNavigationContainer>
      <Stack.Navigator screenOptions={DEFAULT_SCREEN_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
