import { buildNewSeason, buildSeasonFields, startSeason } from '../../support/seasons.ts';
import { expectAdminOnly, expectMembersOnly } from '../table.ts';

function prepareSeasonRequest(buildRequest) {
  return async ({ admin, squad }) => buildRequest(await startSeason(admin, squad));
}

export const rows = [
  {
    route: 'POST /seasons',
    expected: expectAdminOnly(201),
    prepareRequest: ({ squad }) => ({ body: buildNewSeason(squad) }),
  },
  {
    route: 'GET /squads/{id}/seasons',
    expected: expectMembersOnly(200),
    prepareRequest: prepareSeasonRequest(season => ({ url: `/squads/${season.squadId}/seasons` })),
  },
  {
    route: 'GET /squads/{id}/active-season',
    expected: expectMembersOnly(200),
    prepareRequest: prepareSeasonRequest(season => ({ url: `/squads/${season.squadId}/active-season` })),
  },
  {
    route: 'GET /seasons/{id}',
    expected: expectMembersOnly(200),
    prepareRequest: prepareSeasonRequest(season => ({ url: `/seasons/${season.id}` })),
  },
  {
    route: 'PATCH /seasons/{id}',
    expected: expectAdminOnly(200),
    prepareRequest: prepareSeasonRequest(season => ({ url: `/seasons/${season.id}`, body: buildSeasonFields() })),
  },
  {
    route: 'POST /seasons/{id}/end',
    expected: expectAdminOnly(200),
    prepareRequest: prepareSeasonRequest(season => ({
      url: `/seasons/${season.id}/end`,
      body: { championUserId: null },
    })),
  },
];
