import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../lib/errors.ts';
import type { Page, PageQuery } from '../../lib/pagination.ts';
import { isGameVisible, listGameStates } from '../games/queries.ts';
import { createHighlightPage, toHighlight } from './highlightRow.ts';
import type { ReelEntryKey } from './pinQueries.ts';
import {
  clearTag,
  deleteHighlightRow,
  deleteReelEntry,
  findHighlight,
  hasProfile,
  listGameHighlightRows,
  listReelRows,
} from './queries.ts';
import type { Highlight, ReelHighlight } from './schemas.ts';

/** Throws not_found unless `viewerId` may see the highlight. */
export async function getHighlight(
  { database, clock, urlSigner }: Dependencies,
  viewerId: string,
  highlightId: string,
): Promise<Highlight> {
  const row = await findHighlight(database, { viewerId, now: clock.getCurrentTime() }, highlightId);
  if (!row) {
    throw createNotFoundError('highlight', highlightId);
  }
  return toHighlight(urlSigner, row);
}

export async function listGameHighlights(
  { database, clock, urlSigner }: Dependencies,
  viewerId: string,
  gameId: string,
  page: PageQuery,
): Promise<Page<Highlight>> {
  const rows = await listGameHighlightRows(database, { viewerId, now: clock.getCurrentTime() }, gameId, page);
  if (rows.length === 0 && !(await isGameVisible(database, { gameId, userId: viewerId }))) {
    throw createNotFoundError('game', gameId);
  }
  const highlights = rows.map(row => toHighlight(urlSigner, row));
  return createHighlightPage(highlights, page.limit);
}

export async function listReel(
  { database, clock, urlSigner }: Dependencies,
  viewerId: string,
  ownerId: string,
  page: PageQuery,
): Promise<Page<ReelHighlight>> {
  const rows = await listReelRows(database, { viewerId, now: clock.getCurrentTime() }, ownerId, page);
  if (rows.length === 0 && !(await hasProfile(database, ownerId))) {
    throw createNotFoundError('user', ownerId);
  }
  const highlights = rows.map(row => ({ ...toHighlight(urlSigner, row), isPinnedByOwner: row.isPinnedByOwner }));
  const pinCount = rows.filter(row => row.isPinnedByOwner).length;
  // A cursor is a position among the unpinned highlights, so a page never ends on a pin while more follow.
  return createHighlightPage(highlights, Math.max(page.limit, pinCount + 1));
}

export async function publishHighlightUpdates(
  { database, eventPublisher }: Dependencies,
  gameIds: string[],
): Promise<void> {
  for (const { id, squadId, participantIds } of await listGameStates(database, gameIds)) {
    eventPublisher.publishEvent({
      audience: { squadId, userIds: participantIds },
      change: { type: 'highlights.updated', gameId: id },
    });
  }
}

/** Deletes any user's highlight, with its tags and pins; a job deletes its files. */
export async function deleteHighlight(dependencies: Dependencies, highlightId: string): Promise<void> {
  const deletedRow = await deleteHighlightRow(dependencies.database, highlightId);
  if (deletedRow) {
    await publishHighlightUpdates(dependencies, [deletedRow.gameId]);
  }
}

export async function deleteOwnHighlight(
  dependencies: Dependencies,
  userId: string,
  highlightId: string,
): Promise<void> {
  const { uploader } = await getHighlight(dependencies, userId, highlightId);
  if (uploader.id !== userId) {
    throw new ApiError('forbidden', `highlight ${highlightId} was uploaded by user ${uploader.id}`);
  }
  await deleteHighlight(dependencies, highlightId);
}

/** The highlight leaves the user's reel and pins, unless the user uploaded it. */
export async function removeOwnTag(dependencies: Dependencies, key: ReelEntryKey): Promise<void> {
  const { uploader, game } = await getHighlight(dependencies, key.userId, key.highlightId);
  if (uploader.id === key.userId) {
    await clearTag(dependencies.database, key);
  } else {
    await deleteReelEntry(dependencies.database, key);
  }
  await publishHighlightUpdates(dependencies, [game.id]);
}
