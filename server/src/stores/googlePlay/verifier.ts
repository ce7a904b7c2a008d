import { idSchema } from '../../lib/schemas.ts';
import {
  createInvalidProofError,
  PRO_PRODUCT_ID,
  type GooglePlayVerifier,
  type VerifiedPurchase,
} from '../purchaseVerifier.ts';
import { createGooglePlayClient, type GooglePlayClientOptions, type Subscription } from './client.ts';

interface GooglePlayOptions extends GooglePlayClientOptions {
  acceptsTestPurchases: boolean;
}

/** A canceled subscription does not renew, and stays paid until its expiryTime. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** Google reports a revoked subscription as expired. */
const LAPSED_STATES = ['SUBSCRIPTION_STATE_ON_HOLD', 'SUBSCRIPTION_STATE_PAUSED', 'SUBSCRIPTION_STATE_EXPIRED'];

function getBuyerId({ externalAccountIdentifiers }: Subscription): string | undefined {
  const result = idSchema.optional().safeParse(externalAccountIdentifiers?.obfuscatedExternalAccountId);
  if (!result.success) {
    throw createInvalidProofError('obfuscatedExternalAccountId is not a user id');
  }
  return result.data;
}

function toVerifiedPurchase(purchaseToken: string, subscription: Subscription, now: Date): VerifiedPurchase {
  const { subscriptionState, startTime, lineItems, linkedPurchaseToken } = subscription;
  const lineItem = lineItems.find(item => item.productId === PRO_PRODUCT_ID);
  if (!lineItem) {
    throw createInvalidProofError(`no line item has productId ${PRO_PRODUCT_ID}`);
  }
  const hasLapsed = LAPSED_STATES.includes(subscriptionState);
  const wasPaid = hasLapsed || ENTITLED_STATES.includes(subscriptionState);
  if (!wasPaid || !startTime || !lineItem.expiryTime) {
    throw createInvalidProofError(`the subscription has no paid period in state ${subscriptionState}`);
  }
  return {
    storePurchaseId: purchaseToken,
    buyerId: getBuyerId(subscription),
    purchasedAt: startTime,
    expiresAt: lineItem.expiryTime,
    revokedAt: hasLapsed ? now : undefined,
    issuedAt: now,
    replacedStorePurchaseId: linkedPurchaseToken,
  };
}

/** Google refunds a purchase that is not acknowledged within three days. */
function needsAcknowledgement({ subscriptionState, acknowledgementState }: Subscription): boolean {
  return ENTITLED_STATES.includes(subscriptionState) && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
}

/** Looks a purchase token up in the Google Play Developer API. */
export function createGooglePlayVerifier(options: GooglePlayOptions): GooglePlayVerifier {
  const client = createGooglePlayClient(options);
  return {
    listVoidedTokens: () => client.listVoidedTokens(),

    async verifyProof(purchaseToken) {
      const subscription = await client.findSubscription(purchaseToken);
      if (!subscription) {
        throw createInvalidProofError(`${options.applicationId} has no subscription with this purchase token`);
      }
      if (subscription.testPurchase && !options.acceptsTestPurchases) {
        throw createInvalidProofError('this server does not accept test purchases');
      }
      return {
        ...toVerifiedPurchase(purchaseToken, subscription, options.clock.getCurrentTime()),
        acknowledgePurchase: needsAcknowledgement(subscription)
          ? () => client.acknowledgeSubscription(PRO_PRODUCT_ID, purchaseToken)
          : undefined,
      };
    },
  };
}
