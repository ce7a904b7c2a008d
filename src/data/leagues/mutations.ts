import type { LeagueInterest } from '@domain/generated/api';
import { updateOptimistically } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';

export async function setLeagueInterest({ api, queryClient }: SessionContext, isInterested: boolean): Promise<void> {
  await updateOptimistically<LeagueInterest>(queryClient, {
    queryKey: queryKeys.leagueInterest,
    updateData: () => ({ isInterested }),
    sendRequest: () => api.PUT('/me/league-interest', { body: { isInterested } }),
  });
}
