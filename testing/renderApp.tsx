import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@ui/app/App';
import { startAppServices } from '@ui/app/registerApp';
import { dismissToast } from '@ui/shared/toast/toastStore';
import { buildCurrentUser, USER_ID } from './builders/users';
import { connectFakeApi } from './fakeApi';
import { createFakeDeviceServices } from './fakeDeviceServices';

const authStores = [];

afterEach(() => {
  authStores.splice(0).forEach(({ store }) => store.getState().session?.stop());
  dismissToast();
});

/** Renders the whole app over fake device services, signed in as USER_ID unless `isSignedIn` is false. */
export async function renderApp({
  routes = {},
  isSignedIn = true,
  link = undefined,
  device = createFakeDeviceServices(),
} = {}) {
  const api = connectFakeApi(device, { 'GET /me': buildCurrentUser(), ...routes });
  if (isSignedIn) {
    await device.secureStorage.writeSecret(JSON.stringify({ token: 'token', userId: USER_ID }));
  }
  if (link) {
    device.links.emitLink(link);
  }

  const authStore = startAppServices(device);
  authStores.push(authStore);
  render(<App deviceServices={device} authStore={authStore} />);
  await act(() => authStore.restoration);
  return { device, api, session: authStore.store.getState().session };
}

/** Ends the app as the system does, without any navigation, and launches it again on the same device. */
export function restartApp({ device, api, session }) {
  screen.unmount();
  session.stop();
  return renderApp({ device, routes: api.routes });
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressButton(new RegExp(`^${name}, tab`));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
