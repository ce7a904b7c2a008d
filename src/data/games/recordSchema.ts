import * as v from 'valibot';
import type { Game, Sport } from '@domain/generated/api';
import type { RequestErrorCode } from '../api/errors';
import type { GameRecord } from './gameRecord';

const teamSchema = v.picklist(['A', 'B']);
const statusSchema = v.picklist(['live', 'final']);
const nullableStringSchema = v.nullable(v.string());

/** A newer server can send a sport that this version of the app does not know. */
export const sportSchema = v.custom<Sport>(value => typeof value === 'string');

export const rejectionCodeSchema = v.nullable(v.custom<RequestErrorCode>(value => typeof value === 'string'));

export const userSchema = v.object({
  id: v.string(),
  handle: v.string(),
  displayName: v.string(),
  avatarUrl: nullableStringSchema,
});

export const playerSchema = v.object({
  id: v.string(),
  team: teamSchema,
  user: v.nullable(userSchema),
  guestId: nullableStringSchema,
  guestName: nullableStringSchema,
  isDeletedUser: v.boolean(),
});

const eventSchema = v.object({
  id: v.string(),
  sequenceNumber: v.number(),
  playerRef: nullableStringSchema,
  statKey: v.string(),
  team: teamSchema,
  points: v.number(),
  atSec: v.number(),
});

const gameSchema: v.GenericSchema<Game> = v.object({
  id: v.string(),
  sport: sportSchema,
  status: statusSchema,
  hostId: nullableStringSchema,
  host: v.nullable(userSchema),
  squadId: nullableStringSchema,
  squadName: nullableStringSchema,
  runId: nullableStringSchema,
  seasonId: nullableStringSchema,
  scoreA: v.number(),
  scoreB: v.number(),
  winner: v.nullable(v.picklist(['A', 'B', 'tie'])),
  targetScore: v.nullable(v.number()),
  winByTwo: v.boolean(),
  startedAt: v.string(),
  endedAt: nullableStringSchema,
  elapsedSec: v.number(),
  editableUntil: nullableStringSchema,
  revision: v.number(),
  timer: v.object({ accumulatedSec: v.number(), runningSince: nullableStringSchema }),
  players: v.array(playerSchema),
  events: v.array(eventSchema),
  canRemoveSelf: v.boolean(),
});

export const gameRecordSchema: v.GenericSchema<GameRecord> = v.object({
  game: gameSchema,
  serverStatus: v.nullable(statusSchema),
  unsentRevisions: v.array(v.object({ revision: v.number(), players: v.array(playerSchema) })),
  unsentEventIds: v.array(v.string()),
  unsentDeletedEventIds: v.array(v.string()),
  isDeleted: v.boolean(),
  rejectionCode: rejectionCodeSchema,
});
