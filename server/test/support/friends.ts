import assert from 'node:assert/strict';

export function createUserPair(server) {
  return Promise.all([server.createUser(), server.createUser()]);
}

export function sendFriendRequest(sender, recipient) {
  return sender.post('/friend-requests', { userId: recipient.id });
}

export async function createFriendship(user, otherUser) {
  await sendFriendRequest(user, otherUser);
  const response = await otherUser.post(`/friend-requests/${user.id}/accept`);
  assert.equal(response.status, 204);
}

export async function blockUser(user, otherUser) {
  const response = await user.put(`/blocks/${otherUser.id}`);
  assert.equal(response.status, 204);
}

export async function listFriendIds(user) {
  const { body } = await user.get('/friends');
  return body.items.map(friend => friend.id);
}

export async function listFriendRequestUserIds(user, direction) {
  const { body } = await user.get(`/friend-requests?direction=${direction}`);
  return body.items.map(request => request.user.id);
}
