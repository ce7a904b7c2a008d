import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { idSchema, lineSchema, responseIdSchema, responseTimestampSchema, sportSchema } from '../../lib/schemas.ts';
import { timeZoneSchema } from '../../lib/timeZones.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';
import { winLossRecordSchema } from '../../lib/winLossRecord.ts';

const squadNameSchema = lineSchema.min(LIMITS.squad.minNameLength).max(LIMITS.squad.maxNameLength);
const squadRoleSchema = z.enum(['admin', 'member']).meta({ id: 'SquadRole' });

export const squadSchema = z
  .object({
    id: responseIdSchema,
    name: z.string(),
    photoUrl: z.string().nullable(),
    sport: sportSchema.nullable().describe('The sport of the most recent game. Null before the first game.'),
    memberCount: z.int(),
    role: squadRoleSchema.describe('The role of the signed-in user.'),
    timeZone: z.string(),
    chatChannelId: responseIdSchema,
    inviteCode: z.string(),
    inviteUrl: z.string(),
    createdAt: responseTimestampSchema,
  })
  .meta({ id: 'Squad' });

export const newSquadSchema = z.object({
  id: idSchema,
  name: squadNameSchema,
  timeZone: timeZoneSchema,
  photoImageId: idSchema.nullable().optional().describe('An image that the signed-in user uploaded.'),
});

export const squadUpdateSchema = newSquadSchema.omit({ id: true }).partial();

export const squadMemberSchema = z
  .object({ user: userSummarySchema, role: squadRoleSchema, joinedAt: responseTimestampSchema })
  .meta({ id: 'SquadMember' });

export const squadUserParamsSchema = z.object({ id: idSchema, userId: idSchema });
export const memberUpdateSchema = z.object({ role: squadRoleSchema });

const squadContributorSchema = winLossRecordSchema
  .pick({ gameCount: true, winCount: true })
  .extend({
    user: userSummarySchema,
    pointsPerGame: z.number().nullable().describe('Null when `averagedGameCount` is 0.'),
    averagedGameCount: z.int().describe('The games that count toward `pointsPerGame`.'),
    isRanked: z
      .boolean()
      .describe(`True when \`averagedGameCount\` is at least ${LIMITS.squad.minTopScorerGameCount}.`),
  })
  .meta({ id: 'SquadContributor' });

export const squadStatsSchema = z
  .object({
    sports: z.array(sportSchema).describe('Every sport with a final game, most played first. Ignores the filter.'),
    gameCount: z.int(),
    totalPoints: z.int().describe('The sum of the scores of both teams.'),
    maxWinCount: z.int().describe('The most wins of any current member.'),
    contributors: z
      .array(squadContributorSchema)
      .describe('Current members with a game, by points per game. Ranked members come before the others.'),
    topScorer: squadContributorSchema.nullable().describe('Null until a ranked contributor has scored.'),
  })
  .meta({ id: 'SquadStats' });

export type Squad = z.infer<typeof squadSchema>;
export type NewSquad = z.infer<typeof newSquadSchema>;
export type SquadUpdate = z.infer<typeof squadUpdateSchema>;
export type SquadMember = z.infer<typeof squadMemberSchema>;
export type SquadContributor = z.infer<typeof squadContributorSchema>;
export type SquadStats = z.infer<typeof squadStatsSchema>;
