import { useEffect } from 'react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { FilmRoomFilters, FilmRoomGame, Sport } from '@domain/generated/api';
import { isClipInSource, type HighlightSource } from '@domain/highlights';
import { readBody } from '../api/client';
import { useCurrentUser } from '../currentUser/queries';
import { queryKeys } from '../query/queryKeys';
import { usePagedQuery, type Page, type PagedQuery } from '../query/usePagedQuery';
import { useSession } from '../session/contexts';
import type { Session } from '../session/session';
import type { ClipRecord } from './clipRecord';
import { EMPTY_PAGE } from './highlightCache';
import { countUsedHighlights, mergeHighlights, type ListedHighlight, type ServerHighlight } from './listedHighlights';

/** Each item has several signed URLs, so the default page size would crowd other lists out of the persisted cache. */
const REEL_PAGE_SIZE = 24;

function isUnsentGame({ games }: Session, source: HighlightSource): boolean {
  return source.type === 'game' && !games.isGameOnServer(source.gameId);
}

function fetchPage({ api }: Session, source: HighlightSource, cursor?: string): Promise<Page<ServerHighlight>> {
  const reelQuery = { cursor, limit: REEL_PAGE_SIZE };
  switch (source.type) {
    case 'game':
      return readBody(
        api.GET('/games/{id}/highlights', { params: { path: { id: source.gameId }, query: { cursor } } }),
      );
    case 'reel':
      return readBody(api.GET('/users/{id}/highlights', { params: { path: { id: source.userId }, query: reelQuery } }));
    case 'filmRoom':
      return readBody(api.GET('/film-room', { params: { query: { ...source.filter, ...reelQuery } } }));
  }
}

/** Lists the highlights of `source`, with the clips that this phone has yet to upload. */
export function useHighlights(source: HighlightSource): PagedQuery<ListedHighlight> {
  const session = useSession();
  const user = useCurrentUser();
  const records = useStore(session.clips.records);
  const query = usePagedQuery(queryKeys.highlights.list(source), cursor =>
    isUnsentGame(session, source) ? Promise.resolve(EMPTY_PAGE) : fetchPage(session, source, cursor),
  );
  // The query does not run offline, where an unsent game is also known to have no highlight on the server.
  const serverItems = isUnsentGame(session, source) ? EMPTY_PAGE.items : query.data;
  const data = mergeHighlights(serverItems, { records, getClipUris: session.clips.getClipUris }, source, user);
  return { ...query, data } as PagedQuery<ListedHighlight>;
}

/** Returns every draft when `source` is omitted. */
export function useClipDrafts(source?: HighlightSource): ClipRecord[] {
  const { clips, userId } = useSession();
  const records = Object.values(useStore(clips.drafts.records));
  return source ? records.filter(record => isClipInSource(record, source, userId)) : records;
}

/** Counts the signed-in user's highlights of a game, on the server and on this phone. */
export function useUsedHighlightCount(gameId: string): number {
  const { userId } = useSession();
  const { data = [], hasNextPage, fetchStatus, isError, fetchNextPage } = useHighlights({ type: 'game', gameId });

  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) {
      void fetchNextPage();
    }
  }, [hasNextPage, fetchStatus, isError, fetchNextPage]);

  return countUsedHighlights(data, userId);
}

/** Returns a whole number from 0 to 100, or null unless the clip is being uploaded. */
export function useUploadPercentage(clipId: string): number | null {
  return useStore(useSession().clips.activeUpload, upload =>
    upload?.clipId === clipId ? Math.floor(upload.fraction * 100) : null,
  );
}

export function useFilmRoomFilters(): UseQueryResult<FilmRoomFilters> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.highlights.filmRoomFilters,
    queryFn: () => readBody(api.GET('/film-room/filters')),
  });
}

export function useFilmRoomGames(sport: Sport | undefined): PagedQuery<FilmRoomGame> {
  const { api } = useSession();
  return usePagedQuery(queryKeys.highlights.filmRoomGames(sport ?? null), cursor =>
    readBody(api.GET('/film-room/games', { params: { query: { sport, cursor } } })),
  );
}
