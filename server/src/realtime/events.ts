import { z } from 'zod';
import { responseIdSchema } from '../lib/schemas.ts';

/** Frames that name a changed resource. A client that shows the resource fetches it again. */
export const changeFrameSchemas = [
  z.object({ type: z.literal('game.updated'), gameId: responseIdSchema, status: z.enum(['live', 'final', 'deleted']) }),
  z.object({ type: z.literal('highlights.updated'), gameId: responseIdSchema }),
  z.object({ type: z.literal('run.updated'), runId: responseIdSchema, squadId: responseIdSchema }),
  z.object({ type: z.literal('season.updated'), seasonId: responseIdSchema, squadId: responseIdSchema }),
  z.object({ type: z.literal('squad.updated'), squadId: responseIdSchema }),
  z.object({ type: z.literal('friends.updated') }),
  z.object({ type: z.literal('channel.updated'), channelId: responseIdSchema }),
  z.object({ type: z.literal('notification.new'), notificationId: responseIdSchema }),
  z.object({ type: z.literal('notifications.updated') }),
] as const;

export type ChangeFrame = z.infer<(typeof changeFrameSchemas)[number]>;

/** Names a stored message. The delivering instance loads it and sends it in a frame of the same type. */
export interface MessageChange {
  type: 'message.new' | 'message.deleted';
  channelId: string;
  sequenceNumber: number;
}

/** Closes each socket of the audience whose auth token no longer exists. */
interface TokenRevocation {
  type: 'token.revoked';
}

/** The recipients are `userIds` plus the members that `squadId` has at delivery time. */
export interface Audience {
  squadId?: string | null;
  /** At most 150 ids: a NOTIFY payload holds 8,000 bytes. */
  userIds?: string[];
}

export interface RealtimeEvent {
  audience: Audience;
  change: ChangeFrame | MessageChange | TokenRevocation;
}
