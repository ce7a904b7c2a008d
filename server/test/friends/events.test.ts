import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createUserPair, sendFriendRequest } from '../support/friends.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function listNotifications(user) {
  return server.dependencies.database.queryRows(
    sql`SELECT kind, actor_id AS "actorId" FROM notifications WHERE user_id = ${user.id}`,
  );
}

test('notifies the recipient of a request', async () => {
  const [sender, recipient] = await createUserPair(server);

  await sendFriendRequest(sender, recipient);

  assert.deepEqual(await listNotifications(recipient), [{ kind: 'friend_request', actorId: sender.id }]);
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
