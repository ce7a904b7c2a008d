import { addMonths } from 'date-fns/addMonths';
import { v4 as createId } from 'uuid';
import type { Billing, Entitlement } from '@device/billing';
import type { KeyValueStorage } from '@device/storage';

/** 'fail' makes the store unreachable. 'expire' ends the stored purchase when the app next reads it. */
export const BILLING_OUTCOMES = ['succeed', 'pending', 'cancel', 'fail', 'expire'] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

/** The development server accepts the JSON text of this object as a proof. */
interface FakePurchase {
  purchaseId: string;
  userId: string;
  purchasedAt: string;
  expiresAt: string;
  revokedAt?: string;
}

const PURCHASE_KEY = 'fakePurchase';

export function createFakeBilling(storage: KeyValueStorage, getOutcome: () => BillingOutcome): Billing {
  function connectToStore(): Promise<BillingOutcome> {
    const outcome = getOutcome();
    return outcome === 'fail' ? Promise.reject(new Error('the fake store is unreachable')) : Promise.resolve(outcome);
  }

  async function savePurchase(purchase: FakePurchase): Promise<Entitlement> {
    const proof = JSON.stringify(purchase);
    await storage.setItem(PURCHASE_KEY, proof);
    return { store: 'app_store', proof };
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    const outcome = await connectToStore();
    const proof = await storage.getItem(PURCHASE_KEY);
    if (proof === null) {
      return null;
    }
    const purchase = JSON.parse(proof) as FakePurchase;
    if (outcome === 'expire') {
      // The server ignores an earlier `expiresAt`. Only a revocation ends a subscription early.
      purchase.revokedAt ??= new Date().toISOString();
    }
    return savePurchase(purchase);
  }

  return {
    async getProduct() {
      await connectToStore();
      return { displayPrice: '$3.99' };
    },
    async purchaseProduct(userId) {
      const outcome = await connectToStore();
      if (outcome === 'pending') {
        return { status: 'pending' };
      }
      if (outcome === 'cancel') {
        return { status: 'cancelled' };
      }
      const purchaseTime = new Date();
      const entitlement = await savePurchase({
        purchaseId: createId(),
        userId,
        purchasedAt: purchaseTime.toISOString(),
        expiresAt: addMonths(purchaseTime, 1).toISOString(),
      });
      return { status: 'purchased', entitlement };
    },
    restorePurchases: getEntitlement,
    getEntitlement,
  };
}
