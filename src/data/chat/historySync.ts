import { partialMatchKey, type QueryCacheNotifyEvent, type QueryKey } from '@tanstack/react-query';
import type { Channel, Message, ServerFrame } from '@domain/generated/api';
import { queryKeys } from '../query/queryKeys';
import type { Realtime } from '../realtime/realtime';
import type { SessionContext } from '../session/sessionContext';
import { cacheMessages, createHistoryOptions, isCachedThrough } from './history';

const MAX_PREFETCHED_CHANNEL_COUNT = 10;

function isChannelListResponse(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'updated' &&
    event.action.type === 'success' &&
    !event.action.manual &&
    partialMatchKey(event.query.queryKey as QueryKey, queryKeys.channels)
  );
}

/** Keeps the cached history of each channel current, also of a chat that is not open. Returns the function that stops. */
export function startHistorySync(context: SessionContext, realtime: Realtime): () => void {
  const { queryClient } = context;

  function applyMessage(message: Message): void {
    const { channelId, sequenceNumber } = message;
    const queryKey = queryKeys.messages.history(channelId);
    cacheMessages(queryClient, channelId, [message]);
    // A response in flight may predate the frame and overwrite it.
    if (!isCachedThrough(queryClient, channelId, sequenceNumber) || queryClient.isFetching({ queryKey }) > 0) {
      realtime.enqueueInvalidation({ queryKey });
    }
  }

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      realtime.enqueueInvalidation({ queryKey: queryKeys.messages.all });
    } else if (frame.type === 'message.new' || frame.type === 'message.deleted') {
      applyMessage(frame.message);
    }
  }

  /** The most active channels can then be read offline without having been opened. */
  function prefetchHistories(channels: Channel[]): void {
    const outdatedChannels = channels
      .slice(0, MAX_PREFETCHED_CHANNEL_COUNT)
      .filter(({ id, lastMessage }) => !isCachedThrough(queryClient, id, lastMessage?.sequenceNumber ?? 0));
    void Promise.allSettled(outdatedChannels.map(({ id }) => queryClient.query(createHistoryOptions(context, id))));
  }

  function removeUnlistedHistories(channels: Channel[]): void {
    const listedKeys = channels.map(({ id }) => queryKeys.messages.history(id));
    queryClient.removeQueries({
      queryKey: queryKeys.messages.all,
      type: 'inactive',
      predicate: ({ queryKey }) => !listedKeys.some(listedKey => partialMatchKey(queryKey, listedKey)),
    });
  }

  const unsubscribeFromFrames = realtime.subscribeToFrames(handleFrame);
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(event => {
    const channels = isChannelListResponse(event) && queryClient.getQueryData<Channel[]>(queryKeys.channels);
    if (channels) {
      prefetchHistories(channels);
      removeUnlistedHistories(channels);
    }
  });

  return () => {
    unsubscribeFromFrames();
    unsubscribeFromCache();
  };
}
