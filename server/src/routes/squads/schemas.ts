import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { idSchema, lineSchema, responseIdSchema, responseTimestampSchema, sportSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';
import { timeZoneSchema } from './timeZones.ts';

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

export type Squad = z.infer<typeof squadSchema>;
export type NewSquad = z.infer<typeof newSquadSchema>;
export type SquadUpdate = z.infer<typeof squadUpdateSchema>;
export type SquadMember = z.infer<typeof squadMemberSchema>;
