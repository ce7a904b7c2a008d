import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LeagueInterest } from '@domain/generated/api';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { useSession } from '../session/contexts';

export function useLeagueInterest(): UseQueryResult<LeagueInterest> {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.leagueInterest, queryFn: () => readBody(api.GET('/me/league-interest')) });
}
