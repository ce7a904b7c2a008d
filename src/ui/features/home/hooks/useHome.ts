import { useGames, type ListedGame } from '@data/games/queries';
import { useRuns } from '@data/runs/queries';
import { useSession } from '@data/session/contexts';
import { useCareer } from '@data/stats/queries';
import type { CareerRecord } from '@domain/generated/api';
import type { QueryState } from '@ui/shared/components';
import type { Refetchable } from '@ui/shared/hooks/useRefreshControl';

const RECENT_GAME_COUNT = 5;

interface Home {
  gamesQuery: QueryState<ListedGame[]>;
  liveGames: ListedGame[];
  /** The latest final games, and every older one that has not synced. */
  recentGames: ListedGame[];
  record: CareerRecord | undefined;
  queries: Refetchable[];
}

export function useHome(): Home {
  const gamesQuery = useGames({ status: 'final' });
  const liveGamesQuery = useGames({ status: 'live' });
  const careerQuery = useCareer(useSession().userId);
  const runsQuery = useRuns({ filter: 'mine' });
  return {
    gamesQuery,
    liveGames: liveGamesQuery.data ?? [],
    recentGames: (gamesQuery.data ?? []).filter(
      (game, index) => index < RECENT_GAME_COUNT || game.syncStatus !== 'synced',
    ),
    record: careerQuery.data?.overall,
    queries: [gamesQuery, liveGamesQuery, careerQuery, runsQuery],
  };
}
