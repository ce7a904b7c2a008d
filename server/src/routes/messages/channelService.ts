import type { Dependencies } from '../../dependencies.ts';
import { clearChatNotifications } from '../notifications/service.ts';
import { advanceReadPosition, requireChannel, updateMuteSetting } from './channelQueries.ts';

interface ChannelMember {
  channelId: string;
  userId: string;
}

function publishChannelUpdate({ eventPublisher }: Dependencies, { channelId, userId }: ChannelMember): void {
  eventPublisher.publishEvent({ audience: { userIds: [userId] }, change: { type: 'channel.updated', channelId } });
}

/** The position never moves back, and never past the last message. */
export async function setReadPosition(
  dependencies: Dependencies,
  member: ChannelMember,
  sequenceNumber: number,
): Promise<void> {
  const { database } = dependencies;
  const { squadId, lastSequenceNumber } = await requireChannel(database, member.channelId, member.userId);
  if (await advanceReadPosition(database, squadId, member.userId, Math.min(sequenceNumber, lastSequenceNumber))) {
    publishChannelUpdate(dependencies, member);
  }
  await clearChatNotifications(dependencies, squadId, member.userId);
}

export async function setChannelMuted(
  dependencies: Dependencies,
  member: ChannelMember,
  isMuted: boolean,
): Promise<void> {
  const { database } = dependencies;
  const { squadId } = await requireChannel(database, member.channelId, member.userId);
  await updateMuteSetting(database, squadId, member.userId, isMuted);
  publishChannelUpdate(dependencies, member);
}
