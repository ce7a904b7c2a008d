import type { QueryClient, QueryObserverOptions } from '@tanstack/react-query';
import {
  getFirstSequenceNumber,
  getLastSequenceNumber,
  hasOlderMessages,
  mergeMessages,
  type MessageHistory,
} from '@domain/chat/history';
import type { Message, MessagePage } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';

/** The most messages that one catch-up or one reload fetches. */
const MAX_FETCHED_MESSAGE_COUNT = 300;

function fetchPage(
  { api }: SessionContext,
  channelId: string,
  query: { after?: number; before?: number; limit?: number } = {},
): Promise<MessagePage> {
  return readBody(api.GET('/channels/{id}/messages', { params: { path: { id: channelId }, query } }));
}

export function getCachedHistory(queryClient: QueryClient, channelId: string): MessageHistory | undefined {
  return queryClient.getQueryData(queryKeys.messages.history(channelId));
}

export function isCachedThrough(queryClient: QueryClient, channelId: string, sequenceNumber: number): boolean {
  const history = getCachedHistory(queryClient, channelId);
  return history !== undefined && getLastSequenceNumber(history) >= sequenceNumber;
}

/** Does nothing while the channel has no cached history. */
export function cacheMessages(queryClient: QueryClient, channelId: string, messages: Message[]): void {
  queryClient.setQueryData<MessageHistory>(
    queryKeys.messages.history(channelId),
    history => history && mergeMessages(history, messages),
  );
}

async function fetchLatestHistory(context: SessionContext, channelId: string): Promise<MessageHistory> {
  const { historyVersion, items } = await fetchPage(context, channelId);
  const history = { historyVersion, messages: items };
  // A frame can add a message to the cache while the request is in flight.
  const cachedMessages = getCachedHistory(context.queryClient, channelId)?.messages ?? [];
  const newerMessages = cachedMessages.filter(message => message.sequenceNumber > getLastSequenceNumber(history));
  return mergeMessages(history, newerMessages);
}

/** Returns the messages that follow `history`, or null when `history` is stale or too far behind to extend. */
async function fetchMissedMessages(
  context: SessionContext,
  channelId: string,
  history: MessageHistory,
): Promise<Message[] | null> {
  const missedMessages: Message[] = [];
  while (missedMessages.length < MAX_FETCHED_MESSAGE_COUNT) {
    const after = getLastSequenceNumber(history) + missedMessages.length;
    const page = await fetchPage(context, channelId, { after, limit: LIMITS.page.maxSize });
    if (page.historyVersion !== history.historyVersion) {
      return null;
    }
    missedMessages.push(...page.items);
    if (page.nextCursor === null) {
      return missedMessages;
    }
  }
  return null;
}

async function fetchCurrentHistory(context: SessionContext, channelId: string): Promise<MessageHistory> {
  const history = getCachedHistory(context.queryClient, channelId);
  const missedMessages = history && (await fetchMissedMessages(context, channelId, history));
  return missedMessages
    ? mergeMessages(getCachedHistory(context.queryClient, channelId) ?? history, missedMessages)
    : fetchLatestHistory(context, channelId);
}

/** A refetch of this query is a catch-up: it requests only the messages after those in the cache. */
export function createHistoryOptions(context: SessionContext, channelId: string): QueryObserverOptions<MessageHistory> {
  return {
    queryKey: queryKeys.messages.history(channelId),
    queryFn: () => fetchCurrentHistory(context, channelId),
    // Caching a frame's message clears the query's invalidation, although a deletion may still have been missed.
    staleTime: 0,
    // mergeMessages keeps the identity of unchanged messages, which a comparison by index would lose.
    structuralSharing: false,
  };
}

/** Fetches the latest page and the pages before it, until one precedes `sequenceNumber`. */
async function fetchHistoryBackTo(
  context: SessionContext,
  channelId: string,
  sequenceNumber: number,
): Promise<MessageHistory> {
  let history = await fetchLatestHistory(context, channelId);
  while (
    hasOlderMessages(history) &&
    getFirstSequenceNumber(history) >= sequenceNumber &&
    history.messages.length < MAX_FETCHED_MESSAGE_COUNT
  ) {
    const query = { before: getFirstSequenceNumber(history), limit: LIMITS.page.maxSize };
    history = mergeMessages(history, (await fetchPage(context, channelId, query)).items);
  }
  return history;
}

/** Caches the page before `history`. A stale history is fetched again, so that the reader keeps their position. */
export async function loadOlderMessages(
  context: SessionContext,
  channelId: string,
  history: MessageHistory,
): Promise<void> {
  const { queryClient } = context;
  const before = getFirstSequenceNumber(history);
  const page = await fetchPage(context, channelId, { before });
  if (page.historyVersion === getCachedHistory(queryClient, channelId)?.historyVersion) {
    cacheMessages(queryClient, channelId, page.items);
  } else {
    const currentHistory = await fetchHistoryBackTo(context, channelId, before);
    queryClient.setQueryData(queryKeys.messages.history(channelId), currentHistory);
  }
}
