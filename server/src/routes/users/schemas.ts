import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { identifierSchema, idSchema, responseDateSchema, responseIdSchema, sportSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';
import { bannerColorSchema } from '../me/schemas.ts';

export const userIdParamsSchema = z.object({ userId: idSchema });

export const userSearchQuerySchema = z.object({
  handle: identifierSchema.min(LIMITS.search.minLength).describe('A handle prefix.'),
});

const relationshipSchema = z
  .enum(['self', 'none', 'request_sent', 'request_received', 'friends', 'blocked'])
  .meta({ id: 'Relationship', description: 'From the side of the viewer: `blocked` means blocked by the viewer.' });

const seasonTitleSchema = z
  .object({
    sport: sportSchema.nullable().describe('Null when the season covered every sport.'),
    startsOn: responseDateSchema,
    endsOn: responseDateSchema,
    season: z
      .object({ id: responseIdSchema, name: z.string(), squadId: responseIdSchema, squadName: z.string() })
      .nullable()
      .describe('Null unless the viewer is a member of the squad.'),
  })
  .meta({ id: 'SeasonTitle' });

export const userProfileSchema = userSummarySchema
  .extend({
    sports: z.array(sportSchema),
    isPro: z.boolean(),
    bannerColor: bannerColorSchema.nullable().describe('Null while `isPro` is false.'),
    friendCount: z.int(),
    relationship: relationshipSchema,
    titles: z.array(seasonTitleSchema).describe('The seasons that have this user as champion, newest first.'),
  })
  .meta({ id: 'UserProfile' });

export type UserProfile = z.infer<typeof userProfileSchema>;
