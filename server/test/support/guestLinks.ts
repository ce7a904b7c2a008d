import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createFriendship } from './friends.ts';
import { buildGuest, playGame } from './games.ts';

/** A `host`, their `friend`, and a final `game` that `guest` won against the host. */
export async function createGuestFixture(server) {
  const [host, friend] = await Promise.all([server.createUser(), server.createUser()]);
  await createFriendship(host, friend);
  const guest = buildGuest('Big Mike');
  return { host, friend, guest, game: await playGame(host, { teamB: [guest], stats: [[guest, 'two_pointer']] }) };
}

export function offerGuest(host, guest, recipient, id = randomUUID()) {
  return host.post('/guest-links', { id, guestId: guest.guestId, userId: recipient.id });
}

export async function createGuestLink(host, guest, recipient) {
  const { status, body } = await offerGuest(host, guest, recipient);
  assert.equal(status, 201, body.message);
  return body;
}

export function acceptGuestLink(user, link) {
  return user.post(`/guest-links/${link.id}/accept`);
}
