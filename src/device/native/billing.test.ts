import StoreBilling from '@runback/store-billing';
import { Platform } from 'react-native';
import { createMemoryStorage } from '@testing/device/memoryStorage';
import { createBilling } from './billing';

jest.mock('@runback/store-billing', () => ({
  getOffers: jest.fn(),
  getTransactions: jest.fn(),
  purchaseProduct: jest.fn(),
  syncTransactions: jest.fn(),
}));

const TRANSACTION = { proof: 'proof-1', purchaseTimeMs: 1000, isPending: false };
const PENDING_TRANSACTION = { ...TRANSACTION, isPending: true };
const ENTITLEMENT = { store: 'google_play', proof: 'proof-1' };

function setUpBilling({ platform = 'android', purchaseResult, transactions = [] } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  StoreBilling.getOffers.mockResolvedValue([
    { displayPrice: '$1.99', offerToken: 'discount', isBasePlan: false },
    { displayPrice: '$3.99', offerToken: 'base', isBasePlan: true },
  ]);
  StoreBilling.purchaseProduct.mockResolvedValue({ transactions: [], ...purchaseResult });
  StoreBilling.getTransactions.mockResolvedValue(transactions);
  return createBilling(createMemoryStorage());
}

describe('getProduct', () => {
  it('returns the price of the base plan', async () => {
    expect(await setUpBilling().getProduct()).toEqual({ displayPrice: '$3.99' });
  });

  it('rejects when the store does not sell the product', async () => {
    const billing = setUpBilling();
    StoreBilling.getOffers.mockResolvedValue([]);

    await expect(billing.getProduct()).rejects.toThrow('no base plan for product app.runback.pro.monthly');
  });
});

describe('purchaseProduct', () => {
  it('buys the base plan for the user', async () => {
    await setUpBilling({ purchaseResult: { outcome: 'cancelled' } }).purchaseProduct('user-1');

    expect(StoreBilling.purchaseProduct).toHaveBeenLastCalledWith('app.runback.pro.monthly', 'base', 'user-1');
  });

  it('returns the proof of a completed purchase', async () => {
    const billing = setUpBilling({ purchaseResult: { outcome: 'completed', transactions: [TRANSACTION] } });

    expect(await billing.purchaseProduct('user-1')).toEqual({ status: 'purchased', entitlement: ENTITLEMENT });
  });

  it.each(['cancelled', 'pending'])('reports a %s purchase', async outcome => {
    expect(await setUpBilling({ purchaseResult: { outcome } }).purchaseProduct('user-1')).toEqual({ status: outcome });
  });

  it('reports a transaction that awaits payment as pending', async () => {
    const billing = setUpBilling({ purchaseResult: { outcome: 'completed', transactions: [PENDING_TRANSACTION] } });

    expect(await billing.purchaseProduct('user-1')).toEqual({ status: 'pending' });
  });

  it('returns the existing proof when the product is already owned', async () => {
    const billing = setUpBilling({ purchaseResult: { outcome: 'alreadyOwned' }, transactions: [TRANSACTION] });

    expect(await billing.purchaseProduct('user-1')).toEqual({ status: 'purchased', entitlement: ENTITLEMENT });
  });

  it('rejects a completed purchase without a transaction', async () => {
    const billing = setUpBilling({ purchaseResult: { outcome: 'completed' } });

    await expect(billing.purchaseProduct('user-1')).rejects.toThrow('outcome completed without a transaction');
  });
});

describe('getEntitlement', () => {
  it('returns null before any purchase', async () => {
    expect(await setUpBilling().getEntitlement()).toBeNull();
  });

  it('names the App Store on iOS', async () => {
    const billing = setUpBilling({ platform: 'ios', transactions: [TRANSACTION] });

    expect(await billing.getEntitlement()).toEqual({ store: 'app_store', proof: 'proof-1' });
  });

  it('returns the proof of the latest transaction', async () => {
    const laterTransaction = { ...TRANSACTION, proof: 'proof-2', purchaseTimeMs: 2000 };
    const billing = setUpBilling({ transactions: [TRANSACTION, laterTransaction] });

    expect(await billing.getEntitlement()).toEqual({ store: 'google_play', proof: 'proof-2' });
  });

  it('ignores a transaction that awaits payment', async () => {
    expect(await setUpBilling({ transactions: [PENDING_TRANSACTION] }).getEntitlement()).toBeNull();
  });

  it('returns the last proof after the store stops listing it', async () => {
    const billing = setUpBilling({ transactions: [TRANSACTION] });
    await billing.getEntitlement();
    StoreBilling.getTransactions.mockResolvedValue([]);

    expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
  });
});

describe('restorePurchases', () => {
  it('returns a transaction that the synchronization adds', async () => {
    const billing = setUpBilling();
    StoreBilling.syncTransactions.mockImplementationOnce(async () => {
      StoreBilling.getTransactions.mockResolvedValue([TRANSACTION]);
    });

    expect(await billing.restorePurchases()).toEqual(ENTITLEMENT);
  });
});
