import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { idParamsSchema, noContentSchema, sportFilterSchema } from '../../lib/schemas.ts';
import { generateInviteCode } from './inviteCodes.ts';
import { registerMemberRoutes } from './memberRoutes.ts';
import { newSquadSchema, squadSchema, squadStatsSchema, squadUpdateSchema } from './schemas.ts';
import { createSquad, deleteSquad, getSquad, listSquads, updateSquad } from './service.ts';
import { getSquadStats } from './statsService.ts';

export function registerSquadRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/squads',
    {
      schema: { summary: "List the signed-in user's squads by name", response: { 200: createPageSchema(squadSchema) } },
    },
    async ({ userId }) => ({ items: await listSquads(dependencies, userId), nextCursor: null }),
  );

  app.post(
    '/squads',
    {
      schema: { summary: 'Create a squad and become its admin', body: newSquadSchema, response: { 201: squadSchema } },
    },
    async ({ body, userId }, reply) => reply.code(201).send(await createSquad(dependencies, userId, body)),
  );

  app.get(
    '/squads/:id',
    { schema: { summary: 'Get a squad', params: idParamsSchema, response: { 200: squadSchema } } },
    ({ params, userId }) => getSquad(dependencies, { squadId: params.id, userId }),
  );

  app.patch(
    '/squads/:id',
    {
      schema: {
        summary: 'Update a squad, as an admin',
        params: idParamsSchema,
        body: squadUpdateSchema,
        response: { 200: squadSchema },
      },
    },
    ({ params, body, userId }) => updateSquad(dependencies, { squadId: params.id, userId }, body),
  );

  app.post(
    '/squads/:id/invite-code',
    {
      schema: {
        summary: "Replace a squad's invite code, as an admin",
        params: idParamsSchema,
        response: { 200: squadSchema },
      },
    },
    ({ params, userId }) =>
      updateSquad(dependencies, { squadId: params.id, userId }, { inviteCode: generateInviteCode() }),
  );

  app.delete(
    '/squads/:id',
    {
      schema: {
        summary: 'Delete a squad with its chat, runs and seasons, as an admin',
        description: 'Its games are detached and stay in the careers of their players.',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, userId }, reply) => {
      await deleteSquad(dependencies, { squadId: params.id, userId });
      return reply.code(204).send();
    },
  );

  app.get(
    '/squads/:id/stats',
    {
      schema: {
        summary: "Get a squad's totals and contributors, for one sport or for all",
        params: idParamsSchema,
        querystring: sportFilterSchema,
        response: { 200: squadStatsSchema },
      },
    },
    ({ params, query, userId }) => getSquadStats(dependencies, { squadId: params.id, userId }, query.sport),
  );

  registerMemberRoutes(app, dependencies);
}
