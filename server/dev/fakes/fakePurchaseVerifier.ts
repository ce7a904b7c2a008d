import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from '../../src/lib/schemas.ts';
import {
  createInvalidProofError,
  type AppStoreVerifier,
  type GooglePlayVerifier,
  type VerifiedPurchase,
} from '../../src/stores/purchaseVerifier.ts';

const timeSchema = timestampSchema.transform(text => new Date(text));

const fakeProofSchema = z.object({
  purchaseId: textSchema.min(1).max(200),
  userId: idSchema,
  purchasedAt: timeSchema,
  expiresAt: timeSchema,
  revokedAt: timeSchema.optional(),
});

function parseFakeProof(proof: string): VerifiedPurchase {
  const { purchaseId, userId, ...period } = fakeProofSchema.parse(JSON.parse(proof));
  return { ...period, storePurchaseId: purchaseId, buyerId: userId, issuedAt: period.revokedAt ?? period.purchasedAt };
}

/**
 * Accepts the unsigned JSON text `{ purchaseId, userId, purchasedAt, expiresAt, revokedAt? }`, with ISO 8601 times.
 * A revocation repeats the `purchaseId` and `purchasedAt` of the period that it ends; a renewal has a new `purchasedAt`.
 */
function verifyProof(proof: string): Promise<VerifiedPurchase> {
  try {
    return Promise.resolve(parseFakeProof(proof));
  } catch {
    return Promise.reject(createInvalidProofError('expected the JSON text of a fake purchase'));
  }
}

export const fakePurchaseVerifier: AppStoreVerifier & GooglePlayVerifier = {
  verifyProof,
  verifyNotification: verifyProof,
  listVoidedTokens: () => Promise.resolve([]),
};
