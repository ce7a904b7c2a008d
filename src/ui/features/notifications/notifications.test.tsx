import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GAME_ID } from '@testing/builders/games';
import { buildNotification } from '@testing/builders/notifications';
import { buildPage } from '@testing/builders/pages';
import { createErrorResponse } from '@testing/fakeApi';
import { pressButton, renderApp } from '@testing/renderApp';

const SETTINGS_ROUTE = 'PUT /me/notification-settings';

async function openListWithoutPermission() {
  const { device } = await renderApp();
  device.permissions.hasPermission.mockResolvedValue(false);
  await pressButton('Notifications');
  await screen.findByText('Notifications are off');
  return device;
}

async function openSettings(response) {
  const routes = { 'GET /me/notification-settings': { disabledKinds: ['drafted'] }, [SETTINGS_ROUTE]: response };
  const { api } = await renderApp({ routes });
  await pressButton('Notifications');
  await pressButton('Notification settings');
  await screen.findByText('New runs');
  return api;
}

function setSwitch(name, value) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
}

test('shows an unread count of 100 as 99+', async () => {
  await renderApp({ routes: { 'GET /notifications/unread-count': { unreadCount: 100 } } });

  expect(await screen.findByRole('button', { name: 'Notifications, 99+ unread' })).toBeOnTheScreen();
});

test("marks a tag's notification read when its game's highlights open", async () => {
  const notification = buildNotification({ kind: 'tagged', game: { id: GAME_ID, sport: 'soccer' } });
  const { api, device, session } = await renderApp({
    routes: {
      'POST /devices': undefined,
      'GET /notifications/pending': buildPage(notification),
      'POST /notifications/acknowledge': undefined,
    },
  });
  await act(() => session.synchronize());

  await act(async () => device.links.emitLink(`runback://games/${GAME_ID}/highlights`));

  await waitFor(() =>
    expect(api.listRequests('POST /notifications/read')[0].body).toEqual({ ids: ['notification-1'] }),
  );
});

test('removes the notice once the permission is granted', async () => {
  await openListWithoutPermission();

  await pressButton('Turn on notifications');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('opens the system settings when the prompt does not grant the permission', async () => {
  const device = await openListWithoutPermission();
  device.permissions.requestPermission.mockResolvedValue(false);

  await pressButton('Turn on notifications');

  expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('saves every one of several quick changes', async () => {
  const api = await openSettings(({ body }) => body);

  await act(async () => {
    setSwitch('New runs', false);
    setSwitch('Being drafted', true);
    setSwitch('Chat messages', false);
  });

  await waitFor(() => expect(api.listRequests(SETTINGS_ROUTE)).toHaveLength(3));
  expect(api.listRequests(SETTINGS_ROUTE)[2].body).toEqual({ disabledKinds: ['run_created', 'chat'] });
});

test('restores a switch whose change failed', async () => {
  await openSettings(createErrorResponse(500, 'internal_error'));

  await act(async () => setSwitch('New runs', false));

  await screen.findByText('Runback ran into a problem. Try again.');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'New runs' })).toBeChecked());
});
