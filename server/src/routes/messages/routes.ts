import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { listChannels } from './channelQueries.ts';
import { setChannelMuted, setReadPosition } from './channelService.ts';
import { deleteMessage, requireSenderOrAdmin } from './deletion.ts';
import { getMessagePage } from './history.ts';
import { toChannel } from './responses.ts';
import {
  channelSchema,
  messagePageQuerySchema,
  messagePageSchema,
  messageSchema,
  muteBodySchema,
  newMessageBodySchema,
  readPositionBodySchema,
} from './schemas.ts';
import { sendMessage } from './sending.ts';

function registerChannelRoutes(app: App, dependencies: Dependencies): void {
  const { database, urlSigner } = dependencies;

  app.get(
    '/channels',
    {
      schema: {
        summary: "List the chat channels of the user's squads",
        response: { 200: createPageSchema(channelSchema) },
      },
    },
    async ({ userId }) => {
      const rows = await listChannels(database, userId);
      return { items: rows.map(row => toChannel(urlSigner, row)), nextCursor: null };
    },
  );

  app.put(
    '/channels/:id/read-position',
    {
      schema: {
        summary: 'Mark a channel read up to a message, and clear its chat notification',
        params: idParamsSchema,
        body: readPositionBodySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, userId, body }, reply) => {
      await setReadPosition(dependencies, { channelId: params.id, userId }, body.sequenceNumber);
      return reply.code(204).send();
    },
  );

  app.put(
    '/channels/:id/mute',
    {
      schema: {
        summary: "Mute or unmute a channel's notifications",
        params: idParamsSchema,
        body: muteBodySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, userId, body }, reply) => {
      await setChannelMuted(dependencies, { channelId: params.id, userId }, body.isMuted);
      return reply.code(204).send();
    },
  );
}

export function registerMessageRoutes(app: App, dependencies: Dependencies): void {
  registerChannelRoutes(app, dependencies);

  app.get(
    '/channels/:id/messages',
    {
      schema: {
        summary: "List a page of a channel's messages, oldest first",
        description:
          'Without `after` or `before` this is the latest page. Pass `nextCursor` as `after` to continue an `after` ' +
          'request, and as `before` otherwise.',
        params: idParamsSchema,
        querystring: messagePageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    ({ params, userId, query }) => getMessagePage(dependencies, params.id, userId, query),
  );

  app.post(
    '/channels/:id/messages',
    {
      schema: {
        summary: 'Send a message without a WebSocket',
        params: idParamsSchema,
        body: newMessageBodySchema,
        response: { 201: messageSchema },
      },
    },
    async ({ params, userId, body }, reply) => {
      const { message } = await sendMessage(dependencies, { ...body, channelId: params.id, senderId: userId });
      return reply.code(201).send(message);
    },
  );

  app.delete(
    '/messages/:id',
    {
      schema: {
        summary: 'Delete a message, as its sender or a squad admin',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, userId }, reply) => {
      await requireSenderOrAdmin(dependencies.database, params.id, userId);
      await deleteMessage(dependencies, params.id);
      return reply.code(204).send();
    },
  );
}
