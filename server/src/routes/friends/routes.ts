import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { noContentSchema } from '../../lib/schemas.ts';
import { toUserSummary, userSummarySchema } from '../../lib/userSummary.ts';
import { userIdParamsSchema } from '../users/schemas.ts';
import { listFriends } from './queries.ts';
import { registerFriendRequestRoutes } from './requestRoutes.ts';
import { removeFriend } from './service.ts';

export function registerFriendRoutes(app: App, dependencies: Dependencies): void {
  const { database, urlSigner } = dependencies;

  registerFriendRequestRoutes(app, dependencies);

  app.get(
    '/friends',
    { schema: { summary: 'List all friends by name', response: { 200: createPageSchema(userSummarySchema) } } },
    async ({ userId }) => {
      const rows = await listFriends(database, userId);
      return { items: rows.map(row => toUserSummary(urlSigner, row.user)), nextCursor: null };
    },
  );

  app.delete(
    '/friends/:userId',
    { schema: { summary: 'Remove a friend', params: userIdParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await removeFriend(dependencies, { userId, otherUserId: params.userId });
      return reply.code(204).send();
    },
  );
}
