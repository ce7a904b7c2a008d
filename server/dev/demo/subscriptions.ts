import { addMilliseconds, DAY_MS } from '../../src/lib/clock.ts';
import type { DemoContext } from './context.ts';

export async function createDemoSubscriptions({ users: { maya }, now }: DemoContext): Promise<void> {
  const proof = JSON.stringify({
    purchaseId: `demo-${maya.id}`,
    userId: maya.id,
    purchasedAt: addMilliseconds(now, -150 * DAY_MS),
    expiresAt: addMilliseconds(now, 21 * DAY_MS),
  });
  await maya.sendRequest('POST', '/purchases', { store: 'app_store', proof });
}
