import sql from 'sql-template-tag';
import type { Transaction } from '../../lib/database.ts';
import type { Store, VerifiedPurchase } from '../../stores/purchaseVerifier.ts';

/** Returns the `purchases.id`, or undefined while another existing account bought or holds the purchase. */
export async function claimPurchase(
  transaction: Transaction,
  userId: string,
  store: Store,
  { storePurchaseId, buyerId }: VerifiedPurchase,
): Promise<string | undefined> {
  const row = await transaction.queryOptionalRow<{ id: string }>(sql`
    INSERT INTO purchases (store, store_purchase_id, user_id)
    SELECT ${store}, ${storePurchaseId}, ${userId}
    WHERE NOT EXISTS (SELECT FROM users WHERE id = ${buyerId} AND id <> ${userId})
    ON CONFLICT (store, store_purchase_id) DO UPDATE SET user_id = excluded.user_id
    WHERE purchases.user_id IS NULL OR purchases.user_id = excluded.user_id
    RETURNING id`);
  return row?.id;
}

/** Stores a purchase without claiming it. `holderId` is null while no account holds it. */
export function upsertPurchase(
  transaction: Transaction,
  store: Store,
  storePurchaseId: string,
): Promise<{ id: string; holderId: string | null }> {
  return transaction.queryRow(sql`
    INSERT INTO purchases (store, store_purchase_id) VALUES (${store}, ${storePurchaseId})
    ON CONFLICT (store, store_purchase_id) DO UPDATE SET store = excluded.store
    RETURNING id, user_id AS "holderId"`);
}

export async function upsertPurchasePeriod(
  transaction: Transaction,
  purchaseId: string,
  { purchasedAt, expiresAt, revokedAt, issuedAt }: VerifiedPurchase,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO purchase_periods AS stored (purchase_id, starts_at, ends_at, issued_at)
    VALUES (${purchaseId}, ${purchasedAt}, least(${expiresAt}::timestamptz, ${revokedAt}), ${issuedAt})
    ON CONFLICT (purchase_id, starts_at) DO UPDATE SET ends_at = excluded.ends_at, issued_at = excluded.issued_at
    WHERE (excluded.issued_at, excluded.ends_at) > (stored.issued_at, stored.ends_at)`);
}

/** Also records a purchase that no account has sent yet. Returns the id of the user who holds it. */
export async function markPurchaseReplaced(
  transaction: Transaction,
  store: Store,
  storePurchaseId: string,
  replacedAt: Date,
): Promise<string | null> {
  const { userId } = await transaction.queryRow<{ userId: string | null }>(sql`
    INSERT INTO purchases (store, store_purchase_id, replaced_at)
    VALUES (${store}, ${storePurchaseId}, ${replacedAt})
    ON CONFLICT (store, store_purchase_id) DO UPDATE SET replaced_at = excluded.replaced_at
    RETURNING user_id AS "userId"`);
  return userId;
}

/** Merges the user's overlapping and adjacent periods, and stores the bounds of the last merged range. */
export async function updateProRange(transaction: Transaction, userId: string): Promise<void> {
  await transaction.executeStatement(sql`
    WITH periods AS (
      SELECT starts_at, least(ends_at, replaced_at) AS ends_at
      FROM purchases JOIN purchase_periods ON purchase_periods.purchase_id = purchases.id
      WHERE user_id = ${userId}
    ), ranges AS (
      SELECT unnest(range_agg(tstzrange(least(starts_at, ends_at), ends_at, '[]'))) AS range FROM periods
    )
    UPDATE users
    SET (pro_started_at, pro_expires_at) = (SELECT lower(range), upper(range) FROM ranges ORDER BY range DESC LIMIT 1)
    WHERE id = ${userId}`);
}
