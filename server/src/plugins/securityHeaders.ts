import helmet from 'helmet';
import type { App } from '../app.ts';

/** Uses helmet directly, because @fastify/helmet parses its configuration again for every request. */
export function registerSecurityHeaders(app: App): void {
  // Media URLs are signed, so any origin that holds one may load it.
  const setSecurityHeaders = helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } });
  app.addHook('onRequest', (request, reply, done) => {
    // The HTTP caches of Android and iOS would keep responses on disk after sign-out. File routes override this.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
