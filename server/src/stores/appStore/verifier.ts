import type { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../lib/errors.ts';
import {
  createInvalidProofError,
  PRO_PRODUCT_ID,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from '../purchaseVerifier.ts';
import { verifyCertificateChain } from './certificateChain.ts';

interface AppStoreOptions {
  applicationId: string;
  acceptsTestPurchases: boolean;
  rootCertificate: X509Certificate;
}

const epochMillisecondsSchema = z.number().transform(milliseconds => new Date(milliseconds));

/** The fields of Apple's JWSTransactionDecodedPayload that decide the entitlement. */
const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  appAccountToken: z.guid().toLowerCase().optional(),
  purchaseDate: epochMillisecondsSchema,
  expiresDate: epochMillisecondsSchema,
  revocationDate: epochMillisecondsSchema.optional(),
  signedDate: epochMillisecondsSchema,
});

type AppStoreTransaction = z.infer<typeof transactionSchema>;

async function verifySignedTransaction(proof: string, rootCertificate: X509Certificate): Promise<AppStoreTransaction> {
  try {
    const transaction = transactionSchema.parse(decodeJwt(proof));
    const { x5c = [] } = decodeProtectedHeader(proof);
    // A phone keeps a transaction after its signing certificate expires, so validity is checked at signedDate.
    const publicKey = verifyCertificateChain(x5c, rootCertificate, transaction.signedDate);
    await compactVerify(proof, publicKey, { algorithms: ['ES256'] });
    return transaction;
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createInvalidProofError('expected a subscription transaction with a valid ES256 signature');
  }
}

function requireFieldValue(fieldName: string, actual: string, expectedValues: string[]): void {
  if (!expectedValues.includes(actual)) {
    throw createInvalidProofError(`${fieldName} is ${actual}, expected ${expectedValues.join(' or ')}`);
  }
}

function toVerifiedPurchase(transaction: AppStoreTransaction): VerifiedPurchase {
  return {
    // originalTransactionId stays the same when one Apple Account subscribes again for a different Runback account.
    storePurchaseId: `${transaction.originalTransactionId}:${transaction.appAccountToken ?? ''}`,
    buyerId: transaction.appAccountToken,
    purchasedAt: transaction.purchaseDate,
    expiresAt: transaction.expiresDate,
    revokedAt: transaction.revocationDate,
    issuedAt: transaction.signedDate,
  };
}

/** Verifies the `jwsRepresentation` of a StoreKit 2 transaction, with no request to Apple. */
export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const environments = options.acceptsTestPurchases ? ['Production', 'Sandbox'] : ['Production'];
  return {
    async verifyProof(proof) {
      const transaction = await verifySignedTransaction(proof, options.rootCertificate);
      requireFieldValue('bundleId', transaction.bundleId, [options.applicationId]);
      requireFieldValue('productId', transaction.productId, [PRO_PRODUCT_ID]);
      requireFieldValue('environment', transaction.environment, environments);
      return toVerifiedPurchase(transaction);
    },
  };
}
