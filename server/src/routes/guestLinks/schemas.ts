import { z } from 'zod';
import { pageQuerySchema } from '../../lib/pagination.ts';
import { idSchema, responseIdSchema, responseTimestampSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';

export const guestSchema = z
  .object({
    guestId: responseIdSchema,
    guestName: z.string(),
    gameCount: z.int().describe("The guest's games that the viewer hosted or that belong to the viewer's squads."),
    lastPlayedAt: responseTimestampSchema.describe("The start of the guest's latest game that the viewer hosted."),
    pendingLinkId: responseIdSchema.nullable().describe("The viewer's unanswered offer of this guest's games."),
  })
  .meta({ id: 'Guest' });

export const guestLinkSchema = z
  .object({
    id: responseIdSchema,
    status: z.enum(['pending', 'accepted', 'cancelled']),
    host: userSummarySchema,
    user: userSummarySchema,
    guestId: responseIdSchema,
    guestName: z.string(),
    gameCount: z.int().describe('The number of games that accepting moves, or has moved, to `user`.'),
    createdAt: responseTimestampSchema,
  })
  .meta({ id: 'GuestLink' });

export const newGuestLinkSchema = z.object({ id: idSchema, guestId: idSchema, userId: idSchema });

export const guestLinkQuerySchema = pageQuerySchema.extend({ direction: z.enum(['incoming', 'outgoing']) });

export type Guest = z.infer<typeof guestSchema>;
export type GuestLink = z.infer<typeof guestLinkSchema>;
export type NewGuestLink = z.infer<typeof newGuestLinkSchema>;
export type GuestLinkQuery = z.infer<typeof guestLinkQuerySchema>;
