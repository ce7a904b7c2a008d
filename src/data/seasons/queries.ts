import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Season, SeasonSummary } from '@domain/generated/api';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { useSession } from '../session/contexts';

/** The data is null while the squad has no active season. */
export function useActiveSeason(squadId: string, { enabled = true } = {}): UseQueryResult<Season | null> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.seasons.active(squadId),
    queryFn: async () =>
      (await readBody(api.GET('/squads/{id}/active-season', { params: { path: { id: squadId } } }))).season,
    enabled,
  });
}

/** Most recent first. */
export function useEndedSeasons(squadId: string): UseQueryResult<SeasonSummary[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.seasons.list(squadId),
    async queryFn() {
      const { items } = await readBody(api.GET('/squads/{id}/seasons', { params: { path: { id: squadId } } }));
      return items.filter(season => season.status === 'ended');
    },
  });
}

export function useSeason(seasonId: string): UseQueryResult<Season> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.seasons.detail(seasonId),
    queryFn: () => readBody(api.GET('/seasons/{id}', { params: { path: { id: seasonId } } })),
    // Ending a season depends on its current `standings` and `liveGameCount`.
    staleTime: 0,
  });
}
