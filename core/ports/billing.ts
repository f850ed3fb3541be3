export interface Product {
  /** Formatted by the store in the account's currency. */
  displayPrice: string;
}

/** `pending`: the purchase awaits a payment or an approval. */
export type Entitlement = { status: 'owned'; token: string } | { status: 'pending' | 'notOwned' };

export type BillingResult = Entitlement | { status: 'cancelled' };

/** The one non-consumable product. Each method rejects if the store is unavailable, and none has a timeout. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<BillingResult>;
  /** Can show the store's sign-in prompt. */
  restore(): Promise<BillingResult>;
  /** Reads the store's local cache without a prompt. The App Store reports a pending purchase as `notOwned`. */
  currentEntitlement(): Promise<Entitlement>;
}
