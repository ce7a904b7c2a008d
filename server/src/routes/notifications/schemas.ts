import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { idSchema, responseIdSchema, responseTimestampSchema, sportSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';

/** Counting stops here, so that its cost does not grow with the backlog. */
export const MAX_UNREAD_COUNT = 100;

export const unreadCountSchema = z.int().describe(`${MAX_UNREAD_COUNT} means ${MAX_UNREAD_COUNT} or more.`);

const notificationKindSchema = z
  .enum([
    'run_created',
    'run_changed',
    'run_cancelled',
    'waitlist_promoted',
    'friend_request',
    'squad_invite',
    'drafted',
    'tagged',
    'guest_link',
    'champion',
    'chat',
  ])
  .meta({ id: 'NotificationKind' });

export const notificationSchema = z
  .object({
    id: responseIdSchema,
    kind: notificationKindSchema,
    isRead: z.boolean(),
    createdAt: responseTimestampSchema,
    actor: userSummarySchema.nullable().describe('Null when no user caused it, or that account was deleted.'),
    squad: z.object({ id: responseIdSchema, name: z.string() }).nullable(),
    run: z
      .object({ id: responseIdSchema, sport: sportSchema, startsAt: responseTimestampSchema, locationText: z.string() })
      .nullable(),
    game: z.object({ id: responseIdSchema, sport: sportSchema }).nullable(),
    season: z.object({ id: responseIdSchema, name: z.string(), champion: userSummarySchema.nullable() }).nullable(),
  })
  .meta({ id: 'Notification' });

export const unreadCountResponseSchema = z.object({ unreadCount: unreadCountSchema });

const notificationIdsSchema = z.array(idSchema).max(LIMITS.page.maxSize);

export const markReadBodySchema = z.object({ ids: notificationIdsSchema.optional().describe('Omit it to mark all.') });
export const acknowledgeBodySchema = z.object({ ids: notificationIdsSchema });

export const notificationSettingsSchema = z
  .object({
    disabledKinds: z
      .array(notificationKindSchema)
      .max(notificationKindSchema.options.length)
      .overwrite(kinds => [...new Set(kinds)]),
  })
  .meta({ id: 'NotificationSettings' });

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
