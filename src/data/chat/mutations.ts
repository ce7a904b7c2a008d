import type { Channel } from '@domain/generated/api';
import { updateOptimistically } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';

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
