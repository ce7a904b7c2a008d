import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, createPageSchema } from '../../lib/pagination.ts';
import { noContentSchema } from '../../lib/schemas.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import { userIdParamsSchema } from '../users/schemas.ts';
import { listFriendRequests } from './queries.ts';
import { friendRequestBodySchema, friendRequestQuerySchema, friendRequestSchema, friendshipSchema } from './schemas.ts';
import { acceptFriendRequest, cancelFriendRequest, declineFriendRequest, sendFriendRequest } from './service.ts';

const requestActionSchema = { params: userIdParamsSchema, response: { 204: noContentSchema } };

export function registerFriendRequestRoutes(app: App, dependencies: Dependencies): void {
  const { database, urlSigner } = dependencies;

  app.get(
    '/friend-requests',
    {
      schema: {
        summary: 'List incoming or outgoing friend requests, newest first',
        querystring: friendRequestQuerySchema,
        response: { 200: createPageSchema(friendRequestSchema) },
      },
    },
    async ({ userId, query }) => {
      const rows = await listFriendRequests(database, userId, query);
      const requests = rows.map(row => ({ ...row, user: toUserSummary(urlSigner, row.user) }));
      return createPage(requests, query.limit, ({ createdAt, user }) => ({ timestamp: createdAt, id: user.id }));
    },
  );

  app.post(
    '/friend-requests',
    {
      schema: { summary: 'Send a friend request', body: friendRequestBodySchema, response: { 201: friendshipSchema } },
    },
    async ({ userId, body }, reply) => {
      const status = await sendFriendRequest(dependencies, { userId, otherUserId: body.userId });
      return reply.code(201).send({ status });
    },
  );

  app.post(
    '/friend-requests/:userId/accept',
    { schema: { summary: 'Accept the friend request from a user', ...requestActionSchema } },
    async ({ userId, params }, reply) => {
      await acceptFriendRequest(dependencies, { userId, otherUserId: params.userId });
      return reply.code(204).send();
    },
  );

  app.post(
    '/friend-requests/:userId/decline',
    { schema: { summary: 'Decline the friend request from a user', ...requestActionSchema } },
    async ({ userId, params }, reply) => {
      await declineFriendRequest(dependencies, { userId, otherUserId: params.userId });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/friend-requests/:userId',
    { schema: { summary: 'Cancel the friend request to a user', ...requestActionSchema } },
    async ({ userId, params }, reply) => {
      await cancelFriendRequest(dependencies, { userId, otherUserId: params.userId });
      return reply.code(204).send();
    },
  );
}
