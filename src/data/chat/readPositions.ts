import type { Channel } from '@domain/generated/api';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext, SessionService } from '../session/sessionContext';
import { createQueueWorker } from '../sync/queueWorker';

export interface ReadPositionSync extends SessionService {
  /** Clears the channel's unread count at once, and tells the server as soon as it is reachable. */
  markChannelRead: (channelId: string, sequenceNumber: number) => void;
}

export function startReadPositionSync({ api, queryClient }: SessionContext): ReadPositionSync {
  const unsentPositionsByChannelId = new Map<string, number>();

  async function sendPosition([channelId, sequenceNumber]: [string, number]): Promise<void> {
    await api.PUT('/channels/{id}/read-position', { params: { path: { id: channelId } }, body: { sequenceNumber } });
    if (unsentPositionsByChannelId.get(channelId) === sequenceNumber) {
      unsentPositionsByChannelId.delete(channelId);
    }
  }

  const worker = createQueueWorker({
    getNextItem: () => [...unsentPositionsByChannelId][0],
    sendItem: sendPosition,
    onRejection: ([channelId]) => unsentPositionsByChannelId.delete(channelId),
    // The user did not start this request, and loses nothing while it is retried.
    reportError: () => {},
  });

  return {
    markChannelRead(channelId, sequenceNumber) {
      queryClient.setQueryData<Channel[]>(queryKeys.channels, channels =>
        channels?.map(channel =>
          channel.id === channelId ? { ...channel, lastReadSequenceNumber: sequenceNumber, unreadCount: 0 } : channel,
        ),
      );
      unsentPositionsByChannelId.set(channelId, sequenceNumber);
      worker.requestFlush();
    },
    synchronize: worker.flushQueue,
    stop: worker.stop,
  };
}
