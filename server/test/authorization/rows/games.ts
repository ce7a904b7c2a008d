import { randomUUID } from 'node:crypto';
import { buildNewGame, buildTeamEvent, startGame } from '../../support/games.ts';
import { START_TIME } from '../../support/testServer.ts';
import { expectAdminOnly, expectMembersOnly, expectSignedIn } from '../table.ts';

/** The request addresses a live game of the squad that `admin` hosts. */
function prepareGameRequest(subpath, buildBody?) {
  return async ({ admin, squad }) => {
    const game = await startGame(admin, { squadId: squad.id });
    return { url: `/games/${game.id}${subpath}`, body: buildBody?.(admin) };
  };
}

export const rows = [
  { route: 'GET /roster', expected: expectSignedIn(200) },
  {
    route: 'POST /games',
    expected: expectSignedIn(201),
    prepareRequest: ({ admin }) => ({ body: buildNewGame(admin) }),
  },
  {
    route: 'GET /games',
    expected: expectMembersOnly(200),
    prepareRequest: ({ squad }) => ({ url: `/games?squadId=${squad.id}` }),
  },
  { route: 'GET /games/{id}', expected: expectMembersOnly(200), prepareRequest: prepareGameRequest('') },
  {
    route: 'PUT /games/{id}',
    expected: expectAdminOnly(200),
    prepareRequest: prepareGameRequest('', host =>
      buildNewGame(host, { revision: 1, timer: { accumulatedSec: 0, runningSince: null } }),
    ),
  },
  { route: 'DELETE /games/{id}', expected: expectAdminOnly(204), prepareRequest: prepareGameRequest('') },
  {
    route: 'POST /games/{id}/events',
    expected: expectAdminOnly(204),
    prepareRequest: prepareGameRequest('/events', () => ({ events: [buildTeamEvent('A', 1)] })),
  },
  {
    route: 'DELETE /games/{id}/events/{eventId}',
    expected: expectAdminOnly(204),
    prepareRequest: prepareGameRequest(`/events/${randomUUID()}`),
  },
  {
    route: 'POST /games/{id}/final',
    expected: expectAdminOnly(200),
    prepareRequest: prepareGameRequest('/final', () => ({ endedAt: START_TIME, elapsedSec: 600 })),
  },
  {
    route: 'DELETE /games/{id}/players/me',
    expected: { signedOut: 401, nonMember: 404, member: 204, admin: 403 },
    async prepareRequest({ admin, member }) {
      const game = await startGame(admin, { teamB: [member] });
      return { url: `/games/${game.id}/players/me` };
    },
  },
];
