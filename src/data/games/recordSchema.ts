import { z } from 'zod';
import type { Game } from '@domain/generated/api';
import { SPORTS } from '@domain/generated/catalog';
import type { RequestErrorCode } from '../api/errors';
import type { GameRecord } from './gameRecord';

const teamSchema = z.enum(['A', 'B']);
const statusSchema = z.enum(['live', 'final']);
const nullableStringSchema = z.string().nullable();

export const rejectionCodeSchema = z.custom<RequestErrorCode>(value => typeof value === 'string').nullable();

export const userSchema = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: nullableStringSchema,
});

export const playerSchema = z.object({
  id: z.string(),
  team: teamSchema,
  user: userSchema.nullable(),
  guestId: nullableStringSchema,
  guestName: nullableStringSchema,
  isDeletedUser: z.boolean(),
});

const eventSchema = z.object({
  id: z.string(),
  sequenceNumber: z.number(),
  playerRef: nullableStringSchema,
  statKey: z.string(),
  team: teamSchema,
  points: z.number(),
  atSec: z.number(),
});

const gameSchema: z.ZodType<Game> = z.object({
  id: z.string(),
  sport: z.enum(SPORTS),
  status: statusSchema,
  hostId: nullableStringSchema,
  host: userSchema.nullable(),
  squadId: nullableStringSchema,
  squadName: nullableStringSchema,
  runId: nullableStringSchema,
  seasonId: nullableStringSchema,
  scoreA: z.number(),
  scoreB: z.number(),
  winner: z.enum(['A', 'B', 'tie']).nullable(),
  targetScore: z.number().nullable(),
  winByTwo: z.boolean(),
  startedAt: z.string(),
  endedAt: nullableStringSchema,
  elapsedSec: z.number(),
  editableUntil: nullableStringSchema,
  revision: z.number(),
  timer: z.object({ accumulatedSec: z.number(), runningSince: nullableStringSchema }),
  players: z.array(playerSchema),
  events: z.array(eventSchema),
  canRemoveSelf: z.boolean(),
});

export const gameRecordSchema: z.ZodType<GameRecord> = z.object({
  game: gameSchema,
  serverStatus: statusSchema.nullable(),
  unsentRevisions: z.array(z.object({ revision: z.number(), players: z.array(playerSchema) })),
  unsentEventIds: z.array(z.string()),
  unsentDeletedEventIds: z.array(z.string()),
  isDeleted: z.boolean(),
  rejectionCode: rejectionCodeSchema,
});
