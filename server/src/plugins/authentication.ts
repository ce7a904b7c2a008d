import type { App } from '../app.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../lib/errors.ts';
import { createTokenAuthenticator } from '../routes/auth/tokens.ts';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    /** The `auth_tokens.id` of the request's bearer token. */
    authTokenId: string;
  }

  interface FastifyContextConfig {
    /**
     * By default a route needs a bearer token, and a write also needs a complete profile.
     * 'public' needs neither; 'token' needs only the token; 'pro' also needs an active Pro subscription.
     */
    access?: 'public' | 'token' | 'pro';
  }
}

const BEARER_HEADER_PATTERN = /^Bearer (\S+)$/i;

export function registerAuthentication(app: App, dependencies: Dependencies): void {
  const authenticateToken = createTokenAuthenticator(dependencies);
  app.decorateRequest('userId', '');
  app.decorateRequest('authTokenId', '');

  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }

    const token = BEARER_HEADER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    const identity = token === undefined ? undefined : await authenticateToken(token);
    if (!identity) {
      throw new ApiError('unauthenticated', 'the bearer token is missing, unknown or expired');
    }
    if (!identity.hasProfile && access !== 'token' && request.method !== 'GET') {
      throw new ApiError('profile_incomplete', `user ${identity.userId} has no handle and displayName`);
    }
    if (access === 'pro' && !identity.isPro) {
      throw new ApiError('pro_required', `user ${identity.userId} has no active Pro subscription`);
    }
    request.userId = identity.userId;
    request.authTokenId = identity.authTokenId;
  });
}
