import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildTeamEvent,
  finalizeGame,
  playGame,
  sendEvents,
  startGame,
  updateGame,
  withdrawFromGame,
} from '../support/games.ts';
import { acceptGuestLink, createGuestFixture, createGuestLink } from '../support/guestLinks.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getOwnRecords(user) {
  const { body } = await user.get('/roster');
  return body.items[0].records;
}

test('does not count a live game', async () => {
  const host = await server.createUser();

  await startGame(host);

  assert.deepEqual(await getOwnRecords(host), []);
});

test('does not count a game for a host who only kept score', async () => {
  const host = await server.createUser();

  await playGame(host, { teamA: ['Ana'], scoreA: 1 });

  assert.deepEqual(await getOwnRecords(host), []);
});

test('follows an edit that changes the winner', async () => {
  const host = await server.createUser();
  const game = await playGame(host, { scoreA: 1 });

  await sendEvents(host, game, [buildTeamEvent('B', 2)]);

  assert.deepEqual(await getOwnRecords(host), [{ sport: 'basketball', winCount: 0, lossCount: 1 }]);
});

test('drops a deleted game', async () => {
  const host = await server.createUser();
  const game = await playGame(host, { scoreA: 1 });

  await host.delete(`/games/${game.id}`);

  assert.deepEqual(await getOwnRecords(host), []);
});

test('drops the game of a player whom the host removed', async () => {
  const [host, player] = await Promise.all([server.createUser(), server.createUser()]);
  const game = await playGame(host, { teamB: ['Ana', player], scoreA: 1 });

  await updateGame(host, game, { players: game.players.slice(0, 2) });

  assert.deepEqual(await getOwnRecords(player), []);
});

test('drops the game of a player who withdrew', async () => {
  const [host, player] = await Promise.all([server.createUser(), server.createUser()]);
  const game = await playGame(host, { teamB: [player], scoreA: 1 });

  await withdrawFromGame(player, game);

  assert.deepEqual(await getOwnRecords(player), []);
});

test('adds the games of a linked guest', async () => {
  const { host, friend, guest } = await createGuestFixture(server);
  const link = await createGuestLink(host, guest, friend);

  await acceptGuestLink(friend, link);

  assert.deepEqual(await getOwnRecords(friend), [{ sport: 'basketball', winCount: 1, lossCount: 0 }]);
});

test('counts each of fifty games that share players, have no squad and end at once', async () => {
  const users = await Promise.all(Array.from({ length: 5 }, () => server.createUser()));
  const hosts = Array.from({ length: 50 }, (_, index) => users[index % 5]);
  const games = await Promise.all(hosts.map(host => startGame(host, { teamB: users.filter(user => user !== host) })));
  await Promise.all(games.map((game, index) => sendEvents(hosts[index], game, [buildTeamEvent('A', 1)])));

  await Promise.all(games.map((game, index) => finalizeGame(hosts[index], game)));

  assert.deepEqual(
    await Promise.all(users.map(getOwnRecords)),
    Array(5).fill([{ sport: 'basketball', winCount: 10, lossCount: 40 }]),
  );
});
