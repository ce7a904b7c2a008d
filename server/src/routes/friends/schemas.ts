import { z } from 'zod';
import { pageQuerySchema } from '../../lib/pagination.ts';
import { idSchema, responseTimestampSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';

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

export type FriendRequestQuery = z.infer<typeof friendRequestQuerySchema>;
export type FriendshipStatus = z.infer<typeof friendshipSchema>['status'];
