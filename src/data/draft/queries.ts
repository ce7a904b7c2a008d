import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Participant } from '@domain/draft/participants';
import { isSamePlayDay } from '@domain/draft/playDay';
import type { Game, GameListItem, RunSummary, Sport } from '@domain/generated/api';
import { useGames, useLocalGames } from '../games/queries';
import { queryKeys } from '../query/queryKeys';
import { useRuns } from '../runs/queries';
import { useSession } from '../session/contexts';
import type { RecordsById } from '../sync/recordStore';
import type { StoredDraft } from './gameDraftStore';

export function useStoredDrafts(): RecordsById<StoredDraft> {
  return useStore(useSession().gameDrafts.records);
}

export function usePlayerQueue(): Participant[] {
  const { subscribe, getQueue } = useSession().playerQueue;
  return useSyncExternalStore(subscribe, getQueue);
}

/** The first page of the upcoming runs and of the past runs, in all of the user's squads. */
export function useRecentRuns(): RunSummary[] {
  const upcomingRuns = useRuns({ filter: 'upcoming' }).data ?? [];
  const pastRuns = useRuns({ filter: 'past' }).data ?? [];
  // Lists that were fetched at different times can both hold a run.
  return [...upcomingRuns.filter(run => !pastRuns.some(({ id }) => id === run.id)), ...pastRuns];
}

/** Reads the list of all sports first, which is always on the phone, and then that of `sport`, which reaches further. */
export function useLastHostedGame(sport: Sport): GameListItem | undefined {
  const { userId } = useSession();
  const recentGames = useGames().data ?? [];
  const sportGames = useGames({ sport }).data ?? [];
  return [...recentGames, ...sportGames].find(game => game.hostId === userId && game.sport === sport);
}

/** The user's games on this phone, oldest first: the unsynced ones, and today's that were cached after `cachedAfterMs`. */
export function useHostedGames(cachedAfterMs = 0): Game[] {
  const { games, queryClient, userId } = useSession();
  const records = useStore(games.listedRecords);
  const localGames = useLocalGames();
  return useMemo(() => {
    const cachedGames = queryClient
      .getQueriesData<Game>({
        queryKey: queryKeys.games.details,
        predicate: query => query.state.dataUpdatedAt > cachedAfterMs,
      })
      .flatMap(([, game]) => game ?? [])
      .filter(game => game.hostId === userId && !(game.id in records) && isSamePlayDay(game.startedAt, new Date()));
    return [...cachedGames, ...localGames].sort(
      (first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt),
    );
  }, [queryClient, userId, records, localGames, cachedAfterMs]);
}
