import { useState } from 'react';
import { useGames, type ListedGame } from '@data/games/queries';
import type { RunSummary } from '@domain/generated/api';
import { listLinkableGames, predatesRun } from '@domain/runs/linkableGames';
import type { QueryState } from '@ui/shared/components';

const BATCH_SIZE = 8;

interface LinkableGames {
  query: QueryState<ListedGame[]>;
  hasMore: boolean;
  showMore: () => void;
}

/** The synced final games of the run's squad, and those that the user hosted without a squad. */
export function useLinkableGames(run: RunSummary, userId: string): LinkableGames {
  const [visibleCount, setVisibleCount] = useState(BATCH_SIZE);
  const squadQuery = useGames({ squadId: run.squadId, status: 'final' });
  const ownQuery = useGames({ status: 'final' });
  const queries = [squadQuery, ownQuery];

  const hostedGames = ownQuery.data?.filter(game => game.hostId === userId) ?? [];
  const syncedGames = [...(squadQuery.data ?? []), ...hostedGames].filter(game => game.syncStatus === 'synced');
  const games = listLinkableGames(syncedGames, run);
  // Pages run from new to old, so nothing after a game that predates the run can be linked.
  const queriesWithNextPage = queries.filter(
    query => query.hasNextPage && !query.data?.some(game => predatesRun(game, run)),
  );

  function showMore(): void {
    setVisibleCount(visibleCount + BATCH_SIZE);
    queriesWithNextPage.forEach(query => void query.fetchNextPage());
  }

  const queryWithoutData = queries.find(query => query.data === undefined);
  return {
    query: queryWithoutData ?? { ...squadQuery, data: games.slice(0, visibleCount) },
    hasMore: games.length > visibleCount || queriesWithNextPage.length > 0,
    showMore,
  };
}
