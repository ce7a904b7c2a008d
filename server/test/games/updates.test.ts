import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCareer } from '../support/careers.ts';
import {
  buildPlayer,
  deleteEvent,
  findPlayer,
  getGame,
  getScore,
  playGame,
  sendEvents,
  startGame,
  updateGame,
} from '../support/games.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function changePlayer(game, participant, changes) {
  const { id } = findPlayer(game, participant);
  return game.players.map(player => (player.id === id ? { ...player, ...changes } : player));
}

function summarizeEvents(game) {
  return game.events.map(({ statKey, team, points }) => [statKey, team, points]);
}

async function playSoccerGameWithMike() {
  const host = await server.createUser();
  const stats = [
    ['Mike', 'goal', 2],
    ['Mike', 'own_goal'],
    ['Mike', 'save'],
    [host, 'goal'],
  ];
  return { host, game: await playGame(host, { sport: 'soccer', teamA: [host, 'Mike'], stats }) };
}

test('stores the rules and the timer of a newer revision', async () => {
  const host = await server.createUser();
  const game = await startGame(host);
  const changes = { revision: 4, targetScore: 11, winByTwo: true, timer: { accumulatedSec: 60, runningSince: null } };

  const response = await updateGame(host, game, changes);

  assert.deepEqual(response.body, { ...game, ...changes });
});

for (const revision of [1, 2]) {
  test(`ignores revision ${revision} after revision 2`, async () => {
    const host = await server.createUser();
    const game = await startGame(host);
    await updateGame(host, game, { revision: 2, targetScore: 15 });

    const { status, body } = await updateGame(host, game, { revision, targetScore: 11 });

    assert.deepEqual([status, body.revision, body.targetScore], [200, 2, 15]);
  });
}

test('applies an update whose baseRevision is the stored revision', async () => {
  const host = await server.createUser();
  const game = await startGame(host);

  const { body } = await updateGame(host, game, { baseRevision: 0, targetScore: 11 });

  assert.equal(body.targetScore, 11);
});

for (const revision of [1, 2]) {
  test(`rejects revision ${revision} when its baseRevision was replaced`, async () => {
    const host = await server.createUser();
    const game = await startGame(host);
    await updateGame(host, game, { baseRevision: 0, targetScore: 15 });

    const { status, body } = await updateGame(host, game, { baseRevision: 0, revision, targetScore: 11 });

    assert.deepEqual([status, body.code, (await getGame(host, game)).targetScore], [409, 'conflict', 15]);
  });
}

test('keeps the timer of a final game stopped', async () => {
  const host = await server.createUser();
  const game = await playGame(host);

  const { body } = await updateGame(host, game, { timer: { accumulatedSec: 5, runningSince: START_TIME } });

  assert.deepEqual(body.timer, { accumulatedSec: 600, runningSince: null });
});

test('rejects a change of sport', async () => {
  const host = await server.createUser();
  const game = await startGame(host);

  const response = await updateGame(host, game, { sport: 'soccer' });

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['sport']);
});

test('gives a player who is added to a final game its result', async () => {
  const [host, ana] = await Promise.all([server.createUser(), server.createUser()]);
  const game = await playGame(host, { scoreA: 1 });

  await updateGame(host, game, { players: [...game.players, buildPlayer(ana, 'A')] });

  assert.equal((await getCareer(ana)).splits[0].winCount, 1);
});

test('renames a guest', async () => {
  const host = await server.createUser();
  const game = await startGame(host, { teamB: ['Mkie'] });

  const { body } = await updateGame(host, game, { players: changePlayer(game, 'Mkie', { guestName: 'Mike' }) });

  assert.equal(body.players[1].guestName, 'Mike');
});

test('accepts a user who is removed and drafted again in one update', async () => {
  const host = await server.createUser();
  const game = await startGame(host);

  const { body } = await updateGame(host, game, { players: [game.players[1], buildPlayer(host, 'A')] });

  assert.equal(body.players[1].user.id, host.id);
});

test('moves the events of a player who changes team', async () => {
  const { host, game } = await playSoccerGameWithMike();

  const { body } = await updateGame(host, game, { players: changePlayer(game, 'Mike', { team: 'B' }) });

  assert.deepEqual([body.scoreA, body.scoreB], [2, 2]);
  assert.deepEqual(summarizeEvents(body), [
    ['goal', 'B', 1],
    ['goal', 'B', 1],
    ['own_goal', 'A', 1],
    ['save', 'B', 0],
    ['goal', 'A', 1],
  ]);
});

test("turns a removed player's scoring events into team events and deletes the others", async () => {
  const { host, game } = await playSoccerGameWithMike();

  const { body } = await updateGame(host, game, { players: game.players.toSpliced(1, 1) });

  assert.deepEqual([body.scoreA, body.scoreB], [3, 1]);
  assert.deepEqual(summarizeEvents(body), [
    ['team_points', 'A', 1],
    ['team_points', 'A', 1],
    ['team_points', 'B', 1],
    ['goal', 'A', 1],
  ]);
});

test("ignores a delayed retry of a removed player's events", async () => {
  const { host, game } = await playSoccerGameWithMike();
  const { body: updatedGame } = await updateGame(host, game, { players: game.players.toSpliced(1, 1) });

  const response = await sendEvents(host, game, game.events);

  assert.equal(response.status, 204);
  assert.deepEqual(await getGame(host, game), updatedGame);
});

test("does not restore a removed player's deleted event", async () => {
  const { host, game } = await playSoccerGameWithMike();
  await deleteEvent(host, game, game.events[0]);

  await updateGame(host, game, { players: game.players.toSpliced(1, 1) });

  assert.deepEqual(await getScore(host, game), [2, 1]);
});
