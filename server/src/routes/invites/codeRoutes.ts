import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { squadSchema } from '../squads/schemas.ts';
import { createCodeAttemptRunner } from './codeRateLimit.ts';
import { joinByInviteCode } from './joinService.ts';
import { registerInvitePageRoutes } from './page/routes.ts';
import { inviteCodeParamsSchema, invitePreviewSchema, joinBodySchema } from './schemas.ts';
import { getInvitePreview } from './service.ts';

export async function registerInviteCodeRoutes(app: App, dependencies: Dependencies): Promise<void> {
  const runCodeAttempt = await createCodeAttemptRunner(app);

  app.post(
    '/squads/join',
    { schema: { summary: 'Join a squad by its invite code', body: joinBodySchema, response: { 200: squadSchema } } },
    request => runCodeAttempt(request, () => joinByInviteCode(dependencies, request.userId, request.body.inviteCode)),
  );

  app.get(
    '/invite-codes/:code',
    {
      schema: {
        summary: 'Preview the squad of an invite code',
        params: inviteCodeParamsSchema,
        response: { 200: invitePreviewSchema },
      },
    },
    request => runCodeAttempt(request, () => getInvitePreview(dependencies, request.userId, request.params.code)),
  );

  registerInvitePageRoutes(app, dependencies, runCodeAttempt);
}
