import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, createPageSchema, pageQuerySchema } from '../../lib/pagination.ts';
import { noContentSchema } from '../../lib/schemas.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import { userIdParamsSchema } from '../users/schemas.ts';
import { listBlocks } from './queries.ts';
import { blockSchema } from './schemas.ts';
import { blockUser, unblockUser } from './service.ts';

export function registerBlockRoutes(app: App, dependencies: Dependencies): void {
  const { database, urlSigner } = dependencies;

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'List blocked users, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(blockSchema) },
      },
    },
    async ({ userId, query }) => {
      const rows = await listBlocks(database, userId, query);
      const blocks = rows.map(row => ({ ...row, user: toUserSummary(urlSigner, row.user) }));
      return createPage(blocks, query.limit, block => ({ timestamp: block.createdAt, id: block.user.id }));
    },
  );

  app.put(
    '/blocks/:userId',
    {
      schema: {
        summary: 'Block a user, and end any friendship or friend request with them',
        params: userIdParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await blockUser(dependencies, { userId, otherUserId: params.userId });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { summary: 'Unblock a user', params: userIdParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await unblockUser(dependencies, { userId, otherUserId: params.userId });
      return reply.code(204).send();
    },
  );
}
