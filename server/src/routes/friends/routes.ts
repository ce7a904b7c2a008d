import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { noContentSchema, sportFilterSchema } from '../../lib/schemas.ts';
import { toUserSummary, userSummarySchema } from '../../lib/userSummary.ts';
import { userIdParamsSchema } from '../users/schemas.ts';
import { listLeaderboardRows } from './leaderboard.ts';
import { listFriends } from './queries.ts';
import { registerFriendRequestRoutes } from './requestRoutes.ts';
import { leaderboardEntrySchema } from './schemas.ts';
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

  app.get(
    '/friends/leaderboard',
    {
      schema: {
        summary: 'Rank the signed-in user and their friends by win percentage',
        querystring: sportFilterSchema,
        response: { 200: createPageSchema(leaderboardEntrySchema) },
      },
    },
    async ({ userId, query }) => {
      const rows = await listLeaderboardRows(database, userId, query.sport);
      return { items: rows.map(row => ({ ...row, user: toUserSummary(urlSigner, row.user) })), nextCursor: null };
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
