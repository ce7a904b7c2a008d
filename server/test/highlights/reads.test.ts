import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { blockUser, createFriendship } from '../support/friends.ts';
import { playGame, startGame } from '../support/games.ts';
import {
  createHighlight,
  createPendingHighlight,
  createReel,
  getHighlight,
  listReelIds,
  pinHighlights,
} from '../support/highlights.ts';
import { listIdsByPage, listItemIds } from '../support/pages.ts';
import { createSquad } from '../support/squads.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function startTwoPlayerGame() {
  const host = await server.createUser({ displayName: 'Maya Chen' });
  const player = await server.createUser({ displayName: 'Ana Bell' });
  return { host, player, game: await startGame(host, { teamB: [player] }) };
}

test("includes the game's sport, date, score and squad name", async () => {
  const host = await server.createUser();
  const squad = await createSquad(host, { name: 'Sunday Fives' });
  const game = await playGame(host, { sport: 'soccer', squadId: squad.id, scoreA: 3, scoreB: 2 });

  const highlight = await createHighlight(host, game);

  assert.deepEqual(highlight.game, {
    id: game.id,
    sport: 'soccer',
    status: 'final',
    startedAt: START_TIME,
    scoreA: 3,
    scoreB: 2,
    squadName: 'Sunday Fives',
  });
});

test('includes the uploader, and the tagged users in name order', async () => {
  const { host, player, game } = await startTwoPlayerGame();
  const highlight = await createHighlight(host, game, { taggedUsers: [host, player] });

  const { uploader, taggedUsers } = await getHighlight(player, highlight);

  assert.equal(uploader.displayName, 'Maya Chen');
  assert.deepEqual(
    taggedUsers.map(user => user.displayName),
    ['Ana Bell', 'Maya Chen'],
  );
});

test('hides a pending highlight from other players', async () => {
  const { host, player, game } = await startTwoPlayerGame();
  const highlight = await createPendingHighlight(host, game);

  const response = await player.get(`/highlights/${highlight.id}`);

  assert.equal(response.status, 404);
});

test("hides a blocked user's highlight", async () => {
  const { host, player, game } = await startTwoPlayerGame();
  const highlight = await createHighlight(host, game);
  await blockUser(player, host);

  const response = await player.get(`/highlights/${highlight.id}`);

  assert.equal(response.status, 404);
});

test("pages a game's highlights in the order of recording", async () => {
  const { host, player, game } = await startTwoPlayerGame();
  const second = await createHighlight(host, game, { recordedAt: '2027-01-08T17:02:00Z' });
  const third = await createHighlight(host, game, { recordedAt: '2027-01-08T17:03:00Z' });
  const first = await createHighlight(player, game, { recordedAt: '2027-01-08T17:01:00Z' });

  const pages = await listIdsByPage(host, `/games/${game.id}/highlights?limit=2`);

  assert.deepEqual(pages, [[first.id, second.id], [third.id]]);
});

test("omits a pending highlight from its game's list", async () => {
  const { host, game } = await startTwoPlayerGame();

  await createPendingHighlight(host, game);

  assert.deepEqual(await listItemIds(host, `/games/${game.id}/highlights`), []);
});

test("omits a blocked user's highlights from a game's list", async () => {
  const { host, player, game } = await startTwoPlayerGame();
  await createHighlight(host, game);
  const ownHighlight = await createHighlight(player, game);

  await blockUser(player, host);

  assert.deepEqual(await listItemIds(player, `/games/${game.id}/highlights`), [ownHighlight.id]);
});

test('lists in a reel the highlights that its owner uploaded or is tagged in, newest first', async () => {
  const { host, player, game } = await startTwoPlayerGame();
  const uploaded = await createHighlight(player, game, { recordedAt: '2027-01-08T17:01:00Z' });
  const tagged = await createHighlight(host, game, { recordedAt: '2027-01-08T17:02:00Z', taggedUsers: [player] });
  await createHighlight(host, game);

  assert.deepEqual(await listReelIds(player), [tagged.id, uploaded.id]);
});

test("omits a pending highlight from its uploader's reel", async () => {
  const { host, game } = await startTwoPlayerGame();

  await createPendingHighlight(host, game);

  assert.deepEqual(await listReelIds(host), []);
});

test('pages a reel with the pins first and no highlight twice', async () => {
  const owner = await server.createUser();
  const [first, second, third, fourth, fifth] = await createReel(owner, 5);
  await pinHighlights(owner, [second, fourth]);

  const pages = await listIdsByPage(owner, `/users/${owner.id}/highlights?limit=3`);

  assert.deepEqual(pages, [
    [second, fourth, fifth],
    [third, first],
  ]);
});

test('puts every pin on the first page of a reel when limit is smaller than their count', async () => {
  const owner = await server.createUser();
  const [first, second, third, fourth] = await createReel(owner, 4);
  await pinHighlights(owner, [first, second]);

  const pages = await listIdsByPage(owner, `/users/${owner.id}/highlights?limit=1`);

  assert.deepEqual(pages, [[first, second, fourth], [third]]);
});

test("distinguishes the owner's pin from the viewer's pin in a reel", async () => {
  const { host, player, game } = await startTwoPlayerGame();
  const highlight = await createHighlight(host, game, { taggedUsers: [player] });
  await pinHighlights(host, [highlight.id]);

  const { body } = await player.get(`/users/${host.id}/highlights`);

  assert.deepEqual([body.items[0].isPinnedByOwner, body.items[0].isPinned], [true, false]);
});

test('shows in a reel only the highlights, pinned or not, of games that the viewer may see', async () => {
  const { host, player, game } = await startTwoPlayerGame();
  const visibleHighlight = await createHighlight(host, game);
  const [hiddenPinId] = await createReel(host, 2);
  await pinHighlights(host, [hiddenPinId]);
  const friendOfPlayer = await server.createUser();
  await createFriendship(player, friendOfPlayer);

  assert.deepEqual(await listReelIds(friendOfPlayer, host), [visibleHighlight.id]);
});

test('omits from a reel the highlights of an uploader whom the viewer blocked', async () => {
  const { host, player, game } = await startTwoPlayerGame();
  await createHighlight(host, game);

  await blockUser(player, host);

  assert.deepEqual(await listReelIds(player, host), []);
});

test('omits from a reel the highlights of an uploader whom its owner blocked', async () => {
  const { host, player, game } = await startTwoPlayerGame();
  await createHighlight(host, game, { taggedUsers: [player] });
  const friendOfPlayer = await server.createUser();
  await createFriendship(player, friendOfPlayer);

  await blockUser(player, host);

  assert.deepEqual(await listReelIds(friendOfPlayer, player), []);
});

test('answers 404 for the reel of an unknown user', async () => {
  const viewer = await server.createUser();

  const response = await viewer.get(`/users/${randomUUID()}/highlights`);

  assert.equal(response.status, 404);
});
