export interface Product {
  /** The monthly price in the user's currency, formatted by the store. */
  displayPrice: string;
}

/** Evidence of a subscription, which the server verifies with the store. */
export interface Entitlement {
  store: 'app_store' | 'google_play';
  proof: string;
}

export type PurchaseResult = { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' };

/** Every method rejects when the store fails or is unreachable. */
export interface Billing {
  getProduct(): Promise<Product>;
  purchaseProduct(userId: string): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may ask the user to sign in. */
  restorePurchases(): Promise<Entitlement | null>;
  /** Returns the latest proof without a prompt, also when it is expired or revoked. */
  getEntitlement(): Promise<Entitlement | null>;
}
