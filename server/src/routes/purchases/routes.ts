import rateLimit from '@fastify/rate-limit';
import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { MINUTE_MS } from '../../lib/clock.ts';
import { ApiError } from '../../lib/errors.ts';
import { noContentSchema } from '../../lib/schemas.ts';
import { currentUserSchema } from '../me/schemas.ts';
import { getCurrentUser } from '../me/service.ts';
import { appStoreNotificationSchema, purchaseProofSchema } from './schemas.ts';
import { applyAppStoreNotification, recordPurchase } from './service.ts';

/** Per user and instance. Each Google Play proof costs a request from an API quota that all users share. */
const MAX_PROOFS_PER_MINUTE = 30;

async function registerProofRoute(scope: App, dependencies: Dependencies): Promise<void> {
  await scope.register(rateLimit, {
    max: MAX_PROOFS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: request => request.userId,
    errorResponseBuilder: ({ userId }) =>
      new ApiError('rate_limited', `user ${userId} sent more than ${MAX_PROOFS_PER_MINUTE} proofs in a minute`),
  });

  scope.post(
    '/purchases',
    {
      schema: {
        summary: "Verify a store's proof of purchase and update the Pro subscription",
        description:
          'The proof of an expired or revoked subscription succeeds, with `isPro` false. ' +
          'Fails with `invalid_purchase`, `purchase_in_use`, or `store_unavailable`, which the client retries.',
        body: purchaseProofSchema,
        response: { 200: currentUserSchema },
      },
    },
    async request => {
      await recordPurchase(dependencies, request.userId, request.body);
      return getCurrentUser(dependencies, request.userId);
    },
  );
}

export function registerPurchaseRoutes(app: App, dependencies: Dependencies): void {
  app.register(scope => registerProofRoute(scope, dependencies));

  app.post(
    '/purchases/app-store-notifications',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Receive an App Store Server Notification (version 2) of a renewal, refund or revocation',
        description: 'Apple calls this route. Fails with `invalid_purchase` unless the App Store signed the payload.',
        body: appStoreNotificationSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ body }, reply) => {
      await applyAppStoreNotification(dependencies, body.signedPayload);
      return reply.code(204).send();
    },
  );
}
