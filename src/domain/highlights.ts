import type { Highlight, Sport } from './generated/api';

export interface FilmRoomFilter {
  sport?: Sport;
  gameId?: string;
  taggedUserId?: string;
}

/** A list of highlights, which a grid shows and the player pages through. */
export type HighlightSource =
  { type: 'game'; gameId: string } | { type: 'reel'; userId: string } | { type: 'filmRoom'; filter: FilmRoomFilter };

/** The highlight that the player shows, and its last known index in the list. */
export interface HighlightSelection {
  id: string;
  index: number;
}

export function isUserTagged(highlight: Pick<Highlight, 'taggedUsers'>, userId: string): boolean {
  return highlight.taggedUsers.some(user => user.id === userId);
}

export function isInReel(highlight: Pick<Highlight, 'uploader' | 'taggedUsers'>, userId: string): boolean {
  return highlight.uploader.id === userId || isUserTagged(highlight, userId);
}

/** True for the lists that hold only the highlights that `userId` recorded or is tagged in. */
export function isOwnSource(source: HighlightSource, userId: string): boolean {
  return source.type === 'filmRoom' || (source.type === 'reel' && source.userId === userId);
}

/** Before its upload, a clip is listed only in its game and in the reel of `uploaderId`. */
export function isClipInSource(clip: Pick<Highlight, 'game'>, source: HighlightSource, uploaderId: string): boolean {
  return (
    (source.type === 'game' && source.gameId === clip.game.id) ||
    (source.type === 'reel' && source.userId === uploaderId)
  );
}

/** When the selected highlight has left the list, selects the one now at its index, or the last. -1 for an empty list. */
export function findSelectedIndex(highlights: Pick<Highlight, 'id'>[], selection: HighlightSelection): number {
  const index = highlights.findIndex(({ id }) => id === selection.id);
  return index === -1 ? Math.min(selection.index, highlights.length - 1) : index;
}
