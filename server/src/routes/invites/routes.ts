import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { squadSchema } from '../squads/schemas.ts';
import { joinByInviteCode } from './joinService.ts';
import { joinBodySchema } from './schemas.ts';

export function registerInviteRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/squads/join',
    { schema: { summary: 'Join a squad by its invite code', body: joinBodySchema, response: { 200: squadSchema } } },
    ({ body, userId }) => joinByInviteCode(dependencies, userId, body.inviteCode),
  );
}
