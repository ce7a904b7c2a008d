import { skipToken, useInfiniteQuery, useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import type { Run, RunFilter, RunRecap, RunSummary } from '@domain/generated/api';
import { findNextSquadRun, isActive } from '@domain/runs/timing';
import { readBody, type ApiClient } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { createPagedQueryOptions, type Page, type PagedQuery, type PagedQueryOptions } from '../query/usePagedQuery';
import { useSession } from '../session/contexts';

interface RunListQuery {
  filter: RunFilter;
  squadId?: string;
}

/** `upcoming` and `mine` list the earliest run first, and include cancelled runs. The others list the latest first. */
export function createRunListOptions(api: ApiClient, query: RunListQuery): PagedQueryOptions<RunSummary> {
  return createPagedQueryOptions(queryKeys.runs.list(query), cursor =>
    readBody(api.GET('/runs', { params: { query: { ...query, cursor } } })),
  );
}

export function useRuns(query: RunListQuery): PagedQuery<RunSummary> {
  return useInfiniteQuery(createRunListOptions(useSession().api, query));
}

/** Stays idle while `runId` is undefined. */
export function useRun(runId: string | undefined): UseQueryResult<Run> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.runs.detail(runId ?? ''),
    queryFn: runId ? () => readBody(api.GET('/runs/{id}', { params: { path: { id: runId } } })) : skipToken,
  });
}

/** The run's entry in a cached list, which can be shown while the run itself loads or the phone is offline. */
export function useListedRun(runId: string): RunSummary | undefined {
  const { queryClient } = useSession();
  return queryClient
    .getQueriesData<InfiniteData<Page<RunSummary>>>({ queryKey: queryKeys.runs.lists })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(run => run.id === runId);
}

/** Reads the list of all squads' runs, and requests the squad's own list only when its run can be on an unloaded page. */
export function useNextSquadRun(squadId: string, now: Date): RunSummary | undefined {
  const { api } = useSession();
  const allRunsQuery = useRuns({ filter: 'upcoming' });
  const listedRun = findNextSquadRun(allRunsQuery.data ?? [], squadId, now);
  const needsSquadRuns = !listedRun && allRunsQuery.hasNextPage;
  const squadRunsQuery = useInfiniteQuery({
    ...createRunListOptions(api, { filter: 'upcoming', squadId }),
    enabled: needsSquadRuns,
  });
  return needsSquadRuns ? findNextSquadRun(squadRunsQuery.data ?? [], squadId, now) : listedRun;
}

/** The squad's latest past run that is active. A squad without one falls back to its next run. */
export function useLastRun(squadId: string): Run | undefined {
  const pastRuns = useRuns({ filter: 'past', squadId }).data;
  const upcomingRuns = useRuns({ filter: 'upcoming', squadId }).data ?? [];
  return useRun(pastRuns?.concat(upcomingRuns).find(isActive)?.id).data;
}

export function useRunRecap(runId: string): UseQueryResult<RunRecap> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.stats.runRecap(runId),
    queryFn: () => readBody(api.GET('/runs/{id}/recap', { params: { path: { id: runId } } })),
  });
}
