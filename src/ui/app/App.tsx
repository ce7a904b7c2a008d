import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AuthStore } from '@data/session/authStore';
import { AuthProvider, DeviceProvider } from '@data/session/contexts';
import type { DeviceServices } from '@device/deviceServices';
import { ThemePreferenceProvider } from '@ui/shared/theme/ThemePreferenceProvider';
import { ToastHost } from '@ui/shared/toast/ToastHost';
import { AuthGate } from './AuthGate';
import { CrashScreen } from './CrashScreen';

interface AppProps {
  deviceServices: DeviceServices;
  authStore: AuthStore;
}

export function App({ deviceServices, authStore }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider value={deviceServices}>
          <AuthProvider value={authStore}>
            <ThemePreferenceProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <AuthGate />
              </ErrorBoundary>
              <ToastHost />
            </ThemePreferenceProvider>
          </AuthProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
