import sql from 'sql-template-tag';
import type { Dependencies } from '../../dependencies.ts';
import { incrementChannelRevisions } from './channelQueries.ts';

/** Makes clients fetch again the messages that carry the earlier name or avatar of `senderId`. */
export async function invalidateMessagesOfSender(
  { database, eventPublisher }: Dependencies,
  senderId: string,
): Promise<void> {
  const channels = await database.runTransaction(transaction =>
    incrementChannelRevisions(transaction, sql`messages.sender_id = ${senderId}`),
  );
  for (const { id, squadId } of channels) {
    eventPublisher.publishEvent({ audience: { squadId }, change: { type: 'channel.updated', channelId: id } });
  }
}
