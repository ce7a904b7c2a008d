import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../lib/errors.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { toUserSummary, userSummarySchema } from '../../lib/userSummary.ts';
import { findUserProfile, searchUsers } from './queries.ts';
import { userProfileSchema, userSearchQuerySchema } from './schemas.ts';

export function registerUserRoutes(app: App, { database, clock, urlSigner }: Dependencies): void {
  app.get(
    '/users',
    {
      schema: {
        summary: 'Search users by handle prefix',
        querystring: userSearchQuerySchema,
        response: { 200: createPageSchema(userSummarySchema) },
      },
    },
    async ({ userId, query }) => {
      const rows = await searchUsers(database, query.handle, userId);
      return { items: rows.map(row => toUserSummary(urlSigner, row.user)), nextCursor: null };
    },
  );

  app.get(
    '/users/:id',
    { schema: { summary: "Get a user's profile", params: idParamsSchema, response: { 200: userProfileSchema } } },
    async ({ userId: viewerId, params }) => {
      const row = await findUserProfile(database, { userId: params.id, viewerId, now: clock.getCurrentTime() });
      if (!row) {
        throw createNotFoundError('user', params.id);
      }
      return { ...row, ...toUserSummary(urlSigner, row.user) };
    },
  );
}
