import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { LIMITS } from './catalog/limits.ts';
import type { Dependencies } from './dependencies.ts';
import { registerAuthentication } from './plugins/authentication.ts';
import { registerErrorHandler, sendError } from './plugins/errorHandler.ts';
import { registerOpenApi } from './plugins/openApi.ts';
import { registerSchemaCompilers } from './plugins/schemaCompilers.ts';
import { registerRoutes } from './routes/index.ts';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export async function buildApp(dependencies: Dependencies): Promise<App> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    bodyLimit: LIMITS.request.maxBodyBytes,
    trustProxy: dependencies.config.TRUSTED_PROXIES,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  registerSchemaCompilers(app);
  registerErrorHandler(app);
  // Media URLs are signed, so any origin that holds one may load it.
  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await app.register(multipart);
  await registerOpenApi(app);
  registerAuthentication(app, dependencies);
  await registerRoutes(app, dependencies);
  return app;
}
