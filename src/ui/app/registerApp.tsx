import { AppRegistry } from 'react-native';
import { observeDeviceState } from '@data/query/deviceState';
import { createAuthStore, type AuthStore } from '@data/session/authStore';
import type { DeviceServices } from '@device/deviceServices';
import { notificationFormatter } from '@ui/features/notifications/notificationFormatter';
import { initializeTimeFormat } from '@ui/shared/format/dates';
import { initializeI18n } from '@ui/shared/i18n';
import { showBackgroundErrorToast } from '@ui/shared/toast/toastStore';
import { name as appName } from '../../../app.json';
import { App } from './App';

/** Starts the parts of the app that have no screen. Android runs the background task without mounting any. */
export function startAppServices(device: DeviceServices): AuthStore {
  initializeI18n();
  initializeTimeFormat(device.clockSettings);
  observeDeviceState(device.network);
  const authStore = createAuthStore({ device, reportError: showBackgroundErrorToast, notificationFormatter });
  device.pushRegistrar.registerBackgroundTask(async () => {
    await authStore.restoration;
    await authStore.store.getState().session?.synchronize();
  });
  return authStore;
}

/** Each entry point calls this once, with its own `deviceServices`. */
export function registerApp(deviceServices: DeviceServices): void {
  const authStore = startAppServices(deviceServices);
  AppRegistry.registerComponent(appName, () => () => <App deviceServices={deviceServices} authStore={authStore} />);
}
