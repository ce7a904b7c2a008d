import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Career, CareerInsights, LeaderboardEntry, Sport } from '@domain/generated/api';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { useSession } from '../session/contexts';

export function useCareer(userId: string): UseQueryResult<Career> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.stats.career(userId),
    queryFn: () => readBody(api.GET('/users/{id}/career', { params: { path: { id: userId } } })),
  });
}

/** A null `sport` covers every sport. */
export function useCareerInsights(userId: string, sport: Sport | null): UseQueryResult<CareerInsights> {
  const { api } = useSession();
  const params = { path: { id: userId }, query: { sport: sport ?? undefined } };
  return useQuery({
    queryKey: queryKeys.stats.insights(userId, sport),
    queryFn: () => readBody(api.GET('/users/{id}/insights', { params })),
  });
}

/** A null `sport` covers every sport. */
export function useLeaderboard(sport: Sport | null): UseQueryResult<LeaderboardEntry[]> {
  const { api } = useSession();
  const params = { query: { sport: sport ?? undefined } };
  return useQuery({
    queryKey: queryKeys.stats.leaderboard(sport),
    queryFn: async () => (await readBody(api.GET('/friends/leaderboard', { params }))).items,
  });
}
