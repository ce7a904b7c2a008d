import type { Highlight, ReelHighlight, UserSummary } from '@domain/generated/api';
import { isClipInSource, type HighlightSource } from '@domain/highlights';
import type { RecordsById } from '../sync/recordStore';
import type { ClipUris } from './clipFiles';
import type { ClipRecord } from './clipRecord';

export type ServerHighlight = Highlight & Partial<ReelHighlight>;

/** A highlight on the server, or a clip that only this phone has. */
export interface ListedHighlight extends Omit<Highlight, 'uploadState' | 'videoUrl' | 'thumbnailUrl'> {
  /** Null when the phone's file is missing, as is `thumbnailUrl`. */
  videoUrl: string | null;
  thumbnailUrl: string | null;
  /** Pinned by the owner of the list: the signed-in user, except in another user's reel. */
  isPinnedByOwner: boolean;
  /** Null once the server has the clip. */
  localClip: ClipRecord | null;
}

interface LocalClips {
  records: RecordsById<ClipRecord>;
  getClipUris: (clipId: string) => ClipUris;
}

function toListedClip(record: ClipRecord, uris: ClipUris, uploader: UserSummary): ListedHighlight {
  const { id, game, taggedUsers, durationSec, recordedAt } = record;
  return {
    id,
    game,
    taggedUsers,
    durationSec,
    recordedAt,
    uploader,
    videoUrl: uris.videoUri,
    thumbnailUrl: uris.thumbnailUri,
    isPinned: false,
    isPinnedByOwner: false,
    localClip: record,
  };
}

/**
 * Adds the phone's clips to `serverItems`: last in a game, which is in recording order, and first in a reel.
 * Returns undefined while there is neither a response nor a clip to show.
 */
export function mergeHighlights(
  serverItems: ServerHighlight[] | undefined,
  { records, getClipUris }: LocalClips,
  source: HighlightSource,
  viewer: UserSummary,
): ListedHighlight[] | undefined {
  const localItems = Object.values(records)
    .filter(record => !record.isDiscarded && isClipInSource(record, source, viewer.id))
    .sort((first, second) => Date.parse(first.recordedAt) - Date.parse(second.recordedAt))
    .map(record => toListedClip(record, getClipUris(record.id), viewer));
  if (!serverItems && localItems.length === 0) {
    return undefined;
  }

  const isOtherReel = source.type === 'reel' && source.userId !== viewer.id;
  const uploadedItems = (serverItems ?? [])
    .filter(item => !(item.id in records))
    .map(item => ({
      ...item,
      isPinnedByOwner: isOtherReel ? item.isPinnedByOwner === true : item.isPinned,
      localClip: null,
    }));
  return source.type === 'game' ? [...uploadedItems, ...localItems] : [...localItems.reverse(), ...uploadedItems];
}

/** Counts the highlights that use up the limit of `uploaderId`. A rejected clip does not. */
export function countUsedHighlights(highlights: ListedHighlight[], uploaderId: string): number {
  return highlights.filter(({ uploader, localClip }) => uploader.id === uploaderId && !localClip?.rejectionCode).length;
}
