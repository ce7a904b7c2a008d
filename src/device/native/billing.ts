import StoreBilling, { type StoreOffer, type StoreTransaction } from '@runback/store-billing';
import { Platform } from 'react-native';
import type { Billing, Entitlement } from '../billing';
import type { KeyValueStorage } from '../storage';

const PRODUCT_ID = 'app.runback.pro.monthly';
const LATEST_PROOF_KEY = 'latestPurchaseProof';

async function getBasePlanOffer(): Promise<StoreOffer> {
  const offers = await StoreBilling.getOffers(PRODUCT_ID);
  const offer = offers.find(candidate => candidate.isBasePlan);
  if (!offer) {
    throw new Error(`the store has no base plan for product ${PRODUCT_ID}`);
  }
  return offer;
}

function toEntitlement(proof: string): Entitlement {
  return { store: Platform.OS === 'ios' ? 'app_store' : 'google_play', proof };
}

export function createBilling(installationStorage: KeyValueStorage): Billing {
  async function saveLatestEntitlement(transactions: StoreTransaction[]): Promise<Entitlement | null> {
    const [latestTransaction] = transactions
      .filter(transaction => !transaction.isPending)
      .sort((first, second) => second.purchaseTimeMs - first.purchaseTimeMs);
    if (!latestTransaction) {
      return null;
    }
    await installationStorage.setItem(LATEST_PROOF_KEY, latestTransaction.proof);
    return toEntitlement(latestTransaction.proof);
  }

  async function fetchEntitlement(): Promise<Entitlement | null> {
    return saveLatestEntitlement(await StoreBilling.getTransactions(PRODUCT_ID));
  }

  async function readSavedEntitlement(): Promise<Entitlement | null> {
    const proof = await installationStorage.getItem(LATEST_PROOF_KEY);
    return proof === null ? null : toEntitlement(proof);
  }

  return {
    async getProduct() {
      const { displayPrice } = await getBasePlanOffer();
      return { displayPrice };
    },
    async purchaseProduct(userId) {
      const { offerToken } = await getBasePlanOffer();
      const result = await StoreBilling.purchaseProduct(PRODUCT_ID, offerToken, userId);
      if (result.outcome === 'cancelled' || result.outcome === 'pending') {
        return { status: result.outcome };
      }
      const transactions =
        result.outcome === 'alreadyOwned' ? await StoreBilling.getTransactions(PRODUCT_ID) : result.transactions;
      if (transactions.length === 0) {
        throw new Error(`the store returned outcome ${result.outcome} without a transaction`);
      }
      const entitlement = await saveLatestEntitlement(transactions);
      return entitlement ? { status: 'purchased', entitlement } : { status: 'pending' };
    },
    async restorePurchases() {
      await StoreBilling.syncTransactions();
      return fetchEntitlement();
    },
    async getEntitlement() {
      // Google Play stops listing a revoked subscription. Its saved proof ends Pro before the server's hourly check.
      return (await fetchEntitlement()) ?? readSavedEntitlement();
    },
  };
}
