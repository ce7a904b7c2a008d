import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { noContentSchema } from '../../lib/schemas.ts';
import { upsertDevice } from './queries.ts';
import { deviceSchema } from './schemas.ts';

export function registerDeviceRoutes(app: App, { database }: Dependencies): void {
  app.post(
    '/devices',
    {
      config: { access: 'token' },
      schema: {
        summary: 'Register this phone for notifications until the bearer token is revoked',
        body: deviceSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ authTokenId, body }, reply) => {
      await database.runTransaction(transaction => upsertDevice(transaction, authTokenId, body));
      return reply.code(204).send();
    },
  );
}
