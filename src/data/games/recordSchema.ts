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

const playerSchema = v.object({
  id: v.string(),
  team: teamSchema,
  user: v.nullable(userSchema),
  guestId: nullableStringSchema,
  guestName: nullableStringSchema,
  isDeletedUser: v.boolean(),
});

export const participantSchema = v.omit(playerSchema, ['team']);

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

const playerStateSchema = v.object({ id: v.string(), team: v.nullable(teamSchema), guestName: nullableStringSchema });
const squadAndRunSchema = v.object({ squadId: nullableStringSchema, runId: nullableStringSchema });

/** The defaults open a record from an earlier version of the app. */
const revisionSchema = v.object({
  revision: v.number(),
  players: v.array(playerSchema),
  changedPlayerIds: v.optional(v.array(v.string()), []),
  isSquadOrRunChanged: v.optional(v.boolean(), true),
  replacedPlayerStates: v.optional(v.array(playerStateSchema), []),
  replacedSquadsAndRuns: v.optional(v.array(squadAndRunSchema), []),
});

export const gameRecordSchema: v.GenericSchema<unknown, GameRecord> = v.object({
  game: gameSchema,
  serverStatus: v.nullable(statusSchema),
  serverRevision: v.optional(v.number()),
  unsentRevisions: v.array(revisionSchema),
  unsentEventIds: v.array(v.string()),
  unsentDeletedEventIds: v.array(v.string()),
  isDeleted: v.boolean(),
  rejectionCode: rejectionCodeSchema,
});
