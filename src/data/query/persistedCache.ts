import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  partialMatchKey,
  type DehydratedState,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '@device/storage';
import { keepLatestMessages, type MessageHistory } from '@domain/chat/history';
import { isRejection } from '../api/errors';
import { queryKeys } from './queryKeys';

type StoredQuery = DehydratedState['queries'][number];

export interface PersistedCache {
  stopPersisting(): void;
  deleteCache(): Promise<void>;
}

/** Increment it when a persisted response changes shape. A cache with another version is discarded. */
const CACHE_VERSION = '1';

/** One UTF-16 code unit takes at most 3 bytes in UTF-8, so the stored cache stays under 1 MB. */
const MAX_CACHE_LENGTH = 330_000;

const MAX_STORED_MESSAGES_PER_CHANNEL = 30;

/** Starting a game offline needs these, so they are stored before all others. */
const ESSENTIAL_KEYS = [queryKeys.currentUser, queryKeys.roster, queryKeys.squads.list];

const PERSISTED_KEYS = [
  ...ESSENTIAL_KEYS,
  queryKeys.channels,
  queryKeys.games.all,
  queryKeys.highlights.lists,
  queryKeys.leagueInterest,
  queryKeys.messages.all,
  queryKeys.notifications.all,
  queryKeys.people.all,
  queryKeys.runs.all,
  queryKeys.seasons.all,
  queryKeys.squads.all,
  queryKeys.stats.all,
];

function matchesAnyKey(queryKey: QueryKey, prefixes: QueryKey[]): boolean {
  return prefixes.some(prefix => partialMatchKey(queryKey, prefix));
}

/** A query whose refetch failed on the network keeps its data, and stays stored. */
function isPersistable({ queryKey, state }: Query): boolean {
  return state.data !== undefined && !isRejection(state.error) && matchesAnyKey(queryKey, PERSISTED_KEYS);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps only the latest messages of a chat, and the first page of a paged list. */
function compactData({ queryKey, state: { data } }: StoredQuery): unknown {
  if (partialMatchKey(queryKey, queryKeys.messages.all)) {
    return keepLatestMessages(data as MessageHistory, MAX_STORED_MESSAGES_PER_CHANNEL);
  }
  return isInfiniteData(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

/** The stored query is refetched when it is next shown. */
function compactQuery(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: compactData(query),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function getPriority(query: StoredQuery): number {
  return matchesAnyKey(query.queryKey, ESSENTIAL_KEYS) ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;
}

/** Serializes the essential queries, then the most recently updated ones that fit in MAX_CACHE_LENGTH. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(compactQuery)
    .sort((first, second) => getPriority(second) - getPriority(first));
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Fills `queryClient` from `storage`, and from then on writes its changes back. */
export async function openPersistedCache(queryClient: QueryClient, storage: KeyValueStorage): Promise<PersistedCache> {
  // Garbage collection of an unobserved query would also remove it from storage.
  PERSISTED_KEYS.forEach(queryKey => queryClient.setQueryDefaults(queryKey, { gcTime: Infinity }));

  // The persister cannot cancel a throttled write, which would restore the cache after sign-out has deleted it.
  let isStopped = false;
  const stoppableStorage: KeyValueStorage = {
    ...storage,
    setItem: (key, value) => (isStopped ? Promise.resolve() : storage.setItem(key, value)),
  };

  const persister = createAsyncStoragePersister({
    storage: stoppableStorage,
    key: 'queryCache',
    serialize: serializeCache,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersistable },
  });
  // The persister deletes a cache that it cannot read, and the server still has all of that data.
  await Promise.allSettled([restoration]);
  return {
    stopPersisting() {
      isStopped = true;
      unsubscribe();
    },
    deleteCache: async () => persister.removeClient(),
  };
}
