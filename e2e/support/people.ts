import { randomUUID } from 'node:crypto';
import { createFinalGame } from './games';
import { getVisibleText } from './phone';

/** A display name of the maximum length. */
export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';

export function getProfileLink(user) {
  return `runback://users/${user.id}`;
}

export async function findUser(viewer, handle) {
  const { items } = await viewer.get(`/users?handle=${handle}`);
  return items.find(user => user.handle === handle);
}

export function sendFriendRequest(sender, recipient) {
  return sender.post('/friend-requests', { userId: recipient.id });
}

export async function createFriendship(user, otherUser) {
  await sendFriendRequest(user, otherUser);
  await otherUser.post(`/friend-requests/${user.id}/accept`);
}

/** Plays `gameCount` games that one guest wins against `host`, and returns the guest's id. */
export async function createGuestWins(host, guestName, gameCount) {
  const guestId = randomUUID();
  for (let gameIndex = 0; gameIndex < gameCount; gameIndex += 1) {
    await createFinalGame(host, {
      players: [
        { id: randomUUID(), team: 'A', guestId, guestName },
        { id: randomUUID(), team: 'B', userId: host.id },
      ],
    });
  }
  return guestId;
}

/** Finds a number together with the label under it, such as the 0 above "Games". */
export function getStat(page, value, label) {
  return getVisibleText(page, `${value}${label}`);
}
