import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { outcomeSchema, responseIdSchema, responseTimestampSchema, sportSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';
import { winLossRecordSchema } from '../../lib/winLossRecord.ts';

export const RECENT_OUTCOME_COUNT = 5;
export const MAX_HISTORY_POINT_COUNT = 30;
export const POINTS_STAT_KEY = 'points';

const careerRecordSchema = winLossRecordSchema
  .extend({ recentOutcomes: z.array(outcomeSchema).describe(`The last ${RECENT_OUTCOME_COUNT}, newest first.`) })
  .meta({ id: 'CareerRecord' });

const careerSplitSchema = careerRecordSchema
  .extend({
    sport: sportSchema,
    averagedGameCount: z.int().describe('Excludes games in which team events gave more than half of the points.'),
    pointsPerGame: z.number().nullable().describe('Null when `averagedGameCount` is 0.'),
    statsPerGame: z
      .record(z.string(), z.number().nullable())
      .describe('The average for every statKey of the sport. Each is null when `averagedGameCount` is 0.'),
  })
  .meta({ id: 'CareerSplit' });

export const careerSchema = z
  .object({
    overall: careerRecordSchema,
    splits: z.array(careerSplitSchema).describe('One per sport played, the most played first.'),
  })
  .meta({ id: 'Career' });

const streakSchema = z
  .object({ outcome: outcomeSchema, gameCount: z.int() })
  .meta({ id: 'Streak', description: 'Consecutive games with the same outcome.' });

const personalBestSchema = z
  .object({
    sport: sportSchema,
    statKey: z.string().describe(`A statKey of the sport, or \`${POINTS_STAT_KEY}\`.`),
    value: z.int(),
    startedAt: responseTimestampSchema,
    gameId: responseIdSchema.nullable().describe('The first game with this value. Null unless the viewer may see it.'),
  })
  .meta({ id: 'PersonalBest' });

const winPercentagePointSchema = z
  .object({ startedAt: responseTimestampSchema, gameCount: z.int(), winPercentage: z.number() })
  .meta({ id: 'WinPercentagePoint', description: 'The cumulative win percentage after `gameCount` games.' });

export const careerInsightsSchema = z
  .object({
    currentStreak: streakSchema.nullable(),
    longestWinStreak: streakSchema.nullable(),
    personalBests: z.array(personalBestSchema),
    winPercentageHistory: z
      .array(winPercentagePointSchema)
      .describe(
        `At most ${MAX_HISTORY_POINT_COUNT} points, oldest first, from the first win or loss to the last game.`,
      ),
    bestTeammate: z
      .object({ user: userSummarySchema, record: winLossRecordSchema })
      .nullable()
      .describe(`The highest win percentage in at least ${LIMITS.friends.minRankedGameCount} games on the same team.`),
    headToHead: z
      .object({ asTeammates: winLossRecordSchema, asOpponents: winLossRecordSchema })
      .nullable()
      .describe("The viewer's record with and against the user. Null on the viewer's own profile."),
  })
  .meta({ id: 'CareerInsights' });

export type Career = z.infer<typeof careerSchema>;
export type CareerInsights = z.infer<typeof careerInsightsSchema>;
export type CareerSplit = z.infer<typeof careerSplitSchema>;
export type PersonalBest = z.infer<typeof personalBestSchema>;
export type Streak = z.infer<typeof streakSchema>;
export type WinPercentagePoint = z.infer<typeof winPercentagePointSchema>;
