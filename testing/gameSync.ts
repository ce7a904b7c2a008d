import { startGameSync } from '@data/games/gameSync';
import { buildFinalGame, buildGame, buildGameSetup, GAME_ID } from './builders/games';
import { connectFakeApi } from './fakeApi';
import { createTestSessionContext } from './sessionContext';

export const CREATE_GAME = 'POST /games';
export const GET_GAME = `GET /games/${GAME_ID}`;
export const UPDATE_GAME = `PUT /games/${GAME_ID}`;
export const DELETE_GAME = `DELETE /games/${GAME_ID}`;
export const ADD_EVENTS = `POST /games/${GAME_ID}/events`;
export const END_GAME = `POST /games/${GAME_ID}/final`;
export const TWO_POINTS = { team: 'A', points: 2 };

export function buildRoutes(overrides = {}) {
  return {
    [CREATE_GAME]: buildGame(),
    [GET_GAME]: buildGame(),
    [UPDATE_GAME]: buildGame(),
    [DELETE_GAME]: undefined,
    [ADD_EVENTS]: undefined,
    [END_GAME]: buildFinalGame(),
    ...overrides,
  };
}

/** Without `routes`, the phone is offline. */
export async function startSync({ routes = {}, ...contextOptions } = {}) {
  const context = createTestSessionContext(contextOptions);
  const api = connectFakeApi(context.device, routes);
  const games = await startGameSync(context);
  return { ...context, api, games, getRecord: () => games.records.getState()[GAME_ID] };
}

export async function startLiveGame({ eventCount = 0, ...options } = {}) {
  const phone = await startSync(options);
  phone.games.startGame(buildGameSetup());
  await Promise.all(Array.from({ length: eventCount }, () => phone.games.addEvent(GAME_ID, TWO_POINTS)));
  return phone;
}

export function listBatchSizes(api) {
  return api.listRequests(ADD_EVENTS).map(({ body }) => body.events.length);
}
