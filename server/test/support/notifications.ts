import { randomUUID } from 'node:crypto';
import { createNotifications } from '../../src/routes/notifications/service.ts';

/** Calls createNotifications for `user` in a transaction of its own. */
export function notifyUser(server, user, fields) {
  const notification = { userIds: [user.id], actorId: null, createdAt: server.clock.getCurrentTime(), ...fields };
  return server.dependencies.database.runTransaction(transaction => createNotifications(transaction, notification));
}

export async function listNotifications(user) {
  return (await user.get('/notifications')).body.items;
}

export async function listNotificationKinds(user) {
  return (await listNotifications(user)).map(notification => notification.kind);
}

export function registerDevice(user, token = randomUUID()) {
  return user.post('/devices', { token, platform: 'ios' });
}
