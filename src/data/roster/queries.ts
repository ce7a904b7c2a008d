import { useMemo } from 'react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createUserParticipant } from '@domain/draft/participants';
import { createRoster, type RosterMember } from '@domain/draft/roster';
import type { RosterEntry } from '@domain/generated/api';
import { readBody } from '../api/client';
import { useCurrentUser } from '../currentUser/queries';
import { useLocalGames } from '../games/queries';
import { queryKeys } from '../query/queryKeys';
import { useSession } from '../session/contexts';

export function useRosterQuery(): UseQueryResult<RosterEntry[]> {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.roster, queryFn: async () => (await readBody(api.GET('/roster'))).items });
}

export function useRoster(): RosterMember[] {
  const user = useCurrentUser();
  const { data } = useRosterQuery();
  const newerGames = useLocalGames();
  return useMemo(
    () => createRoster({ host: createUserParticipant(user), entries: data ?? [], newerGames, playerQueue: [] }),
    [user, data, newerGames],
  );
}
