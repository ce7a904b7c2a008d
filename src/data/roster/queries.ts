import { useMemo } from 'react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createUserParticipant } from '@domain/draft/participants';
import { createRoster, type RosterMember } from '@domain/draft/roster';
import type { RosterEntry } from '@domain/generated/api';
import { readBody } from '../api/client';
import { useCurrentUser } from '../currentUser/queries';
import { useHostedGames, usePlayerQueue } from '../draft/queries';
import { queryKeys } from '../query/queryKeys';
import { useSession } from '../session/contexts';

export function useRosterQuery(): UseQueryResult<RosterEntry[]> {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.roster, queryFn: async () => (await readBody(api.GET('/roster'))).items });
}

/** The stored roster, if any, with the players and results that only this phone knows so far. */
export function useRoster(): RosterMember[] {
  const user = useCurrentUser();
  const { data, dataUpdatedAt } = useRosterQuery();
  const newerGames = useHostedGames(dataUpdatedAt);
  const playerQueue = usePlayerQueue();
  return useMemo(
    () => createRoster({ host: createUserParticipant(user), entries: data ?? [], newerGames, playerQueue }),
    [user, data, newerGames, playerQueue],
  );
}
