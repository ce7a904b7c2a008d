import { createTestSessionContext } from '@testing/sessionContext';
import { requestNotificationPermissionOnce } from './permission';

test('does not ask for notification permission again after a denial', async () => {
  const session = createTestSessionContext();
  session.device.permissions.hasPermission.mockResolvedValue(false);
  session.device.permissions.requestPermission.mockResolvedValue(false);
  await requestNotificationPermissionOnce(session);

  await requestNotificationPermissionOnce(session);

  expect(session.device.permissions.requestPermission).toHaveBeenCalledTimes(1);
});
