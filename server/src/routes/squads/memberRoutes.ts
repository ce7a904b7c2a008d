import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { listMembers, removeMember, setMemberRole } from './memberService.ts';
import { memberUpdateSchema, squadMemberSchema, squadUserParamsSchema } from './schemas.ts';

export function registerMemberRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/squads/:id/members',
    {
      schema: {
        summary: "List a squad's members, admins first and then by name",
        params: idParamsSchema,
        response: { 200: createPageSchema(squadMemberSchema) },
      },
    },
    async ({ params, userId }) => ({
      items: await listMembers(dependencies, { squadId: params.id, userId }),
      nextCursor: null,
    }),
  );

  app.patch(
    '/squads/:id/members/:userId',
    {
      schema: {
        summary: 'Promote or demote a member, as an admin',
        description: 'Demoting the only admin fails with `last_admin`.',
        params: squadUserParamsSchema,
        body: memberUpdateSchema,
        response: { 200: squadMemberSchema },
      },
    },
    ({ params, body, userId }) =>
      setMemberRole(dependencies, { squadId: params.id, userId: params.userId, actorId: userId }, body.role),
  );

  app.delete(
    '/squads/:id/members/:userId',
    {
      schema: {
        summary: 'Leave a squad, or remove another member as an admin',
        description: 'The only admin gets `last_admin`, and must promote a member or delete the squad.',
        params: squadUserParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, userId }, reply) => {
      await removeMember(dependencies, { squadId: params.id, userId: params.userId, actorId: userId });
      return reply.code(204).send();
    },
  );
}
