import sql from 'sql-template-tag';
import type { Dependencies } from '../../src/dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../src/lib/clock.ts';
import type { PurchaseProof } from '../../src/routes/purchases/schemas.ts';
import { recordPurchase } from '../../src/routes/purchases/service.ts';
import type { DemoContext } from './context.ts';

function buildDemoPurchase(userId: string, now: Date): PurchaseProof {
  const purchasedAt = addMilliseconds(now, -150 * DAY_MS);
  const expiresAt = addMilliseconds(now, 21 * DAY_MS);
  return { store: 'app_store', proof: JSON.stringify({ purchaseId: userId, userId, purchasedAt, expiresAt }) };
}

export async function createDemoSubscriptions({ users: { maya }, now }: DemoContext): Promise<void> {
  await maya.sendRequest('POST', '/purchases', buildDemoPurchase(maya.id, now));
  await maya.sendRequest('PATCH', '/me', { bannerColor: 'indigo' });
}

/** Keeps the Pro test login Pro on a database that is older than its first subscription period. */
export async function renewDemoSubscription(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const maya = await database.queryOptionalRow<{ id: string }>(
    sql`SELECT id FROM users WHERE email = 'maya@example.com'`,
  );
  if (maya) {
    await recordPurchase(dependencies, maya.id, buildDemoPurchase(maya.id, clock.getCurrentTime()));
  }
}
