import { Platform } from 'react-native';
import { checkNotifications, request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

it.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])('requests the microphone on %s as %s', async (platform, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.requestPermission('microphone');

  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('reports the status %s as %s', async (status, expected) => {
  request.mockResolvedValueOnce(status);

  expect(await permissions.requestPermission('camera')).toBe(expected);
});

it('reports blocked notifications', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'blocked' });

  expect(await permissions.hasPermission('notifications')).toBe(false);
});
