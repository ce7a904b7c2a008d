import { buildGame, buildGameSetup, GAME_ID } from '@testing/builders/games';
import { createErrorResponse } from '@testing/fakeApi';
import {
  ADD_EVENTS,
  buildRoutes,
  CREATE_GAME,
  DELETE_GAME,
  listBatchSizes,
  startLiveGame,
  startSync,
  UPDATE_GAME,
} from '@testing/gameSync';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

describe('a failed request', () => {
  test('is retried after a server error, which is reported once', async () => {
    const serverError = createErrorResponse(500, 'internal_error');
    const addEvents = jest.fn().mockReturnValueOnce(serverError).mockReturnValueOnce(serverError);
    const { games, reportError } = await startLiveGame({
      routes: buildRoutes({ [ADD_EVENTS]: addEvents }),
      eventCount: 1,
    });

    await jest.advanceTimersByTimeAsync(10_000);

    expect(games.countUnsentItems()).toBe(0);
    expect(reportError).toHaveBeenCalledTimes(1);
  });

  test('does not block another game', async () => {
    const createGame = ({ body }) => (body.id === GAME_ID ? new Promise(() => {}) : buildGame());
    const { games } = await startLiveGame({ routes: { [CREATE_GAME]: createGame } });
    games.startGame(buildGameSetup({ id: 'second-game' }));

    await jest.advanceTimersByTimeAsync(100);

    expect(games.isGameOnServer('second-game')).toBe(true);
  });
});

test('a conflict that no newer revision explains rejects the game', async () => {
  const routes = buildRoutes({ [UPDATE_GAME]: createErrorResponse(409, 'conflict') });
  const { games, getRecord } = await startLiveGame({ routes });
  await games.updateGame(GAME_ID, { targetScore: 11 });

  await games.synchronize();

  expect(getRecord().rejectionCode).toBe('conflict');
});

describe('after a 401', () => {
  async function signOutWithUnsentEvents() {
    const routes = buildRoutes({ [ADD_EVENTS]: createErrorResponse(401, 'unauthenticated') });
    const { games, device } = await startLiveGame({ routes, eventCount: 3 });
    await games.synchronize();
    games.stop();
    return device;
  }

  test('another user sees and sends none of the game', async () => {
    const device = await signOutWithUnsentEvents();
    const { api, games } = await startSync({ device, routes: buildRoutes(), userId: 'other-user' });

    await games.synchronize();

    expect(games.records.getState()).toEqual({});
    expect(listBatchSizes(api)).toEqual([]);
  });

  test("the events are sent with the host's next token", async () => {
    const device = await signOutWithUnsentEvents();
    const { api, games } = await startSync({ device, routes: buildRoutes(), token: 'new-token' });

    await games.synchronize();

    expect(api.listRequests(ADD_EVENTS)).toMatchObject([{ token: 'new-token', body: { events: [{}, {}, {}] } }]);
  });
});

describe('a rejected game', () => {
  async function startRejectedGame() {
    const addEvents = jest.fn().mockReturnValueOnce(createErrorResponse(409, 'edit_window_expired'));
    const phone = await startLiveGame({ routes: buildRoutes({ [ADD_EVENTS]: addEvents }), eventCount: 1 });
    await phone.games.synchronize();
    return phone;
  }

  test('stays on the phone with the reason, and is not sent again', async () => {
    const { api, games, getRecord } = await startRejectedGame();

    await games.synchronize();

    expect(getRecord()).toMatchObject({ rejectionCode: 'edit_window_expired', game: { scoreA: 2 } });
    expect(listBatchSizes(api)).toEqual([1]);
  });

  test('is sent when the user retries', async () => {
    const { games } = await startRejectedGame();

    await games.retryRejectedGame(GAME_ID);

    expect(games.countUnsentItems()).toBe(0);
  });

  test('leaves the phone, and not the server, when the user discards it', async () => {
    const { api, games, storage } = await startRejectedGame();

    await games.discardRejectedGame(GAME_ID);

    expect(await storage.getAllKeys()).toEqual([]);
    expect(api.listRequests(DELETE_GAME)).toEqual([]);
  });
});
