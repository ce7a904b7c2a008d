import type { Dependencies } from '../../dependencies.ts';
import { lockUser } from '../../lib/access.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import type { Store, VerifiedPurchase } from '../../stores/purchaseVerifier.ts';
import { claimPurchase, markPurchaseReplaced, updateProRange, upsertPurchasePeriod } from './queries.ts';
import type { PurchaseProof } from './schemas.ts';

/** Without this, one payment would keep two accounts Pro: the holders of the old purchase and of the new one. */
async function endReplacedPurchase(transaction: Transaction, store: Store, purchase: VerifiedPurchase): Promise<void> {
  if (purchase.replacedStorePurchaseId === undefined) {
    return;
  }
  const holderId = await markPurchaseReplaced(
    transaction,
    store,
    purchase.replacedStorePurchaseId,
    purchase.purchasedAt,
  );
  if (holderId !== null) {
    await lockUser(transaction, holderId);
    await updateProRange(transaction, holderId);
  }
}

export async function recordPurchase(
  { database, purchaseVerifiers }: Dependencies,
  userId: string,
  { store, proof }: PurchaseProof,
): Promise<void> {
  const verifier = purchaseVerifiers[store];
  if (!verifier) {
    throw createFieldError('store', `${store} is not configured on this server`, 'invalid_purchase');
  }
  const purchase = await verifier.verifyProof(proof);

  await database.runTransaction(async transaction => {
    await lockUser(transaction, userId);
    const purchaseId = await claimPurchase(transaction, userId, store, purchase);
    if (purchaseId === undefined) {
      throw new ApiError('purchase_in_use', `the ${store} purchase belongs to an account other than user ${userId}`);
    }
    await upsertPurchasePeriod(transaction, purchaseId, purchase);
    await endReplacedPurchase(transaction, store, purchase);
    await updateProRange(transaction, userId);
  });
  await purchase.acknowledgePurchase?.();
}
