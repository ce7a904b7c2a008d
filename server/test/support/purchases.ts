import { randomUUID } from 'node:crypto';

/** The body of `POST /purchases` for the fake verifier. The default period contains START_TIME. */
export function buildPurchase(
  user,
  {
    store = 'app_store',
    purchaseId = randomUUID(),
    purchasedAt = '2027-01-01T00:00:00.000Z',
    expiresAt = '2027-02-01T00:00:00.000Z',
    revokedAt = undefined,
  } = {},
) {
  return { store, proof: JSON.stringify({ purchaseId, userId: user.id, purchasedAt, expiresAt, revokedAt }) };
}

export function subscribeToPro(user, fields = {}) {
  return user.post('/purchases', buildPurchase(user, fields));
}

export async function getProExpiry(user) {
  return (await user.get('/me')).body.proExpiresAt;
}
