import type { ResizeOptions } from 'sharp';
import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../lib/errors.ts';
import { encodeImage } from '../../lib/images.ts';
import { requireNoTombstone } from '../games/guards.ts';
import { lockGame } from '../games/locks.ts';
import { isGameVisible, type GameRequest, type GameState } from '../games/queries.ts';
import { createNotifications } from '../notifications/service.ts';
import { measureClipDuration } from './clipFile.ts';
import { getClipKey, getThumbnailKey } from './highlightRow.ts';
import type { NewHighlight } from './schemas.ts';
import { publishHighlightUpdates } from './service.ts';
import type { ClipDestination } from './uploadBody.ts';
import {
  countActiveHighlights,
  findUpload,
  getPlanLimits,
  insertReelEntries,
  listTaggedUserIds,
  markUploaded,
  markUploadFailed,
  upsertPendingHighlight,
  type PlanLimits,
  type UploadRow,
  type UploadScope,
} from './uploadQueries.ts';

interface ValidatedFiles {
  clipPath: string;
  durationSec: number;
  thumbnail: Buffer;
}

const THUMBNAIL_SIZE: ResizeOptions = { width: 720, height: 720, fit: 'inside', withoutEnlargement: true };

async function requireHostOrPlayer(
  transaction: Transaction,
  game: GameState | undefined,
  request: GameRequest,
): Promise<void> {
  const { gameId, userId } = request;
  if (game?.participantIds.includes(userId)) {
    return;
  }
  if (await isGameVisible(transaction, request)) {
    throw new ApiError('forbidden', `user ${userId} is not the host or a player of game ${gameId}`);
  }
  await requireNoTombstone(transaction, request);
  throw createNotFoundError('game', gameId);
}

/** The caller holds the lock on the game. */
async function requireCountBelowLimit(transaction: Transaction, scope: UploadScope, limits: PlanLimits): Promise<void> {
  if ((await countActiveHighlights(transaction, scope)) >= limits.maxHighlightsPerGame) {
    const message = `at most ${limits.maxHighlightsPerGame} highlights per uploader`;
    throw createFieldError('gameId', message, 'highlight_limit_reached');
  }
}

function requireDurationWithinLimit(fieldName: string, durationSec: number, limits: PlanLimits): void {
  if (durationSec > limits.maxClipDurationSec + LIMITS.highlight.durationToleranceSec) {
    throw createFieldError(fieldName, `exceeds ${limits.maxClipDurationSec} seconds`, 'clip_too_long');
  }
}

/** A repeated request keeps the stored fields and tags, and makes a failed highlight pending again. */
export function createHighlight(
  { database, clock }: Dependencies,
  uploaderId: string,
  highlight: NewHighlight,
): Promise<void> {
  const { id, gameId, durationSec } = highlight;
  const scope = { gameId, uploaderId };
  const now = clock.getCurrentTime();

  return database.runTransaction(async transaction => {
    const game = await lockGame(transaction, gameId);
    const stored = await findUpload(transaction, id);
    const isRepeated = stored?.gameId === gameId && stored.uploaderId === uploaderId;
    if (isRepeated && stored.uploadState === 'uploaded') {
      return;
    }

    await requireHostOrPlayer(transaction, game, { gameId, userId: uploaderId });
    const limits = await getPlanLimits(transaction, scope, now);
    requireDurationWithinLimit('durationSec', durationSec, limits);
    if (!stored || stored.uploadState === 'failed') {
      await requireCountBelowLimit(transaction, scope, limits);
    }
    if (!(await upsertPendingHighlight(transaction, uploaderId, highlight, now))) {
      throw new ApiError('id_in_use', `highlight ${id} belongs to another user or game`);
    }
    if (!isRepeated) {
      await insertReelEntries(transaction, uploaderId, highlight);
    }
  });
}

/** Files are stored while the row is locked, so that a concurrent deletion's job finds them. */
function commitUpload(
  { database, clock, mediaStore }: Dependencies,
  upload: UploadRow,
  limits: PlanLimits,
  { clipPath, durationSec, thumbnail }: ValidatedFiles,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await lockGame(transaction, upload.gameId);
    const current = await findUpload(transaction, upload.id);
    if (current?.uploadState === 'uploaded') {
      return;
    }
    if (current?.uploadState === 'failed') {
      await requireCountBelowLimit(transaction, upload, limits);
    }
    if (!(await markUploaded(transaction, upload.id, durationSec))) {
      throw createNotFoundError('highlight', upload.id);
    }
    await createNotifications(transaction, {
      kind: 'tagged',
      gameId: upload.gameId,
      userIds: await listTaggedUserIds(transaction, upload.id),
      actorId: upload.uploaderId,
      createdAt: clock.getCurrentTime(),
    });
    await mediaStore.storeFile(getThumbnailKey(upload.id), thumbnail);
    await mediaStore.commitFile(clipPath, getClipKey(upload.id));
  });
}

/**
 * `readBody` writes the clip to its destination and returns the thumbnail. It is not called for a highlight that is
 * already uploaded, whose files never change.
 */
export async function storeUpload(
  dependencies: Dependencies,
  highlightId: string,
  readBody: (destination: ClipDestination) => Promise<Buffer>,
): Promise<void> {
  const { database, clock, mediaStore } = dependencies;
  const upload = await findUpload(database, highlightId);
  if (!upload) {
    throw createNotFoundError('highlight', highlightId);
  }
  if (upload.uploadState === 'uploaded') {
    return;
  }

  const limits = await getPlanLimits(database, upload, clock.getCurrentTime());
  try {
    await mediaStore.runWithTemporaryFile(async clipPath => {
      const thumbnailInput = await readBody({ clipPath, maxClipBytes: limits.maxClipBytes });
      const durationSec = await measureClipDuration(clipPath);
      requireDurationWithinLimit('clip', durationSec, limits);
      const { content: thumbnail } = await encodeImage(thumbnailInput, THUMBNAIL_SIZE, 'thumbnail');
      await commitUpload(dependencies, upload, limits, { clipPath, durationSec, thumbnail });
    });
  } catch (error) {
    await markUploadFailed(database, highlightId);
    throw error;
  }
  await publishHighlightUpdates(dependencies, [upload.gameId]);
}
