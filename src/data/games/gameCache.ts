import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { matchesGameFilter, toGameListItem, type GameFilter } from '@domain/games/listItems';
import type { Game, GameListItem } from '@domain/generated/api';
import { invalidateQueries } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { Page } from '../query/usePagedQuery';
import type { SessionContext } from '../session/sessionContext';

type GamePages = InfiniteData<Page<GameListItem>>;

/** Replaces `gameId` in each cached list with the items that `createItems` returns for the list's filter. */
function replaceListItem(
  queryClient: QueryClient,
  gameId: string,
  createItems: (filter: GameFilter) => GameListItem[],
): void {
  for (const [queryKey, data] of queryClient.getQueriesData<GamePages>({ queryKey: queryKeys.games.lists })) {
    const newItems = createItems(queryKey.at(-1) as GameFilter);
    const pages = data?.pages.map((page, index) => ({
      ...page,
      items: [...(index === 0 ? newItems : []), ...page.items.filter(item => item.id !== gameId)],
    }));
    queryClient.setQueryData(queryKey, data && { ...data, pages });
  }
}

/** The queries whose data derives from games. */
export const GAME_DEPENDENT_KEYS = [
  queryKeys.games.lists,
  queryKeys.stats.all,
  queryKeys.seasons.all,
  queryKeys.squads.all,
  queryKeys.runs.all,
  queryKeys.people.all,
  queryKeys.highlights.all,
  queryKeys.roster,
];

export function invalidateGameDependents(queryClient: QueryClient): void {
  invalidateQueries(queryClient, ...GAME_DEPENDENT_KEYS);
}

/** Also writes the cached lists, which would otherwise show an older state of `game` until they are refetched. */
export function cacheHostedGame({ queryClient, userId }: SessionContext, game: Game): void {
  const queryKey = queryKeys.games.detail(game.id);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, game);
  replaceListItem(queryClient, game.id, filter =>
    matchesGameFilter(game, filter) ? [toGameListItem(game, filter.userId ?? userId)] : [],
  );
  invalidateGameDependents(queryClient);
}

export function removeCachedGame({ queryClient }: SessionContext, gameId: string): void {
  queryClient.removeQueries({ queryKey: queryKeys.games.detail(gameId) });
  replaceListItem(queryClient, gameId, () => []);
  invalidateGameDependents(queryClient);
}
