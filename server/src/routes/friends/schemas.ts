import { z } from 'zod';
import { pageQuerySchema } from '../../lib/pagination.ts';
import { idSchema, responseTimestampSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';
import { winLossRecordSchema } from '../../lib/winLossRecord.ts';

export const friendRequestQuerySchema = pageQuerySchema.extend({ direction: z.enum(['incoming', 'outgoing']) });

export const friendRequestBodySchema = z.object({ userId: idSchema });

export const friendRequestSchema = z
  .object({ user: userSummarySchema, createdAt: responseTimestampSchema })
  .meta({ id: 'FriendRequest' });

export const friendshipSchema = z
  .object({
    status: z.enum(['pending', 'accepted']).describe('`accepted` when the other user had sent a request too.'),
  })
  .meta({ id: 'Friendship' });

export const leaderboardEntrySchema = winLossRecordSchema
  .extend({
    user: userSummarySchema,
    rank: z.int().nullable().describe('Equal win percentages share a rank. Null while `missingGameCount` is above 0.'),
    missingGameCount: z.int().describe('The number of further games that the player needs to be ranked.'),
  })
  .meta({ id: 'LeaderboardEntry' });

export type FriendRequestQuery = z.infer<typeof friendRequestQuerySchema>;
export type FriendshipStatus = z.infer<typeof friendshipSchema>['status'];
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
