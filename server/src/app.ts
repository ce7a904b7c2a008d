import { randomUUID } from 'node:crypto';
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
import { HOUR_MS, MINUTE_MS } from './lib/clock.ts';
import { registerAuthentication } from './plugins/authentication.ts';
import { registerErrorHandler, sendError } from './plugins/errorHandler.ts';
import { registerJsonParser } from './plugins/jsonParser.ts';
import { registerOpenApi } from './plugins/openApi.ts';
import { registerRequestIdHeader, RequestLogController, setRequestIdHeader } from './plugins/requestLog.ts';
import { registerSchemaCompilers } from './plugins/schemaCompilers.ts';
import { registerSecurityHeaders } from './plugins/securityHeaders.ts';
import { registerWebsocket } from './plugins/websocket.ts';
import { registerRoutes } from './routes/index.ts';

const SOCKET_INACTIVITY_TIMEOUT_MS = MINUTE_MS;
/** Long enough to receive a 100 MB clip at 30 KB/s. */
const REQUEST_TIMEOUT_MS = HOUR_MS;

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
    logController: new RequestLogController({ requestIdLogLabel: 'requestId' }),
    genReqId: () => randomUUID(),
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // During shutdown, a request that arrives on an open connection is served and closes that connection.
    return503OnClosing: false,
    bodyLimit: LIMITS.request.maxBodyBytes,
    trustProxy: dependencies.config.TRUSTED_PROXIES,
    // A URL that the router cannot decode reaches no hook.
    frameworkErrors: (error, request, reply) => sendError(error, request, setRequestIdHeader(reply)),
  }).withTypeProvider<ZodTypeProvider>();

  registerJsonParser(app);
  registerSchemaCompilers(app);
  registerErrorHandler(app);
  registerRequestIdHeader(app);
  registerSecurityHeaders(app);
  await app.register(multipart);
  await registerOpenApi(app);
  // The plugin closes the connection of a rejected handshake only if its hook ran before the rejection.
  await registerWebsocket(app);
  registerAuthentication(app, dependencies);
  registerRoutes(app, dependencies);
  return app;
}
