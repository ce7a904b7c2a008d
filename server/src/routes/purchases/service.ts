import type { Dependencies } from '../../dependencies.ts';
import { lockUser } from '../../lib/access.ts';
import type { Database, Transaction } from '../../lib/database.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import type { Store, VerifiedPurchase } from '../../stores/purchaseVerifier.ts';
import {
  claimPurchase,
  markPurchaseReplaced,
  updateProRange,
  upsertPurchase,
  upsertPurchasePeriod,
} from './queries.ts';
import type { PurchaseProof } from './schemas.ts';

function createUnconfiguredStoreError(store: Store): ApiError {
  return createFieldError('store', `${store} is not configured on this server`, 'invalid_purchase');
}

async function updateHolder(transaction: Transaction, holderId: string | null): Promise<void> {
  if (holderId !== null) {
    await lockUser(transaction, holderId);
    await updateProRange(transaction, holderId);
  }
}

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
  await updateHolder(transaction, holderId);
}

export async function recordPurchase(
  { database, purchaseVerifiers }: Dependencies,
  userId: string,
  { store, proof }: PurchaseProof,
): Promise<void> {
  const verifier = purchaseVerifiers[store];
  if (!verifier) {
    throw createUnconfiguredStoreError(store);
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

/** Applies a period that came from its store. It is also stored without a holder, so that it overrides older proofs. */
export async function applyStoreUpdate(database: Database, store: Store, purchase: VerifiedPurchase): Promise<void> {
  const { holderId } = await database.runTransaction(async transaction => {
    const row = await upsertPurchase(transaction, store, purchase.storePurchaseId);
    await upsertPurchasePeriod(transaction, row.id, purchase);
    return row;
  });
  // recordPurchase locks the user before the purchase, so a single transaction here could deadlock with it.
  await database.runTransaction(transaction => updateHolder(transaction, holderId));
}

export async function applyAppStoreNotification(
  { database, purchaseVerifiers }: Dependencies,
  signedPayload: string,
): Promise<void> {
  const verifier = purchaseVerifiers.app_store;
  if (!verifier) {
    throw createUnconfiguredStoreError('app_store');
  }
  const purchase = await verifier.verifyNotification(signedPayload);
  if (purchase) {
    await applyStoreUpdate(database, 'app_store', purchase);
  }
}
