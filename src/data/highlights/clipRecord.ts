import { z } from 'zod';
import type { Highlight } from '@domain/generated/api';
import { SPORTS } from '@domain/generated/catalog';
import type { RequestErrorCode } from '../api/errors';
import { rejectionCodeSchema, userSchema } from '../games/recordSchema';

/** A highlight that only this phone has. `game` is a snapshot, so that the clip outlives a discarded game. */
export interface ClipRecord extends Pick<Highlight, 'id' | 'game' | 'taggedUsers' | 'durationSec' | 'recordedAt'> {
  /** Null until an attempt has failed. */
  lastFailureTimeMs: number | null;
  /** Stops sending until the user retries or discards. */
  rejectionCode: RequestErrorCode | null;
  /** The files are deleted. The record stays until the server has deleted the highlight that an attempt may have created. */
  isDiscarded: boolean;
}

type ClipStatus = 'queued' | 'failed' | 'rejected';

export const clipRecordSchema: z.ZodType<ClipRecord> = z.object({
  id: z.string(),
  game: z.object({
    id: z.string(),
    sport: z.enum(SPORTS),
    status: z.enum(['live', 'final']),
    startedAt: z.string(),
    scoreA: z.number(),
    scoreB: z.number(),
    squadName: z.string().nullable(),
  }),
  taggedUsers: z.array(userSchema),
  durationSec: z.number(),
  recordedAt: z.string(),
  lastFailureTimeMs: z.number().nullable(),
  rejectionCode: rejectionCodeSchema,
  isDiscarded: z.boolean(),
});

export function getClipStatus({ rejectionCode, lastFailureTimeMs }: ClipRecord): ClipStatus {
  if (rejectionCode !== null) {
    return 'rejected';
  }
  return lastFailureTimeMs === null ? 'queued' : 'failed';
}

/** A clip whose attempt failed goes behind all others, so that it cannot block them. */
function compareSendOrder(first: ClipRecord, second: ClipRecord): number {
  return (
    (first.lastFailureTimeMs ?? 0) - (second.lastFailureTimeMs ?? 0) ||
    Date.parse(first.recordedAt) - Date.parse(second.recordedAt)
  );
}

export function findNextClip(
  records: ClipRecord[],
  isGameOnServer: (gameId: string) => boolean,
): ClipRecord | undefined {
  // The server counts a discarded clip towards its game's limit until it receives the deletion.
  const gameIdsWithDeletion = records.filter(record => record.isDiscarded).map(record => record.game.id);
  const isUploadable = ({ game, rejectionCode }: ClipRecord): boolean =>
    rejectionCode === null && isGameOnServer(game.id) && !gameIdsWithDeletion.includes(game.id);
  return records.filter(record => record.isDiscarded || isUploadable(record)).sort(compareSendOrder)[0];
}
