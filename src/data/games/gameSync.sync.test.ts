import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { updateGame } from '@domain/games/lifecycle';
import { toGameListItem } from '@domain/games/listItems';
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

test("an edit that waited offline is applied on top of an edit from the host's other phone", async () => {
  const phone = await startGame();
  const gameId = phone.localGame.id;
  await phone.games.endGame(gameId);
  await phone.games.synchronize();
  const game = await fetchGame(host.api, gameId);
  const [localGuest, remoteGuest] = [createGuest('A'), createGuest('B')];
  await phone.games.updatePlayers(gameId, players => [...players, localGuest]);
  phone.games.stop();

  await sendOperation(host.api, {
    type: 'updateGame',
    game: updateGame(game, { players: [...game.players, remoteGuest] }),
  });
  await phone.restartApp();
  await phone.finishSync();

  expect((await fetchGame(host.api, gameId)).players).toEqual([...game.players, localGuest, remoteGuest]);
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
