import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { buildPage } from '@testing/builders/pages';
import { buildRun } from '@testing/builders/runs';
import { SQUAD_ID } from '@testing/builders/squads';
import { connectFakeApi } from '@testing/fakeApi';
import { createTestSessionContext } from '@testing/sessionContext';
import { SessionProvider } from '../session/contexts';
import { useNextSquadRun } from './queries';

const OTHER_SQUAD_RUN = buildRun({ id: 'other-squad-run', squadId: 'other-squad' });
const SQUAD_RUN = buildRun({ id: 'squad-run' });

async function renderNextSquadRun({ allRunsPage, squadRunsPage = buildPage() }) {
  const session = createTestSessionContext();
  const api = connectFakeApi(session.device, {
    'GET /runs': ({ query }) => (query.squadId ? squadRunsPage : allRunsPage),
  });
  const { result } = renderHook(() => useNextSquadRun(SQUAD_ID, new Date()), {
    wrapper: ({ children }) => (
      <SessionProvider value={session}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </SessionProvider>
    ),
  });
  await waitFor(() => expect(session.queryClient.isFetching()).toBe(0));
  return { api, result };
}

test("finds a squad's next run that follows a full page of other squads' runs", async () => {
  const { result } = await renderNextSquadRun({
    allRunsPage: { items: [OTHER_SQUAD_RUN], nextCursor: 'cursor' },
    squadRunsPage: buildPage(SQUAD_RUN),
  });

  await waitFor(() => expect(result.current?.id).toBe('squad-run'));
});

test("skips a squad's cancelled run", async () => {
  const { result } = await renderNextSquadRun({ allRunsPage: buildPage(buildRun({ status: 'cancelled' }), SQUAD_RUN) });

  await waitFor(() => expect(result.current?.id).toBe('squad-run'));
});

test.each([
  ["holds the squad's run", { items: [SQUAD_RUN], nextCursor: 'cursor' }],
  ['is the last page', buildPage(OTHER_SQUAD_RUN)],
])('sends one request when the first page of all runs %s', async (_description, allRunsPage) => {
  const { api } = await renderNextSquadRun({ allRunsPage });

  expect(api.listRequests('GET /runs')).toHaveLength(1);
});
