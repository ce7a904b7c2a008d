import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUserPair, sendFriendRequest } from '../support/friends.ts';
import { listNotifications } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('notifies the recipient of a request', async () => {
  const [sender, recipient] = await createUserPair(server);

  await sendFriendRequest(sender, recipient);

  const [notification] = await listNotifications(recipient);
  assert.equal(notification.kind, 'friend_request');
  assert.equal(notification.actor.id, sender.id);
});

test('notifies the recipient once when a request is repeated', async () => {
  const [sender, recipient] = await createUserPair(server);
  await sendFriendRequest(sender, recipient);

  await sendFriendRequest(sender, recipient);

  assert.equal((await listNotifications(recipient)).length, 1);
});

test('publishes friends.updated to both users', async context => {
  const [sender, recipient] = await createUserPair(server);
  await sendFriendRequest(sender, recipient);
  const publishEvent = context.mock.method(server.dependencies.eventPublisher, 'publishEvent');

  await recipient.post(`/friend-requests/${sender.id}/accept`);

  assert.deepEqual(
    publishEvent.mock.calls.map(call => call.arguments[0]),
    [{ audience: { userIds: [recipient.id, sender.id] }, change: { type: 'friends.updated' } }],
  );
});
