import type { InfiniteData } from '@tanstack/react-query';
import type { Highlight } from '@domain/generated/api';
import type { HighlightSource } from '@domain/highlights';
import { invalidateQueries } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { Page } from '../query/usePagedQuery';
import type { SessionContext } from '../session/sessionContext';

export type HighlightPages = InfiniteData<Page<Highlight>>;

type ItemsUpdate = (items: Highlight[]) => Highlight[];

export const EMPTY_PAGE: Page<never> = { items: [], nextCursor: null };

function updatePages(data: HighlightPages, updateItems: ItemsUpdate): HighlightPages {
  return { ...data, pages: data.pages.map(page => ({ ...page, items: updateItems(page.items) })) };
}

export function updateHighlight(
  data: HighlightPages,
  highlightId: string,
  changes: Partial<Highlight>,
): HighlightPages {
  return updatePages(data, items => items.map(item => (item.id === highlightId ? { ...item, ...changes } : item)));
}

function removeHighlight(data: HighlightPages, highlightId: string): HighlightPages {
  return updatePages(data, items => items.filter(item => item.id !== highlightId));
}

/** Writes the first page, because only that page is persisted. */
function insertHighlight(data: HighlightPages, highlightId: string, insertItem: ItemsUpdate): HighlightPages {
  const [firstPage = EMPTY_PAGE, ...otherPages] = removeHighlight(data, highlightId).pages;
  return { ...data, pages: [{ ...firstPage, items: insertItem(firstPage.items) }, ...otherPages] };
}

/** Creates the game's list if it is not cached, so that `highlight` counts towards the limit without a connection. */
export function cacheUploadedHighlight({ queryClient, userId }: SessionContext, highlight: Highlight): void {
  const gameSource: HighlightSource = { type: 'game', gameId: highlight.game.id };
  const reelSource: HighlightSource = { type: 'reel', userId };
  const appendItem: ItemsUpdate = items => [...items, highlight];
  const insertAfterPins: ItemsUpdate = items => [
    ...items.filter(item => item.isPinned),
    highlight,
    ...items.filter(item => !item.isPinned),
  ];

  queryClient.setQueryData<HighlightPages>(queryKeys.highlights.list(gameSource), data =>
    insertHighlight(data ?? { pages: [], pageParams: [null] }, highlight.id, appendItem),
  );
  queryClient.setQueryData<HighlightPages>(
    queryKeys.highlights.list(reelSource),
    data => data && insertHighlight(data, highlight.id, insertAfterPins),
  );
  invalidateQueries(queryClient, queryKeys.highlights.all);
}

/** Changes every cached list, and refetches the lists and the user's pins. */
export function updateCachedLists(
  { queryClient }: SessionContext,
  updateData: (data: HighlightPages) => HighlightPages,
): void {
  queryClient.setQueriesData<HighlightPages>(
    { queryKey: queryKeys.highlights.lists },
    data => data && updateData(data),
  );
  invalidateQueries(queryClient, queryKeys.highlights.all, queryKeys.currentUser);
}

export function removeCachedHighlight(context: SessionContext, highlightId: string): void {
  updateCachedLists(context, data => removeHighlight(data, highlightId));
}
