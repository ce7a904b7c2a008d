import { getImageUrl } from '../../lib/images.ts';
import type { UrlSigner } from '../../lib/urlSigner.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import type { ChannelRow } from './channelQueries.ts';
import type { MessageRow } from './queries.ts';
import type { Channel, Message } from './schemas.ts';

export function toTombstone({ id, channelId, sequenceNumber, isDeleted, createdAt }: MessageRow): Message {
  const status = isDeleted ? 'deleted' : 'hidden';
  return { id, channelId, sequenceNumber, status, sender: null, text: '', image: null, createdAt };
}

export function toMessage(urlSigner: UrlSigner, row: MessageRow): Message {
  if (row.isDeleted) {
    return toTombstone(row);
  }
  return {
    id: row.id,
    channelId: row.channelId,
    sequenceNumber: row.sequenceNumber,
    status: 'visible',
    sender: row.sender && toUserSummary(urlSigner, row.sender),
    text: row.text,
    image: row.image && { ...row.image, url: getImageUrl(urlSigner, row.image.id) },
    createdAt: row.createdAt,
  };
}

export function toChannel(urlSigner: UrlSigner, row: ChannelRow): Channel {
  return { ...row.channel, lastMessage: row.id === null ? null : toMessage(urlSigner, row) };
}
