import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { squadSchema, squadUserParamsSchema } from '../squads/schemas.ts';
import { registerInviteCodeRoutes } from './codeRoutes.ts';
import { acceptInvite } from './joinService.ts';
import { newInviteSchema, receivedInviteSchema, squadIdParamsSchema, squadInviteSchema } from './schemas.ts';
import { createInvite, discardInvite, listReceivedInvites, listSquadInvites, revokeInvite } from './service.ts';

function registerSquadInviteRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/squads/:id/invites',
    {
      schema: {
        summary: "List a squad's pending invites, newest first",
        params: idParamsSchema,
        response: { 200: createPageSchema(squadInviteSchema) },
      },
    },
    async ({ params, userId }) => ({
      items: await listSquadInvites(dependencies, { squadId: params.id, userId }),
      nextCursor: null,
    }),
  );

  app.post(
    '/squads/:id/invites',
    {
      schema: {
        summary: 'Invite a user by handle',
        description:
          'Fails with `conflict` for a member, `user_unavailable` for a user who blocked the inviter, ' +
          '`removed_from_squad` when a non-admin invites a removed user, and `squad_full`.',
        params: idParamsSchema,
        body: newInviteSchema,
        response: { 201: squadInviteSchema },
      },
    },
    async ({ params, body, userId }, reply) =>
      reply.code(201).send(await createInvite(dependencies, { squadId: params.id, userId }, body.handle)),
  );

  app.delete(
    '/squads/:id/invites/:userId',
    {
      schema: {
        summary: 'Revoke a pending invite, as its inviter or an admin',
        params: squadUserParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, userId }, reply) => {
      await revokeInvite(dependencies, { squadId: params.id, userId: params.userId, actorId: userId });
      return reply.code(204).send();
    },
  );
}

function registerReceivedInviteRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/me/invites',
    {
      schema: {
        summary: "List the signed-in user's pending squad invites, newest first",
        response: { 200: createPageSchema(receivedInviteSchema) },
      },
    },
    async ({ userId }) => ({ items: await listReceivedInvites(dependencies, userId), nextCursor: null }),
  );

  app.post(
    '/me/invites/:squadId/accept',
    { schema: { summary: 'Accept a squad invite', params: squadIdParamsSchema, response: { 200: squadSchema } } },
    ({ params, userId }) => acceptInvite(dependencies, { squadId: params.squadId, userId }),
  );

  app.delete(
    '/me/invites/:squadId',
    { schema: { summary: 'Decline a squad invite', params: squadIdParamsSchema, response: { 204: noContentSchema } } },
    async ({ params, userId }, reply) => {
      await discardInvite(dependencies, { squadId: params.squadId, userId });
      return reply.code(204).send();
    },
  );
}

export function registerInviteRoutes(app: App, dependencies: Dependencies): void {
  registerSquadInviteRoutes(app, dependencies);
  registerReceivedInviteRoutes(app, dependencies);
  app.register(scope => registerInviteCodeRoutes(scope, dependencies));
}
