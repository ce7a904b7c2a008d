import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Run, RunFilter, RunRecap, RunSummary } from '@domain/generated/api';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { usePagedQuery, type PagedQuery } from '../query/usePagedQuery';
import { useSession } from '../session/contexts';

interface RunListQuery {
  filter: RunFilter;
  squadId?: string;
}

/** `upcoming` and `mine` list the earliest run first, and include cancelled runs. The others list the latest first. */
export function useRuns(query: RunListQuery): PagedQuery<RunSummary> {
  const { api } = useSession();
  return usePagedQuery(queryKeys.runs.list(query), cursor =>
    readBody(api.GET('/runs', { params: { query: { ...query, cursor } } })),
  );
}

export function useRun(runId: string): UseQueryResult<Run> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.runs.detail(runId),
    queryFn: () => readBody(api.GET('/runs/{id}', { params: { path: { id: runId } } })),
  });
}

export function useRunRecap(runId: string): UseQueryResult<RunRecap> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.stats.runRecap(runId),
    queryFn: () => readBody(api.GET('/runs/{id}/recap', { params: { path: { id: runId } } })),
  });
}
