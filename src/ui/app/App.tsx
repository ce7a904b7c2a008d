import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AuthStore } from '@data/session/authStore';
import { AuthProvider, DeviceProvider } from '@data/session/contexts';
import type { DeviceServices } from '@device/deviceServices';
import { ThemeSettingProvider } from '@ui/shared/theme/ThemeSettingProvider';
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
            <ThemeSettingProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <AuthGate />
              </ErrorBoundary>
              <ToastHost />
            </ThemeSettingProvider>
          </AuthProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
