import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { currentUserSchema } from '../me/schemas.ts';
import { getCurrentUser } from '../me/service.ts';
import { purchaseProofSchema } from './schemas.ts';
import { recordPurchase } from './service.ts';

export function registerPurchaseRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/purchases',
    {
      schema: {
        summary: "Verify a store's proof of purchase and update the Pro subscription",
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
