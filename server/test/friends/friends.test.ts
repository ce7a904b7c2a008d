import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createFriendship, createUserPair, listFriendIds, sendFriendRequest } from '../support/friends.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function insertFriends(user, friendCount) {
  await server.dependencies.database.executeStatement(sql`
    WITH friends AS (
      INSERT INTO users (email, handle, display_name, created_at)
      SELECT number || ${user.email}, number || ${user.handle}, 'Friend', ${START_TIME}
      FROM generate_series(1, ${friendCount}) AS number
      RETURNING id, created_at
    )
    INSERT INTO friendships (user_id, friend_id, status, created_at)
    SELECT ${user.id}, id, 'accepted', created_at FROM friends
    UNION ALL
    SELECT id, ${user.id}, 'accepted', created_at FROM friends`);
}

test('lists friends by name without regard to case', async () => {
  const user = await server.createUser();
  await createFriendship(user, await server.createUser({ displayName: 'Zoe' }));
  await createFriendship(user, await server.createUser({ displayName: 'ben' }));
  await createFriendship(user, await server.createUser({ displayName: 'Ana' }));

  const { body } = await user.get('/friends');

  assert.deepEqual(
    body.items.map(friend => friend.displayName),
    ['Ana', 'ben', 'Zoe'],
  );
});

test('removes a friendship for both users', async () => {
  const [user, friend] = await createUserPair(server);
  await createFriendship(user, friend);

  await user.delete(`/friends/${friend.id}`);

  assert.deepEqual(await listFriendIds(user), []);
  assert.deepEqual(await listFriendIds(friend), []);
});

test('allows the 1,000th friend', async () => {
  const [user, friend] = await createUserPair(server);
  await insertFriends(user, 999);

  await createFriendship(user, friend);

  assert.equal((await listFriendIds(user)).length, 1000);
});

test('rejects a request from a user with 1,000 friends', async () => {
  const [sender, recipient] = await createUserPair(server);
  await insertFriends(sender, 1000);

  const { body } = await sendFriendRequest(sender, recipient);

  assert.equal(body.code, 'friend_limit_reached');
  assert.deepEqual(body.fieldErrors, { userId: `user ${sender.id} has reached the limit of 1000 friends` });
});

test('counts unanswered requests toward the limit of their sender', async () => {
  const [sender, recipient] = await createUserPair(server);
  await insertFriends(sender, 999);
  await sendFriendRequest(sender, await server.createUser());

  const response = await sendFriendRequest(sender, recipient);

  assert.equal(response.body.code, 'friend_limit_reached');
});

test('rejects an acceptance when the sender has since reached 1,000 friends', async () => {
  const [sender, recipient] = await createUserPair(server);
  await sendFriendRequest(sender, recipient);
  await insertFriends(sender, 1000);

  const response = await recipient.post(`/friend-requests/${sender.id}/accept`);

  assert.equal(response.body.code, 'friend_limit_reached');
});

test('allows one of two concurrent acceptances by a user with 999 friends', async () => {
  const recipient = await server.createUser();
  const senders = await createUserPair(server);
  await insertFriends(recipient, 999);
  await Promise.all(senders.map(sender => sendFriendRequest(sender, recipient)));

  const responses = await Promise.all(senders.map(sender => recipient.post(`/friend-requests/${sender.id}/accept`)));

  assert.deepEqual(responses.map(response => response.status).sort(), [204, 409]);
});
