import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUserPair } from '../support/friends.ts';
import { startGame } from '../support/games.ts';
import { createHighlight, createPendingHighlight } from '../support/highlights.ts';
import { listNotifications } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function startGameWithPlayer() {
  const [host, player] = await createUserPair(server);
  return { host, player, game: await startGame(host, { teamB: [player] }) };
}

async function listTagNotifications(user) {
  const notifications = await listNotifications(user);
  return notifications
    .filter(({ kind }) => kind === 'tagged')
    .map(({ actor, game }) => ({ actorId: actor.id, gameId: game.id }));
}

test('notifies a tagged player of the uploader and the game', async () => {
  const { host, player, game } = await startGameWithPlayer();

  await createHighlight(host, game, { taggedUsers: [player] });

  assert.deepEqual(await listTagNotifications(player), [{ actorId: host.id, gameId: game.id }]);
});

test('does not notify a tagged player before the clip is uploaded', async () => {
  const { host, player, game } = await startGameWithPlayer();

  await createPendingHighlight(host, game, { taggedUsers: [player] });

  assert.deepEqual(await listTagNotifications(player), []);
});

test('does not notify a player who is not tagged', async () => {
  const { host, player, game } = await startGameWithPlayer();

  await createHighlight(host, game, { taggedUsers: [host] });

  assert.deepEqual(await listTagNotifications(player), []);
});

test('does not notify an uploader who tags themselves', async () => {
  const { host, player, game } = await startGameWithPlayer();

  await createHighlight(host, game, { taggedUsers: [host, player] });

  assert.deepEqual(await listTagNotifications(host), []);
});

test('notifies a player once for the highlights of one game', async () => {
  const { host, player, game } = await startGameWithPlayer();
  await createHighlight(host, game, { taggedUsers: [player] });

  await createHighlight(host, game, { taggedUsers: [player] });

  assert.equal((await listTagNotifications(player)).length, 1);
});

test('notifies a player again for a highlight of the next game', async () => {
  const { host, player, game } = await startGameWithPlayer();
  await createHighlight(host, game, { taggedUsers: [player] });

  await createHighlight(host, await startGame(host, { teamB: [player] }), { taggedUsers: [player] });

  assert.equal((await listTagNotifications(player)).length, 2);
});
