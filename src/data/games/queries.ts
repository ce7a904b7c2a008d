import { useMemo } from 'react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { matchesGameFilter, toGameListItem, type GameFilter } from '@domain/games/listItems';
import type { Game, GameListItem } from '@domain/generated/api';
import { RequestError, type RequestErrorCode } from '../api/errors';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { usePagedQuery, type PagedQuery } from '../query/usePagedQuery';
import { useSession } from '../session/contexts';
import type { RecordsById } from '../sync/recordStore';
import { isRecordVisible, type GameRecord } from './gameRecord';
import { getSyncStatus, type SyncStatus } from './operations';
import { fetchGame } from './requests';

interface GameQuery extends Pick<UseQueryResult<Game>, 'data' | 'error' | 'fetchStatus'> {
  refetch: () => Promise<unknown>;
  /** True while this phone holds the game's record. A live game can be scored only on that phone. */
  isLocal: boolean;
}

export interface ListedGame extends GameListItem {
  syncStatus: SyncStatus;
  /** True while this phone holds the game's record. */
  isLocal: boolean;
}

function useRecordValue<Value>(gameId: string, selectValue: (record: GameRecord | undefined) => Value): Value {
  return useStore(useSession().games.records, records => selectValue(records[gameId]));
}

/** Reads the phone's record of the game while it has one, and otherwise the server's game. */
export function useGame(gameId: string): GameQuery {
  const { api, games } = useSession();
  const localGame = useLocalGame(gameId);
  const isDeleted = useRecordValue(gameId, record => record !== undefined && !isRecordVisible(record));
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: queryKeys.games.detail(gameId),
    queryFn: () => fetchGame(api, gameId),
    enabled: localGame === undefined,
  });

  if (!localGame) {
    return { data, error, fetchStatus, refetch, isLocal: false };
  }
  return {
    data: localGame,
    error: isDeleted ? new RequestError('game_deleted', `game ${gameId} was deleted`, 410) : null,
    fetchStatus: 'idle',
    refetch: () => games.synchronize(),
    isLocal: true,
  };
}

/** Debounced for a live game, so that an event that syncs at once never shows as pending. */
export function useSyncStatus(gameId: string): SyncStatus {
  return useStore(useSession().games.listedRecords, records => getSyncStatus(records[gameId]));
}

/** Null unless the server has rejected an operation of the game. */
export function useRejectionCode(gameId: string): RequestErrorCode | null {
  return useRecordValue(gameId, record => record?.rejectionCode ?? null);
}

/** Undefined unless this phone holds the game's record. */
export function useLocalGame(gameId: string): Game | undefined {
  return useRecordValue(gameId, record => record?.game);
}

/** True for a live game whose record this phone holds. Only that phone can score it. */
export function useIsScoredLocally(gameId: string): boolean {
  return useRecordValue(gameId, record => record?.game.status === 'live' && isRecordVisible(record));
}

/** The games that have a record on this phone: live ones, and final ones that have not finished syncing. */
export function useLocalGames(): Game[] {
  const records = useStore(useSession().games.listedRecords);
  return useMemo(
    () =>
      Object.values(records)
        .filter(isRecordVisible)
        .map(record => record.game),
    [records],
  );
}

/** Returns undefined while there is neither a response nor a local game to show. */
function mergeGames(
  serverItems: GameListItem[] | undefined,
  records: RecordsById<GameRecord>,
  filter: GameFilter,
  viewerId: string,
): ListedGame[] | undefined {
  const localGames = Object.values(records)
    .filter(record => isRecordVisible(record) && matchesGameFilter(record.game, filter))
    .map(record => ({
      ...toGameListItem(record.game, filter.userId ?? viewerId),
      syncStatus: getSyncStatus(record),
      isLocal: true,
    }));
  if (!serverItems && localGames.length === 0) {
    return undefined;
  }
  const serverGames = (serverItems ?? [])
    .filter(item => !(item.id in records))
    .map<ListedGame>(item => ({ ...item, syncStatus: 'synced', isLocal: false }));
  return [...localGames, ...serverGames].sort(
    (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
  );
}

/** Lists games newest first. A game that has a record on this phone replaces the server's item. */
export function useGames(filter: GameFilter = {}): PagedQuery<ListedGame> {
  const session = useSession();
  const records = useStore(session.games.listedRecords);
  const query = usePagedQuery(queryKeys.games.list(filter), cursor =>
    readBody(session.api.GET('/games', { params: { query: { ...filter, cursor } } })),
  );
  const { userId, squadId, seasonId, runId, sport, status } = filter;
  const data = useMemo(
    () => mergeGames(query.data, records, { userId, squadId, seasonId, runId, sport, status }, session.userId),
    [query.data, records, userId, squadId, seasonId, runId, sport, status, session.userId],
  );
  return { ...query, data } as PagedQuery<ListedGame>;
}
