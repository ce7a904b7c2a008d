import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import {
  dateSchema,
  idSchema,
  lineSchema,
  responseDateSchema,
  responseIdSchema,
  responseTimestampSchema,
  sportSchema,
} from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';
import { winLossRecordSchema } from '../../lib/winLossRecord.ts';

const standingSchema = winLossRecordSchema
  .extend({
    rank: z.int().describe('Players with equal wins, win percentage and games share a rank.'),
    user: userSummarySchema.nullable().describe('Null for a user who was deleted after the season ended.'),
  })
  .meta({ id: 'Standing' });

const seasonProgressSchema = z
  .object({
    phase: z
      .enum(['upcoming', 'in_progress', 'overdue'])
      .describe('`upcoming` before `startsOn`; `overdue` after `endsOn`.'),
    remainingDayCount: z.int().describe('The days from today to `endsOn`: 0 on the last day and after it.'),
    elapsedFraction: z.number().describe('The share of the days that are over, from 0 to 1.'),
  })
  .meta({ id: 'SeasonProgress' });

export const seasonSummarySchema = z
  .object({
    id: responseIdSchema,
    squadId: responseIdSchema,
    squadName: z.string(),
    name: z.string(),
    sport: sportSchema.nullable().describe('Null when the season covers every sport.'),
    startsOn: responseDateSchema,
    endsOn: responseDateSchema,
    status: z.enum(['active', 'ended']),
    endedAt: responseTimestampSchema.nullable(),
    gameCount: z.int(),
    progress: seasonProgressSchema.nullable().describe("As of today in the squad's time zone. Null once ended."),
    championUserId: responseIdSchema.nullable(),
    champion: standingSchema.nullable().describe('Null while active, and for a season that ended without standings.'),
  })
  .meta({ id: 'SeasonSummary' });

export const seasonSchema = seasonSummarySchema
  .extend({
    standings: z
      .array(standingSchema)
      .describe('Every user who played in the season, by wins, then win percentage, then fewer games.'),
    liveGameCount: z.int().describe('The live games that fit the season, which ending it now would leave out.'),
  })
  .meta({ id: 'Season' });

export const activeSeasonResponseSchema = z.object({ season: seasonSchema.nullable() });

const seasonFieldsSchema = z.object({
  name: lineSchema.min(1).max(LIMITS.season.maxNameLength),
  sport: sportSchema.nullable().optional().describe('Limits the season to one sport. With null, every sport counts.'),
  startsOn: dateSchema,
  endsOn: dateSchema.describe('`startsOn` or a later date.'),
});

export const newSeasonSchema = seasonFieldsSchema.extend({ id: idSchema, squadId: idSchema });

export const seasonUpdateSchema = seasonFieldsSchema.partial();

export const endSeasonBodySchema = z.object({
  championUserId: idSchema.nullable().describe('A user in the standings. Null only when the standings are empty.'),
});

export type Standing = z.infer<typeof standingSchema>;
export type SeasonProgress = z.infer<typeof seasonProgressSchema>;
export type SeasonSummary = z.infer<typeof seasonSummarySchema>;
export type Season = z.infer<typeof seasonSchema>;
export type SeasonFields = z.infer<typeof seasonFieldsSchema>;
export type NewSeason = z.infer<typeof newSeasonSchema>;
export type SeasonUpdate = z.infer<typeof seasonUpdateSchema>;
