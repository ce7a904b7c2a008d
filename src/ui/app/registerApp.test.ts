import { focusManager } from '@tanstack/react-query';
import { buildNotification } from '@testing/builders/notifications';
import { buildPage } from '@testing/builders/pages';
import { USER_ID } from '@testing/builders/users';
import { mockAppState } from '@testing/device/appState';
import { connectFakeApi } from '@testing/fakeApi';
import { createFakeDeviceServices } from '@testing/fakeDeviceServices';
import { startAppServices } from './registerApp';

const CREDENTIALS = { token: 'token', userId: USER_ID };

let authStore;

// No timer fires, as on Android in the background.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => authStore.store.getState().session?.stop());

async function launchInBackground() {
  const setAppState = mockAppState('background');
  const device = createFakeDeviceServices();
  await device.secureStorage.writeSecret(JSON.stringify(CREDENTIALS));
  connectFakeApi(device, {
    'POST /auth/verify': CREDENTIALS,
    'POST /devices': undefined,
    'GET /notifications/pending': buildPage(buildNotification()),
    'POST /notifications/acknowledge': undefined,
  });
  authStore = startAppServices(device);
  await authStore.restoration;
  return { device, setAppState };
}

test('displays a notification in a background fetch without a screen, a socket or a timer', async () => {
  const { device } = await launchInBackground();
  const [runBackgroundTask] = device.pushRegistrar.registerBackgroundTask.mock.lastCall;

  await runBackgroundTask();

  expect(device.notifications.displayNotification).toHaveBeenCalledTimes(1);
});

test('notices a return to the foreground that happened while signed out', async () => {
  const { setAppState } = await launchInBackground();
  await authStore.signOut();
  setAppState('active');

  await authStore.verifyCode('ana@example.com', '123456');

  expect(focusManager.isFocused()).toBe(true);
});
