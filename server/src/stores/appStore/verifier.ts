import type { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../lib/errors.ts';
import {
  createInvalidProofError,
  PRO_PRODUCT_ID,
  type AppStoreVerifier,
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

/** The fields of Apple's ResponseBodyV2DecodedPayload. Its transaction states the result of every notificationType. */
const notificationSchema = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
  signedDate: epochMillisecondsSchema,
});

async function verifySignedPayload<Payload extends { signedDate: Date }>(
  jws: string,
  schema: z.ZodType<Payload>,
  rootCertificate: X509Certificate,
): Promise<Payload> {
  try {
    const payload = schema.parse(decodeJwt(jws));
    const { x5c = [] } = decodeProtectedHeader(jws);
    // A phone keeps a transaction after its signing certificate expires, so validity is checked at signedDate.
    const publicKey = verifyCertificateChain(x5c, rootCertificate, payload.signedDate);
    await compactVerify(jws, publicKey, { algorithms: ['ES256'] });
    return payload;
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createInvalidProofError('expected a subscription payload with a valid ES256 signature');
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

/** Verifies StoreKit 2 transactions and App Store Server Notifications V2, with no request to Apple. */
export function createAppStoreVerifier(options: AppStoreOptions): AppStoreVerifier {
  const environments = options.acceptsTestPurchases ? ['Production', 'Sandbox'] : ['Production'];

  async function verifyProof(proof: string): Promise<VerifiedPurchase> {
    const transaction = await verifySignedPayload(proof, transactionSchema, options.rootCertificate);
    requireFieldValue('bundleId', transaction.bundleId, [options.applicationId]);
    requireFieldValue('productId', transaction.productId, [PRO_PRODUCT_ID]);
    requireFieldValue('environment', transaction.environment, environments);
    return toVerifiedPurchase(transaction);
  }

  async function verifyNotification(signedPayload: string): Promise<VerifiedPurchase | undefined> {
    const { data } = await verifySignedPayload(signedPayload, notificationSchema, options.rootCertificate);
    return data?.signedTransactionInfo === undefined ? undefined : verifyProof(data.signedTransactionInfo);
  }

  return { verifyProof, verifyNotification };
}
