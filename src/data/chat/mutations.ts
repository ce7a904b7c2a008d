import type { Channel, Message } from '@domain/generated/api';
import { invalidateQueries, updateOptimistically } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';
import { cacheMessages } from './history';

export async function setChannelMuted(
  { api, queryClient }: SessionContext,
  { channelId, isMuted }: { channelId: string; isMuted: boolean },
): Promise<void> {
  await updateOptimistically<Channel[]>(queryClient, {
    queryKey: queryKeys.channels,
    updateData: channels => channels.map(channel => (channel.id === channelId ? { ...channel, isMuted } : channel)),
    sendRequest: () => api.PUT('/channels/{id}/mute', { params: { path: { id: channelId } }, body: { isMuted } }),
  });
}

export async function deleteMessage({ api, queryClient }: SessionContext, message: Message): Promise<void> {
  await api.DELETE('/messages/{id}', { params: { path: { id: message.id } } });
  const tombstone: Message = { ...message, status: 'deleted', sender: null, text: '', image: null };
  cacheMessages(queryClient, message.channelId, [tombstone]);
  invalidateQueries(queryClient, queryKeys.channels);
}
