import { createFieldError, type ApiError } from '../lib/errors.ts';

export const PRO_PRODUCT_ID = 'app.runback.pro.monthly';
export const STORES = ['app_store', 'google_play'] as const;

export type Store = (typeof STORES)[number];

/** One billing period of a Pro subscription, as its store states it. */
export interface VerifiedPurchase {
  /** The same for every period of one subscription. */
  storePurchaseId: string;
  /** The user who was signed in at purchase time. Undefined for a purchase made outside the app. */
  buyerId?: string;
  purchasedAt: Date;
  expiresAt: Date;
  revokedAt?: Date;
  /** When the store stated these values. Of two proofs for one period, the later one applies. */
  issuedAt: Date;
  /** The `storePurchaseId` of the subscription that this one replaced at `purchasedAt`. */
  replacedStorePurchaseId?: string;
  /** Present while the store waits for confirmation that the purchase was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface PurchaseVerifier {
  /** Throws invalid_purchase unless the store issued `proof` for Pro, and store_unavailable without an answer. */
  verifyProof(proof: string): Promise<VerifiedPurchase>;
}

export interface AppStoreVerifier extends PurchaseVerifier {
  /** Throws as `verifyProof` does. Returns undefined for a notification without a transaction, such as TEST. */
  verifyNotification(signedPayload: string): Promise<VerifiedPurchase | undefined>;
}

export interface GooglePlayVerifier extends PurchaseVerifier {
  /** Returns the purchase tokens of the orders that were revoked or charged back in the last 30 days. */
  listVoidedTokens(): Promise<string[]>;
}

/** A store that is not configured has no verifier. */
export interface PurchaseVerifiers {
  app_store: AppStoreVerifier | undefined;
  google_play: GooglePlayVerifier | undefined;
}

export function createInvalidProofError(reason: string): ApiError {
  return createFieldError('proof', reason, 'invalid_purchase');
}
