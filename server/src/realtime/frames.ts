import { z } from 'zod';
import { errorResponseSchema } from '../lib/errors.ts';
import { idSchema, responseIdSchema } from '../lib/schemas.ts';
import { messageSchema, newMessageBodySchema } from '../routes/messages/schemas.ts';
import { changeFrameSchemas } from './events.ts';

export const clientFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ping').describe('Answered by `pong`, after every earlier frame has been handled.') }),
    newMessageBodySchema.safeExtend({
      type: z.literal('message.send').describe('Answered by `message.new` or `error`. Safe to repeat with one `id`.'),
      channelId: idSchema,
    }),
  ])
  .meta({ id: 'ClientFrame' });

export const serverFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready').describe('The first frame. Fetch what was missed after it arrives.') }),
    z.object({ type: z.literal('pong') }),
    z.object({
      type: z.literal('error'),
      id: responseIdSchema.nullable().describe('The `id` of the rejected frame, if it had a valid one.'),
      ...errorResponseSchema.shape,
    }),
    z.object({ type: z.literal('message.new').describe('Can repeat for one message.'), message: messageSchema }),
    z.object({ type: z.literal('message.deleted'), message: messageSchema }),
    ...changeFrameSchemas,
  ])
  .meta({ id: 'ServerFrame' });

export type ClientFrame = z.infer<typeof clientFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
