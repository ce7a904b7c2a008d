import * as v from 'valibot';
import type { RecordedClip } from '@device/media';
import type { Highlight } from '@domain/generated/api';
import type { RequestErrorCode } from '../api/errors';
import { rejectionCodeSchema, sportSchema, userSchema } from '../games/recordSchema';

/** A highlight that only this phone has. `game` is a snapshot, so that the clip outlives a discarded game. */
export interface ClipRecord extends Pick<Highlight, 'id' | 'game' | 'taggedUsers' | 'durationSec' | 'recordedAt'> {
  /** Null until an attempt has failed. */
  lastFailureTimeMs: number | null;
  /** Stops sending until the user retries or discards. */
  rejectionCode: RequestErrorCode | null;
  /** The files are deleted. The record stays until the server has deleted the highlight that an attempt may have created. */
  isDiscarded: boolean;
}

export interface NewClip extends Pick<ClipRecord, 'id' | 'game' | 'taggedUsers' | 'recordedAt'> {
  recording: RecordedClip;
}

type ClipStatus = 'queued' | 'failed' | 'rejected';

export const clipRecordSchema: v.GenericSchema<ClipRecord> = v.object({
  id: v.string(),
  game: v.object({
    id: v.string(),
    sport: sportSchema,
    status: v.picklist(['live', 'final']),
    startedAt: v.string(),
    scoreA: v.number(),
    scoreB: v.number(),
    squadName: v.nullable(v.string()),
  }),
  taggedUsers: v.array(userSchema),
  durationSec: v.number(),
  recordedAt: v.string(),
  lastFailureTimeMs: v.nullable(v.number()),
  rejectionCode: rejectionCodeSchema,
  isDiscarded: v.boolean(),
});

export function createClipRecord({ id, game, recording, recordedAt, taggedUsers }: NewClip): ClipRecord {
  const { sport, status, startedAt, scoreA, scoreB, squadName } = game;
  return {
    id,
    game: { id: game.id, sport, status, startedAt, scoreA, scoreB, squadName },
    taggedUsers,
    durationSec: Math.max(Math.round(recording.durationSec), 1),
    recordedAt,
    lastFailureTimeMs: null,
    rejectionCode: null,
    isDiscarded: false,
  };
}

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
