import { normalizeIP } from '@fastify/rate-limit';
import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { noContentSchema } from '../../lib/schemas.ts';
import { deleteToken } from './queries.ts';
import { credentialsSchema, startSignInBodySchema, verifySignInBodySchema } from './schemas.ts';
import { requestSignInCode, verifySignInCode } from './service.ts';

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/auth/start',
    {
      config: { access: 'public' },
      schema: { summary: 'Email a sign-in code', body: startSignInBodySchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await requestSignInCode(dependencies, { email: request.body.email, ipAddress: normalizeIP(request.ip) });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a sign-in code for a bearer token',
        body: verifySignInBodySchema,
        response: { 200: credentialsSchema },
      },
    },
    ({ body }) => verifySignInCode(dependencies, body.email, body.code),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'token' }, schema: { summary: 'Revoke the bearer token', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteToken(dependencies.database, request.authTokenId);
      dependencies.eventPublisher.publishEvent({
        audience: { userIds: [request.userId] },
        change: { type: 'token.revoked' },
      });
      return reply.code(204).send();
    },
  );
}
