import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { RsvpAnswer, Run, RunScope, RunSummary, UserSummary } from '@domain/generated/api';
import { applyRsvp } from '@domain/runs/rsvps';
import { getChangedFields, type RunFields } from '@domain/runs/runFields';
import { readBody } from '../api/client';
import { GAME_DEPENDENT_KEYS } from '../games/gameCache';
import { invalidateQueries, updateOptimistically } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { Page } from '../query/usePagedQuery';
import type { SessionContext } from '../session/sessionContext';

type NewRun = RunFields & Pick<Run, 'id' | 'squadId'>;

interface RunUpdate {
  runId: string;
  changes: Partial<RunFields>;
  scope: RunScope;
}

interface RsvpUpdate {
  runId: string;
  viewer: UserSummary;
  answer: RsvpAnswer;
}

/** Shows `run` wherever it is cached, then refetches: a write can reorder lists and change other runs of a series. */
function storeRun(queryClient: QueryClient, run: Run): void {
  const replaceRun = (page: Page<RunSummary>): Page<RunSummary> => ({
    ...page,
    items: page.items.map(item => (item.id === run.id ? run : item)),
  });
  queryClient.setQueryData(queryKeys.runs.detail(run.id), run);
  queryClient.setQueriesData<InfiniteData<Page<RunSummary>>>(
    { queryKey: queryKeys.runs.lists },
    list => list && { ...list, pages: list.pages.map(replaceRun) },
  );
  invalidateQueries(queryClient, queryKeys.runs.all);
}

export async function updateRun(
  { api, queryClient }: SessionContext,
  { runId, changes, scope }: RunUpdate,
): Promise<void> {
  if (Object.keys(changes).length > 0) {
    const request = { params: { path: { id: runId } }, body: { ...changes, scope } };
    storeRun(queryClient, await readBody(api.PATCH('/runs/{id}', request)));
  }
}

export async function createRun(session: SessionContext, newRun: NewRun): Promise<void> {
  const run = await readBody(session.api.POST('/runs', { body: newRun }));
  storeRun(session.queryClient, run);
  // After a lost response, the server answers with the first attempt's run, and the user may have edited the form since.
  await updateRun(session, { runId: run.id, changes: getChangedFields(run, newRun), scope: 'following' });
}

export async function cancelRun({ api, queryClient }: SessionContext, runId: string, scope: RunScope): Promise<void> {
  const request = { params: { path: { id: runId } }, body: { scope } };
  storeRun(queryClient, await readBody(api.POST('/runs/{id}/cancel', request)));
}

export async function resolveRun(
  { api, queryClient }: SessionContext,
  runId: string,
  body: { status: 'played'; gameId?: string } | { status: 'didnt_happen' },
): Promise<void> {
  storeRun(queryClient, await readBody(api.POST('/runs/{id}/resolve', { params: { path: { id: runId } }, body })));
}

/** Also marks the run as played, and moves the game to the run's squad. */
export async function linkGame(session: SessionContext, runId: string, gameId: string): Promise<void> {
  await resolveRun(session, runId, { status: 'played', gameId });
  invalidateQueries(session.queryClient, queryKeys.games.detail(gameId), ...GAME_DEPENDENT_KEYS);
}

export async function setRsvp(
  { api, queryClient }: SessionContext,
  { runId, viewer, answer }: RsvpUpdate,
): Promise<void> {
  const run = await updateOptimistically<Run, Run>(queryClient, {
    queryKey: queryKeys.runs.detail(runId),
    updateData: cachedRun => applyRsvp(cachedRun, viewer, answer),
    sendRequest: () => readBody(api.PUT('/runs/{id}/rsvp', { params: { path: { id: runId } }, body: { answer } })),
  });
  storeRun(queryClient, run);
}

export async function exportCalendarEvent({ api, device }: SessionContext, runId: string): Promise<void> {
  const content = await readBody(
    api.GET('/runs/{id}/calendar.ics', { params: { path: { id: runId } }, parseAs: 'text' }),
  );
  await device.sharing.shareTextFile({ fileName: 'run.ics', mimeType: 'text/calendar', content });
}
