import { buildPage } from '@testing/builders/pages';
import { buildRun, buildRunFields, RUN_ID } from '@testing/builders/runs';
import { SQUAD_ID } from '@testing/builders/squads';
import { buildUserSummary } from '@testing/builders/users';
import { connectFakeApi } from '@testing/fakeApi';
import { createTestSessionContext } from '@testing/sessionContext';
import { queryKeys } from '../query/queryKeys';
import { createRun, setRsvp } from './mutations';

const UPDATE_ROUTE = `PATCH /runs/${RUN_ID}`;

async function listUpdatesAfterCreation(overrides) {
  const session = createTestSessionContext();
  const storedRun = buildRun();
  const api = connectFakeApi(session.device, { 'POST /runs': storedRun, [UPDATE_ROUTE]: storedRun });
  await createRun(session, { ...buildRunFields(storedRun, overrides), id: RUN_ID, squadId: SQUAD_ID });
  return api.listRequests(UPDATE_ROUTE).map(request => request.body);
}

test('creates a run in one request', async () => {
  expect(await listUpdatesAfterCreation({})).toEqual([]);
});

test('saves what was edited between a lost response and the second attempt', async () => {
  expect(await listUpdatesAfterCreation({ note: 'Bring a ball' })).toEqual([
    { note: 'Bring a ball', scope: 'following' },
  ]);
});

test('writes a saved answer to the cached lists', async () => {
  const session = createTestSessionContext();
  const listKey = queryKeys.runs.list({ filter: 'upcoming' });
  session.queryClient.setQueryData(listKey, { pages: [buildPage(buildRun())], pageParams: [null] });
  connectFakeApi(session.device, { [`PUT /runs/${RUN_ID}/rsvp`]: buildRun({ viewerAnswer: 'out' }) });

  await setRsvp(session, { runId: RUN_ID, viewer: buildUserSummary(), answer: 'out' });

  expect(session.queryClient.getQueryData(listKey).pages[0].items[0].viewerAnswer).toBe('out');
});
