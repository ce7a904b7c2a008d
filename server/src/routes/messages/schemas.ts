import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.ts';
import { idSchema, responseIdSchema, responseTimestampSchema, textSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';
import { imageSchema } from '../images/schemas.ts';
import { unreadCountSchema } from '../notifications/schemas.ts';

export const messageSchema = z
  .object({
    id: responseIdSchema,
    channelId: responseIdSchema,
    sequenceNumber: z.int().describe('Starts at 1 in each channel and has no gaps.'),
    status: z
      .enum(['visible', 'deleted', 'hidden'])
      .describe('`hidden`: the viewer blocked the sender. Only a `visible` message has a sender, text or image.'),
    sender: userSummarySchema.nullable(),
    text: z.string(),
    image: imageSchema.nullable(),
    createdAt: responseTimestampSchema,
  })
  .meta({ id: 'Message' });

export const newMessageBodySchema = z
  .object({ id: idSchema, text: textSchema.max(LIMITS.message.maxLength), imageId: idSchema.nullish() })
  .refine(({ text, imageId }) => text !== '' || imageId, { path: ['text'], error: 'expected text or an imageId' });

const sequenceNumberSchema = z.int32().min(0);
const sequenceNumberParameterSchema = z.coerce.number().pipe(sequenceNumberSchema).optional();

export const messagePageQuerySchema = z
  .object({
    after: sequenceNumberParameterSchema.describe('Returns the messages that follow this sequenceNumber.'),
    before: sequenceNumberParameterSchema.describe('Returns the messages that precede this sequenceNumber.'),
    limit: pageQuerySchema.shape.limit,
  })
  .refine(({ after, before }) => after === undefined || before === undefined, {
    path: ['before'],
    error: 'expected at most one of after and before',
  });

export const messagePageSchema = createPageSchema(messageSchema)
  .extend({
    historyVersion: z
      .string()
      .describe(
        'Changes when messages fetched earlier may be stale: after a deletion, a block, an unblock, a change of ' +
          "a sender's name or avatar, or a renewal of image URLs. A client that holds messages of another version " +
          'replaces them with the latest page.',
      ),
  })
  .meta({ id: 'MessagePage' });

export const channelSchema = z
  .object({
    id: responseIdSchema,
    squadId: responseIdSchema,
    lastMessage: messageSchema.nullable().describe('The latest visible message.'),
    lastReadSequenceNumber: z.int(),
    unreadCount: unreadCountSchema,
    isMuted: z.boolean(),
  })
  .meta({ id: 'Channel' });

export const readPositionBodySchema = z.object({ sequenceNumber: sequenceNumberSchema });
export const muteBodySchema = z.object({ isMuted: z.boolean() });

export type Message = z.infer<typeof messageSchema>;
export type NewMessage = z.infer<typeof newMessageBodySchema> & { channelId: string; senderId: string };
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type Channel = z.infer<typeof channelSchema>;
