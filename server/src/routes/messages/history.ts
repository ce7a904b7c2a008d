import { hash } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import type { UrlSigner } from '../../lib/urlSigner.ts';
import { requireChannel, type ChannelState } from './channelQueries.ts';
import { listMessages, type SequenceRange } from './queries.ts';
import { toMessage, toTombstone } from './responses.ts';
import type { MessagePage, MessagePageQuery } from './schemas.ts';

/** Sequence numbers have no gaps, so a page's bounds follow from the query alone. */
function getPageRange(
  { after, before = Infinity, limit }: MessagePageQuery,
  lastSequenceNumber: number,
): SequenceRange & Pick<MessagePage, 'nextCursor'> {
  if (after !== undefined) {
    const first = Math.min(after, lastSequenceNumber) + 1;
    const last = Math.min(after + limit, lastSequenceNumber);
    return { first, last, nextCursor: last < lastSequenceNumber ? String(last) : null };
  }
  const last = Math.min(before - 1, lastSequenceNumber);
  const first = Math.max(last - limit + 1, 1);
  return { first, last, nextCursor: first > 1 ? String(first) : null };
}

function getHistoryVersion(urlSigner: UrlSigner, { revision, blockedUserIds }: ChannelState): string {
  // Every signed URL is renewed at the same time, so one sample stands for the image URLs of all messages.
  const sampleSignedUrl = urlSigner.signPath('/');
  return hash('sha256', JSON.stringify([revision, blockedUserIds, sampleSignedUrl]), 'base64url');
}

export async function getMessagePage(
  { database, urlSigner }: Dependencies,
  channelId: string,
  viewerId: string,
  query: MessagePageQuery,
): Promise<MessagePage> {
  // The revision is read before the messages, so a concurrent deletion always changes a later historyVersion.
  const channel = await requireChannel(database, channelId, viewerId);
  const range = getPageRange(query, channel.lastSequenceNumber);
  const rows = await listMessages(database, channelId, range, [viewerId]);
  return {
    items: rows.map(row => (row.blockingViewerIds.includes(viewerId) ? toTombstone(row) : toMessage(urlSigner, row))),
    nextCursor: range.nextCursor,
    historyVersion: getHistoryVersion(urlSigner, channel),
  };
}
