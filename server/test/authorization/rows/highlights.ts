import { startGame } from '../../support/games.ts';
import {
  buildNewHighlight,
  buildUploadForm,
  createHighlight,
  createPendingHighlight,
} from '../../support/highlights.ts';
import { subscribeToPro } from '../../support/purchases.ts';
import { expectAdminOnly, expectMembersOnly, expectPublic, expectSignedIn } from '../table.ts';

function startSquadGame({ admin, squad }) {
  return startGame(admin, { squadId: squad.id });
}

function createHighlightRow(route, expected) {
  return {
    route,
    expected,
    async prepareRequest(fixture) {
      const highlight = await createHighlight(fixture.admin, await startSquadGame(fixture));
      return { url: route.split(' ')[1].replace('{id}', highlight.id) };
    },
  };
}

function createFilmRoomRow(route) {
  return {
    route,
    expected: { signedOut: 401, nonMember: 403, member: 403, admin: 200 },
    async prepareRequest({ admin }) {
      await subscribeToPro(admin);
    },
  };
}

export const rows = [
  {
    route: 'POST /highlights',
    expected: expectAdminOnly(201),
    prepareRequest: async fixture => ({ body: buildNewHighlight(await startSquadGame(fixture)) }),
  },
  {
    route: 'POST /highlights/{id}/upload',
    expected: expectPublic(204),
    async prepareRequest(fixture) {
      const { uploadUrl } = await createPendingHighlight(fixture.admin, await startSquadGame(fixture));
      return { url: uploadUrl, body: buildUploadForm() };
    },
  },
  createHighlightRow('GET /highlights/{id}', expectMembersOnly(200)),
  createHighlightRow('DELETE /highlights/{id}', expectAdminOnly(204)),
  createHighlightRow('PUT /highlights/{id}/pin', expectAdminOnly(204)),
  createHighlightRow('DELETE /highlights/{id}/pin', expectMembersOnly(204)),
  createHighlightRow('DELETE /highlights/{id}/tag', expectMembersOnly(204)),
  {
    route: 'GET /games/{id}/highlights',
    expected: expectMembersOnly(200),
    prepareRequest: async fixture => ({ url: `/games/${(await startSquadGame(fixture)).id}/highlights` }),
  },
  {
    route: 'GET /users/{id}/highlights',
    expected: expectSignedIn(200),
    prepareRequest: ({ admin }) => ({ url: `/users/${admin.id}/highlights` }),
  },
  createFilmRoomRow('GET /film-room'),
  createFilmRoomRow('GET /film-room/filters'),
  createFilmRoomRow('GET /film-room/games'),
];
