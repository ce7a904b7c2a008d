import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import type { App } from '../app.ts';
import type { ErrorCode } from '../lib/errors.ts';

const failedReplies = new WeakSet<FastifyReply>();

/** Logs the route's pattern and never the URL, which can hold an invite code, a signature or a search term. */
function logRequest(reply: FastifyReply, errorCode?: ErrorCode, error?: Error): void {
  const { request, statusCode, elapsedTime } = reply;
  reply.log[error ? 'error' : 'info'](
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode,
      durationMs: Math.round(elapsedTime),
      userId: request.userId || undefined,
      errorCode,
      err: error,
    },
    'request',
  );
}

/** Logs before the response is sent, because a response to a client that has disconnected never completes. */
export function logFailedRequest(reply: FastifyReply, errorCode: ErrorCode, error: Error): void {
  failedReplies.add(reply);
  // The message of a client error can quote the request.
  logRequest(reply, errorCode, reply.statusCode >= 500 ? error : undefined);
}

/** Replaces Fastify's two lines per request with one. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, _request: FastifyRequest, reply: FastifyReply): void {
    if (!failedReplies.has(reply)) {
      logRequest(reply, undefined, error ?? undefined);
    }
  }
}

export function setRequestIdHeader(reply: FastifyReply): FastifyReply {
  return reply.header('x-request-id', reply.request.id);
}

export function registerRequestIdHeader(app: App): void {
  app.addHook('onRequest', (_request, reply, done) => {
    setRequestIdHeader(reply);
    done();
  });
}
