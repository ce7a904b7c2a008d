import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { blockUser } from '../support/friends.ts';
import { playGame, withdrawFromGame } from '../support/games.ts';
import { acceptGuestLink, createGuestFixture, createGuestLink, offerGuest } from '../support/guestLinks.ts';
import { createSquad } from '../support/squads.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function listLinks(user, direction) {
  return (await user.get(`/guest-links?direction=${direction}`)).body.items;
}

async function createOfferFixture() {
  const fixture = await createGuestFixture(server);
  return { ...fixture, link: await createGuestLink(fixture.host, fixture.guest, fixture.friend) };
}

test('lists a hosted guest under their latest name, with their game count and pending offer', async () => {
  const { host, guest, link } = await createOfferFixture();
  await playGame(host, { teamB: [{ ...guest, guestName: 'Mike' }], startedAt: '2026-12-01T10:00:00Z' });

  const { body } = await host.get('/guests');

  assert.deepEqual(body.items, [
    { guestId: guest.guestId, guestName: 'Big Mike', gameCount: 2, lastPlayedAt: START_TIME, pendingLinkId: link.id },
  ]);
});

test('pages through guests, most recent first', async () => {
  const { host } = await createGuestFixture(server);
  await playGame(host, { teamB: ['Nico'], startedAt: '2026-12-01T10:00:00Z' });
  const { body: firstPage } = await host.get('/guests?limit=1');

  const { body } = await host.get(`/guests?limit=1&cursor=${firstPage.nextCursor}`);

  assert.deepEqual(
    [firstPage.items[0].guestName, body.items[0].guestName, body.nextCursor],
    ['Big Mike', 'Nico', null],
  );
});

test('does not list an unnamed guest', async () => {
  const [host, ana] = await Promise.all([server.createUser(), server.createUser()]);
  await withdrawFromGame(ana, await playGame(host, { teamB: [ana] }));

  const { body } = await host.get('/guests');

  assert.deepEqual(body.items, []);
});

test('creates a pending offer with its game count', async () => {
  const { host, friend, guest } = await createGuestFixture(server);

  const link = await createGuestLink(host, guest, friend);

  assert.deepEqual(
    [link.status, link.host.id, link.user.id, link.guestName, link.gameCount],
    ['pending', host.id, friend.id, 'Big Mike', 1],
  );
});

test('lists an offer as outgoing for the host and as incoming for the recipient', async () => {
  const { host, friend, link } = await createOfferFixture();

  assert.deepEqual([await listLinks(host, 'outgoing'), await listLinks(host, 'incoming')], [[link], []]);
  assert.deepEqual([await listLinks(friend, 'outgoing'), await listLinks(friend, 'incoming')], [[], [link]]);
});

test('notifies the recipient once when an offer is retried', async () => {
  const { host, friend, guest, link } = await createOfferFixture();

  const response = await offerGuest(host, guest, friend, link.id);

  const notifications = await server.dependencies.database.queryRows(
    sql`SELECT actor_id AS "actorId" FROM notifications WHERE kind = 'guest_link' AND user_id = ${friend.id}`,
  );
  assert.deepEqual([response.body, notifications], [link, [{ actorId: host.id }]]);
});

test("rejects the id of another host's offer", async () => {
  const { link } = await createOfferFixture();
  const { host, friend, guest } = await createGuestFixture(server);

  const response = await offerGuest(host, guest, friend, link.id);

  assert.equal(response.body.code, 'id_in_use');
});

test('replaces the pending offer of a guest with one to a squad member', async () => {
  const { host, guest } = await createOfferFixture();
  const member = await server.createUser();
  await createSquad(host, { members: [member] });

  const newLink = await createGuestLink(host, guest, member);

  assert.deepEqual(await listLinks(host, 'outgoing'), [newLink]);
});

test('rejects an offer to a stranger', async () => {
  const { host, guest } = await createGuestFixture(server);

  const response = await offerGuest(host, guest, await server.createUser());

  assert.equal(response.body.code, 'user_unavailable');
});

test('rejects an offer to a squad member who blocked the host', async () => {
  const { host, friend, guest } = await createGuestFixture(server);
  await createSquad(host, { members: [friend] });
  await blockUser(friend, host);

  const response = await offerGuest(host, guest, friend);

  assert.equal(response.body.code, 'user_unavailable');
});

test('rejects an offer to the host', async () => {
  const { host, guest } = await createGuestFixture(server);

  const response = await offerGuest(host, guest, host);

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['userId']);
});

test("rejects an offer of another host's guest", async () => {
  const { host, friend, guest } = await createGuestFixture(server);

  const response = await offerGuest(friend, guest, host);

  assert.equal(response.status, 404);
});

test('hides an offer from a recipient who has since blocked its host', async () => {
  const { host, friend } = await createOfferFixture();

  await blockUser(friend, host);

  assert.deepEqual(await listLinks(friend, 'incoming'), []);
});

test('removes an offer that its recipient declines', async () => {
  const { host, friend, link } = await createOfferFixture();

  await friend.delete(`/guest-links/${link.id}`);

  assert.deepEqual(await listLinks(host, 'outgoing'), []);
});

test('rejects the acceptance of a withdrawn offer', async () => {
  const { host, friend, link } = await createOfferFixture();
  await host.delete(`/guest-links/${link.id}`);

  const response = await acceptGuestLink(friend, link);

  assert.equal(response.body.code, 'conflict');
});

test('does not restore a declined offer through a delayed retry', async () => {
  const { host, friend, guest, link } = await createOfferFixture();
  await friend.delete(`/guest-links/${link.id}`);

  const response = await offerGuest(host, guest, friend, link.id);

  assert.equal(response.body.status, 'cancelled');
});

test('rejects the withdrawal of an accepted offer', async () => {
  const { host, friend, link } = await createOfferFixture();
  await acceptGuestLink(friend, link);

  const response = await host.delete(`/guest-links/${link.id}`);

  assert.equal(response.body.code, 'conflict');
});
