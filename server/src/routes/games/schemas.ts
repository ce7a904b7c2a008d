import { z } from 'zod';
import {
  outcomeSchema,
  responseIdSchema,
  responseTimestampSchema,
  sportSchema,
  teamSchema,
} from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';

export const gameStatusSchema = z.enum(['live', 'final']).meta({ id: 'GameStatus' });

const winnerSchema = z.enum(['A', 'B', 'tie']).meta({ id: 'GameWinner' });

const gameTimerSchema = z
  .object({ accumulatedSec: z.int(), runningSince: responseTimestampSchema.nullable().describe('Null while paused.') })
  .meta({ id: 'GameTimer' });

const gamePlayerSchema = z
  .object({
    id: responseIdSchema,
    team: teamSchema,
    user: userSummarySchema.nullable(),
    guestId: responseIdSchema.nullable(),
    guestName: z.string().nullable().describe('Null for a user and for an unnamed guest.'),
    isDeletedUser: z.boolean(),
  })
  .meta({ id: 'GamePlayer' });

const statEventSchema = z
  .object({
    id: responseIdSchema,
    sequenceNumber: z.int(),
    playerRef: responseIdSchema.nullable(),
    statKey: z.string(),
    team: teamSchema,
    points: z.int(),
    atSec: z.int(),
  })
  .meta({
    id: 'StatEvent',
    description: "`team` is credited with `points`. For an own goal it is not the player's team.",
  });

const gameFieldsSchema = z.object({
  id: responseIdSchema,
  sport: sportSchema,
  status: gameStatusSchema,
  hostId: responseIdSchema.nullable().describe('Null once the host has deleted their account.'),
  squadId: responseIdSchema.nullable(),
  squadName: z.string().nullable().describe('Null unless the viewer is a member of the squad.'),
  runId: responseIdSchema.nullable(),
  seasonId: responseIdSchema.nullable(),
  scoreA: z.int(),
  scoreB: z.int(),
  winner: winnerSchema.nullable().describe('Null while the game is live.'),
  targetScore: z.int().nullable(),
  winByTwo: z.boolean(),
  startedAt: responseTimestampSchema,
});

export const gameSchema = gameFieldsSchema
  .extend({
    host: userSummarySchema.nullable(),
    endedAt: responseTimestampSchema.nullable(),
    elapsedSec: z.int().describe('The duration of a final game. A live game has `timer`.'),
    editableUntil: responseTimestampSchema.nullable().describe('Null while the game is live.'),
    revision: z.int(),
    timer: gameTimerSchema,
    players: z.array(gamePlayerSchema).describe('In draft order.'),
    events: z.array(statEventSchema).describe('Ordered by `sequenceNumber`, then `id`.'),
    canRemoveSelf: z.boolean().describe('Whether the viewer may call `DELETE /games/{id}/players/me`.'),
  })
  .meta({ id: 'Game' });

const gameSubjectSchema = z
  .object({
    team: teamSchema,
    outcome: outcomeSchema.nullable().describe('Null while the game is live.'),
    points: z.int().nullable().describe('Null while the game is live.'),
    statCounts: z.record(z.string(), z.int()).describe('Event count by `statKey`. Empty while the game is live.'),
  })
  .meta({ id: 'GameSubject' });

export const gameListItemSchema = gameFieldsSchema
  .extend({
    subject: gameSubjectSchema
      .nullable()
      .describe('The `userId` of the query, or else the viewer. Null unless they played.'),
    otherPlayerName: z
      .string()
      .nullable()
      .describe(
        "A teammate of the subject, or else another player: a user's first name or a guest's name. Null when `squadName` is set.",
      ),
    isOtherPlayerOpponent: z.boolean().describe('Whether `otherPlayerName` names an opponent of the subject.'),
  })
  .meta({ id: 'GameListItem' });

export type GameListItem = z.infer<typeof gameListItemSchema>;
export type GameStatus = z.infer<typeof gameStatusSchema>;
export type GameTimer = z.infer<typeof gameTimerSchema>;
export type GamePlayer = z.infer<typeof gamePlayerSchema>;
export type Game = z.infer<typeof gameSchema>;
