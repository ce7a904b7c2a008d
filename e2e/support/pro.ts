import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { createUser } from './api';
import { openTab } from './phone';

export const SUBSCRIBE_LABEL = 'Subscribe · $3.99 a month';

export async function createProUser(displayName?, purchasedAt = new Date()) {
  const user = await createUser(displayName);
  const purchase = {
    purchaseId: randomUUID(),
    userId: user.id,
    purchasedAt,
    expiresAt: addDays(purchasedAt, 30),
  };
  await user.post('/purchases', { store: 'app_store', proof: JSON.stringify(purchase) });
  return user;
}

/** `outcome` is 'succeed', 'pending', 'cancel', 'fail' or 'expire'. The setting survives `restartApp`. */
export function setBillingOutcome(page, outcome) {
  return page.evaluate(value => window.previewControls.setBillingOutcome(value), outcome);
}

export function getUpgradeButton(page) {
  return page.getByRole('button', { name: /^Upgrade to Pro/ });
}

export async function openPaywall(page) {
  await openTab(page, 'Profile');
  await getUpgradeButton(page).click();
}
