import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { reassignEvent } from '@domain/games/events';
import { updateGame } from '@domain/games/lifecycle';
import { toGameListItem } from '@domain/games/listItems';
import { removePlayer, switchTeam } from '@domain/games/players';
import { SPORTS } from '@domain/generated/catalog';
import { buildGameSetup, buildPlayer } from '@testing/builders/games';
import { FAULTS } from '@testing/sync/faultyNetwork';
import { ACTION_NAMES, createGuest, performAction } from '@testing/sync/gameActions';
import { startHostPhone } from '@testing/sync/hostPhone';
import { startTestServer } from '@testing/sync/testServer';
import { readBody } from '../api/client';
import { fetchGame, sendOperation } from './requests';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 40);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 10_000;
const HOUR_MS = 3_600_000;

let server;
let host;
let opponent;

beforeAll(async () => {
  server = await startTestServer();
  host = await server.createUser('host');
  opponent = await server.createUser('opponent');
});

afterEach(() => jest.useRealTimers());
afterAll(() => server.stop());

function startGame(sport = 'basketball') {
  const players = [
    buildPlayer({ id: randomUUID(), team: 'A', user: host.summary }),
    buildPlayer({ id: randomUUID(), team: 'B', user: opponent.summary }),
    createGuest('A'),
    createGuest('B'),
  ];
  return startHostPhone(server, host, buildGameSetup({ id: randomUUID(), sport, players }));
}

function selectSharedFields({ status, scoreA, scoreB, winner, targetScore, elapsedSec, players, events }) {
  return { status, scoreA, scoreB, winner, targetScore, elapsedSec, players, events };
}

/** The server calculates the `subject` of a list item from its own box score. */
async function fetchNewestListItem(userId) {
  const { items } = await readBody(host.api.GET('/games', { params: { query: { userId, limit: 1 } } }));
  return items[0];
}

test('an event that is added and undone offline leaves the server at 0–0', async () => {
  const phone = await startGame();
  const gameId = phone.localGame.id;
  await phone.games.addEvent(gameId, { team: 'A', points: 2 });
  phone.network.faults.push('droppedRequest');
  await phone.games.synchronize();

  await phone.games.undoLastEvent(gameId);
  await phone.finishSync();

  expect(await fetchGame(host.api, gameId)).toMatchObject({ scoreA: 0, scoreB: 0, events: [] });
});

test.each(['lostReply', 'delayedRequest'])('an event that is undone after a %s is gone on both sides', async fault => {
  const phone = await startGame();
  const gameId = phone.localGame.id;
  await phone.games.addEvent(gameId, { team: 'A', points: 2 });
  phone.network.faults.push(null, fault);
  await phone.games.synchronize();

  await phone.games.undoLastEvent(gameId);
  await phone.finishSync();

  expect(phone.localGame.events).toEqual([]);
  expect((await fetchGame(host.api, gameId)).events).toEqual([]);
});

test("a game syncs without a negative duration after the phone's clock jumps back an hour", async () => {
  const phone = await startGame();
  const { id: gameId, startedAt } = phone.localGame;

  jest.useFakeTimers({ now: Date.now() - HOUR_MS });
  await phone.games.addEvent(gameId, { team: 'A', points: 2 });
  await phone.games.endGame(gameId);
  jest.useRealTimers();
  await phone.finishSync();

  expect(await fetchGame(host.api, gameId)).toMatchObject({
    endedAt: startedAt,
    elapsedSec: 0,
    events: [{ atSec: 0 }],
  });
});

/** Syncs a final game in which the guest at index 2 has a two-pointer and a rebound, and then edits it on two phones. */
async function editOnTwoPhones({ changeLocalPlayers, changeRemotePlayers }) {
  const phone = await startGame();
  const { id: gameId, players } = phone.localGame;
  await phone.games.addEvent(gameId, { playerRef: players[2].id, statKey: 'two_pointer' });
  await phone.games.addEvent(gameId, { playerRef: players[2].id, statKey: 'rebound' });
  await phone.games.endGame(gameId);
  await phone.games.synchronize();
  const game = await fetchGame(host.api, gameId);
  await phone.games.updatePlayers(gameId, changeLocalPlayers);
  phone.games.stop();

  const remoteGame = updateGame(game, { players: changeRemotePlayers(game.players) });
  await sendOperation(host.api, { type: 'updateGame', game: remoteGame });
  await phone.restartApp();
  await phone.games.synchronize();
  return { phone, game };
}

test("an edit that waited offline is applied on top of an edit from the host's other phone", async () => {
  const [localGuest, remoteGuest] = [createGuest('A'), createGuest('B')];
  const { phone, game } = await editOnTwoPhones({
    changeLocalPlayers: players => [...players, localGuest],
    changeRemotePlayers: players => [...players, remoteGuest],
  });

  await phone.finishSync();

  expect((await fetchGame(host.api, game.id)).players).toEqual([...game.players, localGuest, remoteGuest]);
});

describe("the move of a player whom the host's other phone removed", () => {
  const EDITS = {
    changeLocalPlayers: players => switchTeam(players, players[2]),
    changeRemotePlayers: players => removePlayer(players, players[2]),
  };

  test('does not reach the server without a choice of the user', async () => {
    const { phone, game } = await editOnTwoPhones(EDITS);

    await phone.finishSync();

    expect((await fetchGame(host.api, game.id)).players).toHaveLength(3);
  });

  test("restores the player's stats when the user keeps it", async () => {
    const { phone, game } = await editOnTwoPhones(EDITS);
    const playerRef = game.players[2].id;

    await phone.games.retryRejectedGame(game.id);
    await phone.finishSync();

    expect((await fetchGame(host.api, game.id)).events).toMatchObject([
      { playerRef, statKey: 'two_pointer', team: 'B' },
      { playerRef, statKey: 'rebound', team: 'B' },
    ]);
  });
});

test('an event that two phones reassign counts once', async () => {
  const phone = await startGame();
  await phone.games.addEvent(phone.localGame.id, { team: 'A', points: 2 });
  await phone.games.endGame(phone.localGame.id);
  await phone.games.synchronize();
  const game = await fetchGame(host.api, phone.localGame.id);
  const eventId = game.events[0].id;
  const remoteGame = reassignEvent(game, eventId, { playerRef: game.players[2].id, statKey: 'two_pointer' });

  await phone.games.reassignEvent(game.id, eventId, { playerRef: game.players[0].id, statKey: 'two_pointer' });
  await sendOperation(host.api, { type: 'addEvents', game: remoteGame, eventIds: [remoteGame.events[0].id] });
  await phone.finishSync();

  expect((await fetchGame(host.api, game.id)).scoreA).toBe(2);
});

const actionArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constant('addStat'), weight: 1 },
    { arbitrary: fc.constantFrom(...ACTION_NAMES), weight: 2 },
  ),
  choice: fc.nat(1000),
});

const scenarioArbitrary = fc.record({
  sport: fc.constantFrom(...SPORTS),
  actions: fc.array(actionArbitrary, { maxLength: 80, size: 'max' }),
  faults: fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), { maxLength: 30, size: 'max' }),
});

async function checkScenario({ sport, actions, faults }) {
  const phone = await startGame(sport);
  phone.network.faults.push(...faults);

  for (const action of actions) {
    await performAction(phone, action);
  }
  await performAction(phone, { name: 'endGame', choice: 0 });
  await phone.finishSync();

  const { localGame, replacements } = phone;
  const serverGame = await fetchGame(host.api, localGame.id);
  expect(phone.games.records.getState()).toEqual({});
  for (const games of [...replacements, { localGame, serverGame }]) {
    expect(selectSharedFields(games.serverGame)).toEqual(selectSharedFields(games.localGame));
  }
  for (const userId of localGame.players.flatMap(player => player.user?.id ?? [])) {
    expect(await fetchNewestListItem(userId)).toEqual(toGameListItem(localGame, userId));
  }
}

test(
  'the phone and the server end every game with the same events, score, winner and box score',
  () => fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), { numRuns: RUN_COUNT, seed: SEED }),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
