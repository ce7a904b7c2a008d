import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { noContentSchema } from '../../lib/schemas.ts';
import { deleteAccount } from './service.ts';

export function registerAccountRoutes(app: App, dependencies: Dependencies): void {
  app.delete(
    '/me',
    {
      config: { access: 'token' },
      schema: {
        summary: "Delete the signed-in user's account",
        description:
          'Deletes the profile, friendships, memberships, RSVPs, messages, highlights, images, devices and tokens, ' +
          "and cancels the user's future runs. In games the user becomes a player with `isDeletedUser`. A live game " +
          'that the user hosts is deleted, or ends at its current score when another user has a highlight in it.',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(dependencies, request.userId);
      return reply.code(204).send();
    },
  );
}
