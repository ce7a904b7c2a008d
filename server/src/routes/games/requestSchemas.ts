import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { TEAM_POINTS_STAT_KEY } from '../../catalog/sports.ts';
import { pageQuerySchema } from '../../lib/pagination.ts';
import { idSchema, lineSchema, sportSchema, teamSchema, textSchema, timestampSchema } from '../../lib/schemas.ts';
import { gameStatusSchema } from './schemas.ts';

const MAX_DURATION_SEC = 2 ** 31 - 1;

const counterSchema = z.int32().min(0);

const durationSchema = z
  .number()
  .overwrite(seconds => Math.min(Math.max(Math.floor(seconds), 0), MAX_DURATION_SEC))
  .describe('Rounded down. A negative value is stored as 0.');

const pastTimestampSchema = timestampSchema.describe('A future time is clamped.');

const timerSchema = z.object({ accumulatedSec: durationSchema, runningSince: pastTimestampSchema.nullable() });

const draftedPlayerSchema = z
  .object({
    id: idSchema,
    team: teamSchema,
    userId: idSchema.nullish(),
    guestId: idSchema.nullish().describe('Defaults to `id` for a player with a `guestName`.'),
    guestName: lineSchema.min(1).max(LIMITS.name.maxLength).nullish(),
  })
  .refine(player => !(player.userId && (player.guestId || player.guestName)), {
    path: ['userId'],
    message: 'expected no userId together with guestId or guestName',
  })
  .overwrite(player => (player.guestName ? { ...player, guestId: player.guestId ?? player.id } : player))
  .describe('A user, a guest, or with neither a deleted user. A stored `id` keeps its stored user or guest.');

export type DraftedPlayer = z.infer<typeof draftedPlayerSchema>;

function hasUniqueValues(players: DraftedPlayer[], key: 'id' | 'userId' | 'guestId'): boolean {
  const values = players.flatMap(player => player[key] ?? []);
  return new Set(values).size === values.length;
}

function hasBothTeams(players: DraftedPlayer[]): boolean {
  return teamSchema.options.every(team => players.some(player => player.team === team));
}

const gameSettingsSchema = z.object({
  sport: sportSchema,
  startedAt: pastTimestampSchema,
  squadId: idSchema
    .nullish()
    .describe("Stored as null unless the host is a member or the game already has it. Defaults to the run's squad."),
  runId: idSchema.nullish().describe("Stored as null unless the run belongs to the game's squad."),
  targetScore: z.int().min(1).max(LIMITS.game.maxTargetScore).nullish(),
  winByTwo: z.boolean().optional(),
  players: z
    .array(draftedPlayerSchema)
    .max(LIMITS.game.maxPlayerCount)
    .refine(hasBothTeams, 'expected at least 1 player per team')
    .refine(players => hasUniqueValues(players, 'id'), 'expected each id once')
    .refine(players => hasUniqueValues(players, 'userId'), 'expected each userId once')
    .refine(players => hasUniqueValues(players, 'guestId'), 'expected each guestId once')
    .describe('In draft order.'),
});

export const newGameSchema = gameSettingsSchema.extend({
  id: idSchema,
  timer: timerSchema.optional().describe('By default the timer runs since `startedAt`.'),
});

export const gameUpdateSchema = gameSettingsSchema.extend({
  revision: counterSchema.describe('A new game has revision 0. An update that does not raise it is ignored.'),
  baseRevision: counterSchema
    .optional()
    .describe('The revision that the update was made from. When the game has another, the answer is `conflict`.'),
  timer: timerSchema.describe('Ignored for a final game.'),
});

const newEventSchema = z
  .object({
    id: idSchema,
    sequenceNumber: counterSchema,
    playerRef: idSchema.nullable().describe("A player's `id`. Null for a team event."),
    statKey: textSchema.max(LIMITS.name.maxLength),
    atSec: durationSchema,
    team: teamSchema.optional().describe('Required for a team event, otherwise ignored.'),
    points: z
      .int()
      .min(0)
      .max(LIMITS.game.maxTeamEventPoints)
      .optional()
      .describe('At least 1 for a team event, otherwise ignored.'),
  })
  .refine(event => (event.playerRef === null) === (event.statKey === TEAM_POINTS_STAT_KEY), {
    path: ['playerRef'],
    message: `expected null if and only if statKey is ${TEAM_POINTS_STAT_KEY}`,
  })
  .refine(event => event.playerRef ?? event.team, { path: ['team'], message: 'required for a team event' })
  .refine(event => event.playerRef ?? event.points, {
    path: ['points'],
    message: 'expected at least 1 for a team event',
  });

export const newEventsSchema = z.object({ events: z.array(newEventSchema).max(LIMITS.game.maxEventsPerRequest) });

export const eventParamsSchema = z.object({ id: idSchema, eventId: idSchema });

export const gameEndSchema = z.object({ endedAt: pastTimestampSchema, elapsedSec: durationSchema });

export const gameListQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional().describe('Games that this user plays in.'),
  squadId: idSchema.optional(),
  seasonId: idSchema.optional(),
  runId: idSchema.optional(),
  sport: sportSchema.optional(),
  status: gameStatusSchema.optional(),
});

export type GameListQuery = z.infer<typeof gameListQuerySchema>;
export type GameSettings = z.infer<typeof gameSettingsSchema>;
export type NewGame = z.infer<typeof newGameSchema>;
export type GameUpdate = z.infer<typeof gameUpdateSchema>;
export type NewEvent = z.infer<typeof newEventSchema>;
export type GameEnd = z.infer<typeof gameEndSchema>;
