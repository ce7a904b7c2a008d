import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { pauseTimer, resumeTimer } from '@domain/games/timer';
import {
  buildEvent,
  buildFinalGame,
  buildGame,
  buildGameListItem,
  buildGuestPlayer,
  buildPlayer,
  GAME_ID,
} from '@testing/builders/games';
import { buildPage } from '@testing/builders/pages';
import { createErrorResponse } from '@testing/fakeApi';
import {
  ADD_EVENTS,
  buildRoutes,
  CREATE_GAME,
  DELETE_GAME,
  END_GAME,
  GET_GAME,
  listBatchSizes,
  startLiveGame,
  startSync,
  TWO_POINTS,
  UPDATE_GAME,
} from '@testing/gameSync';
import { queryKeys } from '../query/queryKeys';
import { createSyncedRecord } from './gameRecord';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

describe('a live game', () => {
  test('changes its score before any storage write', async () => {
    const { games, storage, getRecord } = await startLiveGame();

    void games.addEvent(GAME_ID, TWO_POINTS);

    expect(getRecord().game.scoreA).toBe(2);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('does not count the day before an event that follows an abandoned timer', async () => {
    const { games, getRecord } = await startLiveGame({ eventCount: 1 });
    jest.setSystemTime(addDays(new Date(), 1));
    await games.addEvent(GAME_ID, TWO_POINTS);
    jest.setSystemTime(addMinutes(new Date(), 1));

    await games.endGame(GAME_ID);

    expect(getRecord().game.elapsedSec).toBe(60);
  });

  test('sends consecutive events in one request without being asked', async () => {
    const { api } = await startLiveGame({ routes: buildRoutes(), eventCount: 3 });

    await jest.advanceTimersByTimeAsync(100);

    expect(listBatchSizes(api)).toEqual([3]);
  });

  test('sends nothing that is not yet in storage', async () => {
    const { api, device } = await startLiveGame({ routes: buildRoutes() });
    device.storage.setItem = () => new Promise(() => {});

    await jest.advanceTimersByTimeAsync(100);

    expect(api.listRequests(CREATE_GAME)).toEqual([]);
  });

  test('sends at most 500 events in a request', async () => {
    const { api, games } = await startLiveGame({ routes: buildRoutes(), eventCount: 501 });

    await games.synchronize();

    expect(listBatchSizes(api)).toEqual([500, 1]);
  });

  test('sends an event that is added while a request is in flight', async () => {
    const { api, games } = await startLiveGame({ routes: buildRoutes(), eventCount: 2 });
    api.routes[ADD_EVENTS] = jest.fn().mockImplementationOnce(() => games.addEvent(GAME_ID, TWO_POINTS));

    await games.synchronize();

    expect(listBatchSizes(api)).toEqual([2, 1]);
  });

  test('sends many timer changes as one update', async () => {
    const { api, games } = await startLiveGame({ routes: buildRoutes() });
    await games.updateTimer(GAME_ID, pauseTimer);
    await games.addEvent(GAME_ID, TWO_POINTS);
    await games.updateTimer(GAME_ID, resumeTimer);

    await games.synchronize();

    expect(api.listRequests(UPDATE_GAME)).toMatchObject([{ body: { revision: 2 } }]);
  });

  test("sends a player's team change before their removal", async () => {
    const { api, games } = await startLiveGame({ routes: buildRoutes() });
    const guests = [buildGuestPlayer('Ben', 'B'), buildGuestPlayer('Cy', 'A')];
    await games.updatePlayers(GAME_ID, () => [buildPlayer({ team: 'B' }), ...guests]);
    await games.updatePlayers(GAME_ID, () => guests);

    await games.synchronize();

    expect(api.listRequests(UPDATE_GAME).map(({ body }) => body.players.length)).toEqual([3, 2]);
  });

  test('that was synced at 7–5 can be undone offline after a restart', async () => {
    const { games, device } = await startLiveGame({ routes: buildRoutes() });
    await games.addEvent(GAME_ID, { team: 'A', points: 7 });
    await games.addEvent(GAME_ID, { team: 'B', points: 5 });
    await games.synchronize();
    const restartedPhone = await startSync({ device });

    await restartedPhone.games.undoLastEvent(GAME_ID);

    expect(Object.values(restartedPhone.games.records.getState())).toMatchObject([{ game: { scoreA: 7, scoreB: 0 } }]);
  });

  test('does not update the lists with a tap', async () => {
    const { games } = await startLiveGame({ eventCount: 1 });

    expect(games.listedRecords.getState()[GAME_ID].game.scoreA).toBe(0);
  });

  test('updates the lists once the taps pause', async () => {
    const { games } = await startLiveGame({ eventCount: 1 });

    await jest.advanceTimersByTimeAsync(500);

    expect(games.listedRecords.getState()[GAME_ID].game.scoreA).toBe(2);
  });

  test('is not on the server while the phone is offline', async () => {
    const { games } = await startLiveGame();

    await games.synchronize();

    expect(games.isGameOnServer(GAME_ID)).toBe(false);
  });

  test('notifies once when it has been created on the server', async () => {
    const { games } = await startLiveGame({ routes: buildRoutes(), eventCount: 1 });
    const listener = jest.fn(() => games.isGameOnServer(GAME_ID));
    games.subscribeToGameCreation(listener);

    await games.synchronize();

    expect(listener.mock.results).toMatchObject([{ value: true }]);
  });

  test('leaves the phone when another phone has ended it', async () => {
    const { games, getRecord } = await startLiveGame({ routes: buildRoutes({ [GET_GAME]: buildFinalGame() }) });

    await games.synchronize();

    expect(getRecord()).toBeUndefined();
  });

  test('sends only its deletion once it is discarded', async () => {
    const { api, games, storage } = await startLiveGame({ routes: buildRoutes(), eventCount: 1 });
    await games.deleteGame(GAME_ID);

    await games.synchronize();

    expect([CREATE_GAME, ADD_EVENTS, DELETE_GAME].map(route => api.listRequests(route).length)).toEqual([0, 0, 1]);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('a record from an earlier version of the app', () => {
  async function startWithStoredRevisions(game, unsentRevisions) {
    const { device, storage } = await startSync();
    const record = { ...createSyncedRecord(game), serverRevision: undefined, unsentRevisions };
    await storage.setItem(`game:${GAME_ID}`, JSON.stringify({ version: 1, record }));
    return startSync({ device, routes: buildRoutes() });
  }

  test('sends its revision', async () => {
    const game = buildGame({ revision: 1, targetScore: 11 });
    const { api, games } = await startWithStoredRevisions(game, [{ revision: 1, players: game.players }]);

    await games.synchronize();

    expect(api.listRequests(UPDATE_GAME)).toMatchObject([{ body: { revision: 1, targetScore: 11 } }]);
  });

  test('keeps the player of its last revision when the server already has the one before', async () => {
    const players = [buildPlayer(), ...['Ben', 'Cal', 'Dee'].map(name => buildGuestPlayer(name))];
    const revisions = [1, 2, 3].map(revision => ({ revision, players: players.slice(0, revision + 1) }));
    const { api, games, getRecord } = await startWithStoredRevisions(buildGame(revisions[2]), revisions);
    const serverGame = buildGame(revisions[1]);
    const conflict = createErrorResponse(409, 'conflict');
    api.routes[GET_GAME] = serverGame;
    api.routes[UPDATE_GAME] = ({ body }) => (body.baseRevision < serverGame.revision ? conflict : serverGame);

    await games.synchronize();

    expect(getRecord().game.players).toEqual(players);
  });
});

describe('a game with 3,000 unsent events', () => {
  test('takes less than 1 MB of storage', async () => {
    const { games, storage } = await startLiveGame({ eventCount: 3000 });

    await games.synchronize();

    expect((await storage.getItem(`game:${GAME_ID}`)).length).toBeLessThan(1_000_000);
  });

  test('refuses another event', async () => {
    const { games } = await startLiveGame({ eventCount: 3000 });

    await expect(games.addEvent(GAME_ID, TWO_POINTS)).rejects.toMatchObject({ code: 'event_limit_reached' });
  });
});

describe('an ended game', () => {
  async function endGame(routes) {
    const phone = await startLiveGame({ routes: buildRoutes(routes) });
    await phone.games.endGame(GAME_ID);
    return phone;
  }

  test('moves from its record to the query cache', async () => {
    const { games, queryClient, storage } = await endGame({ [GET_GAME]: buildFinalGame() });

    await games.synchronize();

    expect(queryClient.getQueryData(queryKeys.games.detail(GAME_ID))).toEqual(buildFinalGame());
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('keeps its record until the result has been fetched', async () => {
    const { games, getRecord } = await endGame({ [GET_GAME]: createErrorResponse(503, 'service_unavailable') });

    await games.synchronize();

    expect(getRecord().serverStatus).toBe('final');
  });

  test('leaves the cached list of live games', async () => {
    const { games, queryClient } = await endGame({ [GET_GAME]: buildFinalGame() });
    const queryKey = queryKeys.games.list({ status: 'live' });
    const page = buildPage(buildGameListItem({ status: 'live' }));
    queryClient.setQueryData(queryKey, { pages: [page], pageParams: [null] });

    await games.synchronize();

    expect(queryClient.getQueryData(queryKey).pages[0].items).toEqual([]);
  });

  test('invalidates careers', async () => {
    const { games, queryClient, userId } = await endGame({ [GET_GAME]: buildFinalGame() });
    queryClient.setQueryData(queryKeys.stats.career(userId), {});

    await games.synchronize();

    expect(queryClient.getQueryState(queryKeys.stats.career(userId)).isInvalidated).toBe(true);
  });
});

describe('a game without a record', () => {
  test("is edited on top of the server's revision", async () => {
    const routes = buildRoutes({ [GET_GAME]: buildFinalGame({ revision: 4, events: [buildEvent()] }) });
    const { api, games } = await startSync({ routes });

    await games.updateGame(GAME_ID, { squadId: 'squad' });
    await games.synchronize();

    expect(api.listRequests(UPDATE_GAME)).toMatchObject([{ body: { revision: 5, squadId: 'squad' } }]);
  });

  test('cannot be edited offline', async () => {
    const { games } = await startSync();

    await expect(games.addEvent(GAME_ID, TWO_POINTS)).rejects.toMatchObject({ code: 'network' });
  });

  test('cannot be scored while it is live on another phone', async () => {
    const { games } = await startSync({ routes: buildRoutes() });

    await expect(games.addEvent(GAME_ID, TWO_POINTS)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('can be ended while it is live on another phone', async () => {
    const getGame = jest.fn().mockReturnValueOnce(buildGame()).mockReturnValue(buildFinalGame());
    const { api, games } = await startSync({ routes: buildRoutes({ [GET_GAME]: getGame }) });

    await games.endGame(GAME_ID);
    await games.synchronize();

    expect(api.listRequests(END_GAME)).toHaveLength(1);
  });
});
