import type { StoredDraft } from '@data/draft/gameDraftStore';
import { useStoredDrafts } from '@data/draft/queries';
import { useGames, type ListedGame } from '@data/games/queries';
import { useRuns } from '@data/runs/queries';
import { useSession } from '@data/session/contexts';
import { useReceivedInvites } from '@data/squads/queries';
import { useCareer } from '@data/stats/queries';
import type { RecordsById } from '@data/sync/recordStore';
import { isUnfinished } from '@domain/games/listItems';
import type { CareerRecord } from '@domain/generated/api';
import type { QueryState } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import type { Refetchable } from '@ui/shared/hooks/useRefreshControl';

const RECENT_GAME_COUNT = 5;

interface Home {
  gamesQuery: QueryState<ListedGame[]>;
  /** An unfinished game is listed only for its host, who can end it. */
  liveGames: ListedGame[];
  drafts: RecordsById<StoredDraft>;
  /** The latest final games, and every older one that has not synced. */
  recentGames: ListedGame[];
  /** Undefined until the user has played a game. */
  record: CareerRecord | undefined;
  queries: Refetchable[];
}

export function useHome(): Home {
  const { userId } = useSession();
  const now = useCurrentTime();
  const gamesQuery = useGames({ status: 'final' });
  const liveGamesQuery = useGames({ status: 'live' });
  const careerQuery = useCareer(userId);
  const cardQueries = [useRuns({ filter: 'mine' }), useRuns({ filter: 'upcoming' }), useReceivedInvites()];
  const drafts = useStoredDrafts();
  const record = careerQuery.data?.overall;
  return {
    gamesQuery,
    liveGames: (liveGamesQuery.data ?? []).filter(game => game.hostId === userId || !isUnfinished(game, now)),
    drafts,
    recentGames: (gamesQuery.data ?? []).filter(
      (game, index) => index < RECENT_GAME_COUNT || game.syncStatus !== 'synced',
    ),
    record: record?.gameCount ? record : undefined,
    queries: [gamesQuery, liveGamesQuery, careerQuery, ...cardQueries],
  };
}
