import notifee, { EventType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { mockAppState } from '@testing/device/appState';
import { createLinks } from './links';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: { getInitialNotification: jest.fn(), onBackgroundEvent: jest.fn(), onForegroundEvent: jest.fn() },
}));
jest.useFakeTimers();

const RUN_URL = 'runback://runs/1';

function createNotification(instanceId = 'first') {
  return { id: 'run-1', data: { url: RUN_URL, instanceId } };
}

function emitEvent(registerHandler, type, notification = createNotification()) {
  registerHandler.mock.lastCall[0]({ type, detail: { notification } });
}

async function collectLinks(links) {
  const urls = [];
  const unsubscribe = links.subscribeToLinks(url => urls.push(url));
  await jest.runAllTimersAsync();
  return { urls, unsubscribe };
}

beforeEach(() => {
  mockAppState('active');
  Linking.getInitialURL.mockResolvedValue(null);
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('reports a URL that opens the running app', async () => {
  const { urls } = await collectLinks(createLinks());

  Linking.addEventListener.mock.lastCall[1]({ url: RUN_URL });

  expect(urls).toEqual([RUN_URL]);
});

it('reports the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(RUN_URL);

  expect((await collectLinks(createLinks())).urls).toEqual([RUN_URL]);
});

it('does not repeat the launch URL for a later listener', async () => {
  Linking.getInitialURL.mockResolvedValue(RUN_URL);
  const links = createLinks();
  const { unsubscribe } = await collectLinks(links);
  unsubscribe();

  expect((await collectLinks(links)).urls).toEqual([]);
});

it('reports the launch URL of a new activity in the same process', async () => {
  const links = createLinks();
  const { unsubscribe } = await collectLinks(links);
  mockAppState('background');
  unsubscribe();
  Linking.getInitialURL.mockResolvedValue(RUN_URL);

  expect((await collectLinks(links)).urls).toEqual([RUN_URL]);
});

it('reports a notification that is pressed in the foreground', async () => {
  const { urls } = await collectLinks(createLinks());

  emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(urls).toEqual([RUN_URL]);
});

it('holds a background press until the app subscribes', async () => {
  const links = createLinks();

  emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect((await collectLinks(links)).urls).toEqual([RUN_URL]);
});

it('reports the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: createNotification() });

  expect((await collectLinks(createLinks())).urls).toEqual([RUN_URL]);
});

it('reports a launch press once when it also arrives as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: createNotification() });
  const { urls } = await collectLinks(createLinks());

  emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(urls).toEqual([RUN_URL]);
});

it('reports presses of two notifications with the same id', async () => {
  const { urls } = await collectLinks(createLinks());

  emitEvent(notifee.onForegroundEvent, EventType.PRESS, createNotification('first'));
  emitEvent(notifee.onForegroundEvent, EventType.PRESS, createNotification('second'));

  expect(urls).toEqual([RUN_URL, RUN_URL]);
});

it('ignores a dismissed notification', async () => {
  const { urls } = await collectLinks(createLinks());

  emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(urls).toEqual([]);
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=5th%20%26%20Main%20%232'],
  ['android', 'geo:0,0?q=5th%20%26%20Main%20%232'],
])('opens directions in the maps app of %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createLinks().openDirections('5th & Main #2');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
