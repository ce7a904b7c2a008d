import { buildRun, createRun } from '../../support/runs.ts';
import { expectAdminOnly, expectMembersOnly } from '../table.ts';

function prepareRunRequest(pathSuffix, body = undefined, runOverrides = {}) {
  return async ({ admin, squad }) => {
    const run = await createRun(admin, squad, runOverrides);
    return { url: `/runs/${run.id}${pathSuffix}`, body };
  };
}

export const rows = [
  {
    route: 'GET /runs',
    expected: expectMembersOnly(200),
    prepareRequest: ({ squad }) => ({ url: `/runs?squadId=${squad.id}` }),
  },
  { route: 'POST /runs', expected: expectMembersOnly(201), prepareRequest: ({ squad }) => ({ body: buildRun(squad) }) },
  { route: 'GET /runs/{id}', expected: expectMembersOnly(200), prepareRequest: prepareRunRequest('') },
  { route: 'GET /runs/{id}/recap', expected: expectMembersOnly(200), prepareRequest: prepareRunRequest('/recap') },
  {
    route: 'GET /runs/{id}/calendar.ics',
    expected: expectMembersOnly(200),
    prepareRequest: prepareRunRequest('/calendar.ics'),
  },
  {
    route: 'PATCH /runs/{id}',
    expected: expectAdminOnly(200),
    prepareRequest: prepareRunRequest('', { capacity: 10 }),
  },
  { route: 'POST /runs/{id}/cancel', expected: expectAdminOnly(200), prepareRequest: prepareRunRequest('/cancel', {}) },
  {
    route: 'POST /runs/{id}/resolve',
    expected: expectAdminOnly(200),
    prepareRequest: prepareRunRequest('/resolve', { status: 'played' }, { startsAt: '2027-01-05T23:30:00Z' }),
  },
  {
    route: 'PUT /runs/{id}/rsvp',
    expected: expectMembersOnly(200),
    prepareRequest: prepareRunRequest('/rsvp', { answer: 'going' }),
  },
];
