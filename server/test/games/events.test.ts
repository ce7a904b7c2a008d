import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildPlayerEvent,
  buildTeamEvent,
  deleteEvent,
  getGame,
  getScore,
  sendEvents,
  startGame,
} from '../support/games.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createLiveGame(options = {}) {
  const host = await server.createUser();
  const game = await startGame(host, options);
  return { host, game, player: game.players[0] };
}

function buildTeamEvents(count) {
  return Array.from({ length: count }, () => buildTeamEvent('A', 1));
}

async function createFullGame() {
  const { host, game } = await createLiveGame();
  const batches = Array.from({ length: 6 }, () => buildTeamEvents(500));
  await Promise.all(batches.map(events => sendEvents(host, game, events)));
  return { host, game, storedEvent: batches[0][0] };
}

test("derives an event's points and team from its player and stat", async () => {
  const { host, game, player } = await createLiveGame();
  const event = buildPlayerEvent(player, 'two_pointer', { atSec: 31, team: 'B', points: 50 });

  await sendEvents(host, game, [event]);

  assert.deepEqual((await getGame(host, game)).events, [{ ...event, team: 'A', points: 2 }]);
});

test('sums player and team events into the live score', async () => {
  const { host, game, player } = await createLiveGame();
  await sendEvents(host, game, [buildPlayerEvent(player, 'three_pointer'), buildPlayerEvent(player, 'rebound')]);

  await sendEvents(host, game, [buildTeamEvent('A', 1), buildTeamEvent('B', 2)]);

  assert.deepEqual(await getScore(host, game), [4, 2]);
});

const scoringCases = [
  ['basketball', 'block', [0, 0]],
  ['volleyball', 'block', [1, 0]],
  ['volleyball', 'unforced_error', [0, 1]],
  ['soccer', 'own_goal', [0, 1]],
  ['pickleball', 'ace', [1, 0]],
  ['football', 'touchdown', [6, 0]],
  ['ultimate', 'callahan', [1, 0]],
];

for (const [sport, statKey, expectedScore] of scoringCases) {
  test(`scores ${statKey} by a ${sport} player of team A as ${expectedScore.join('-')}`, async () => {
    const { host, game, player } = await createLiveGame({ sport });

    await sendEvents(host, game, [buildPlayerEvent(player, statKey)]);

    assert.deepEqual(await getScore(host, game), expectedScore);
  });
}

test('ignores an event whose id was already stored', async () => {
  const { host, game } = await createLiveGame();
  const event = buildTeamEvent('A', 2);
  await sendEvents(host, game, [event]);

  await sendEvents(host, game, [{ ...event, points: 3 }, buildTeamEvent('B', 1)]);

  assert.deepEqual(await getScore(host, game), [2, 1]);
});

test('stores an event once when a request repeats it', async () => {
  const { host, game } = await createLiveGame();
  const event = buildTeamEvent('A', 2);

  await sendEvents(host, game, [event, event]);

  assert.deepEqual(await getScore(host, game), [2, 0]);
});

test('orders events by sequenceNumber and then id, whatever their atSec', async () => {
  const { host, game } = await createLiveGame();
  const [lowId, middleId, highId] = [randomUUID(), randomUUID(), randomUUID()].sort();

  await sendEvents(host, game, [
    buildTeamEvent('A', 1, { id: middleId, sequenceNumber: 2, atSec: 5 }),
    buildTeamEvent('A', 1, { id: lowId, sequenceNumber: 2, atSec: 9 }),
    buildTeamEvent('A', 1, { id: highId, sequenceNumber: 1, atSec: 300 }),
  ]);

  assert.deepEqual(
    (await getGame(host, game)).events.map(event => event.id),
    [highId, lowId, middleId],
  );
});

test('removes a deleted event and its points', async () => {
  const { host, game } = await createLiveGame();
  const event = buildTeamEvent('A', 2);
  await sendEvents(host, game, [event]);

  await deleteEvent(host, game, event);

  const { scoreA, events } = await getGame(host, game);
  assert.deepEqual({ scoreA, events }, { scoreA: 0, events: [] });
});

test('ignores the retry of an event that was since deleted', async () => {
  const { host, game } = await createLiveGame();
  const event = buildTeamEvent('A', 2);
  await sendEvents(host, game, [event]);
  await deleteEvent(host, game, event);

  const response = await sendEvents(host, game, [event]);

  assert.equal(response.status, 204);
  assert.deepEqual(await getScore(host, game), [0, 0]);
});

test('ignores an event that arrives after its deletion', async () => {
  const { host, game } = await createLiveGame();
  const event = buildTeamEvent('A', 2);
  await deleteEvent(host, game, event);

  await sendEvents(host, game, [event]);

  assert.deepEqual(await getScore(host, game), [0, 0]);
});

test('stores an event whose id another user deleted from their own game', async () => {
  const { host, game } = await createLiveGame();
  const other = await createLiveGame();
  const event = buildTeamEvent('A', 2);
  await deleteEvent(other.host, other.game, event);

  await sendEvents(host, game, [event]);

  assert.deepEqual(await getScore(host, game), [2, 0]);
});

test('stores no event of a request that has an invalid one', async () => {
  const { host, game, player } = await createLiveGame();

  await sendEvents(host, game, [buildTeamEvent('A', 2), buildPlayerEvent(player, 'touchdown')]);

  assert.deepEqual((await getGame(host, game)).events, []);
});

const teamEventFields = { playerRef: null, statKey: 'team_points', team: 'A', points: 1 };
const invalidEvents = [
  ['a stat of another sport', { statKey: 'touchdown' }, 'statKey'],
  ['a player who is not in the game', { playerRef: randomUUID() }, 'playerRef'],
  ['a player stat without a player', { ...teamEventFields, statKey: 'rebound' }, 'playerRef'],
  ['team points with a player', { statKey: 'team_points' }, 'playerRef'],
  ['team points without a team', { ...teamEventFields, team: undefined }, 'team'],
  ['0 team points', { ...teamEventFields, points: 0 }, 'points'],
  ['1,000 team points', { ...teamEventFields, points: 1000 }, 'points'],
  ['a sequenceNumber beyond 32 bits', { sequenceNumber: 2 ** 31 }, 'sequenceNumber'],
];

for (const [description, fields, expectedField] of invalidEvents) {
  test(`rejects an event with ${description}`, async () => {
    const { host, game, player } = await createLiveGame();

    const response = await sendEvents(host, game, [buildTeamEvent('A', 1), buildPlayerEvent(player, 'foul', fields)]);

    assert.deepEqual([response.status, Object.keys(response.body.fieldErrors)], [400, [`events.1.${expectedField}`]]);
  });
}

test('rejects 501 events in a request', async () => {
  const { host, game } = await createLiveGame();

  const response = await sendEvents(host, game, buildTeamEvents(501));

  assert.match(response.body.fieldErrors.events, /500/);
});

test('stores 3,000 events in a game and rejects the next', async () => {
  const { host, game } = await createFullGame();

  const response = await sendEvents(host, game, buildTeamEvents(1));

  assert.equal(response.body.code, 'event_limit_reached');
  assert.deepEqual(await getScore(host, game), [3000, 0]);
});

test('accepts a retry at the event limit', async () => {
  const { host, game, storedEvent } = await createFullGame();

  const response = await sendEvents(host, game, [storedEvent]);

  assert.equal(response.status, 204);
});

test('does not count a deleted event toward the limit', async () => {
  const { host, game, storedEvent } = await createFullGame();
  await deleteEvent(host, game, storedEvent);

  await sendEvents(host, game, [buildTeamEvent('B', 1)]);

  assert.deepEqual(await getScore(host, game), [2999, 1]);
});
