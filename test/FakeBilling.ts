import type { Billing, BillingResult, Entitlement, Product } from '@/core/ports/billing';

export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

/** A store account. `outcome` selects how the store responds. */
export class FakeBilling implements Billing {
  /** With `slow`, requests wait for `releaseRequests`. With `unreachable`, they reject. */
  outcome: 'success' | 'pending' | 'cancelled' | 'slow' | 'unreachable' = 'success';
  entitlement: Entitlement = { status: 'notOwned' };
  displayPrice = '£14.99';
  private readonly delayedRequests: (() => void)[] = [];

  async getProduct(): Promise<Product> {
    await this.waitForStore();
    return { displayPrice: this.displayPrice };
  }

  async buy(): Promise<BillingResult> {
    await this.waitForStore();
    if (this.outcome === 'cancelled') return { status: 'cancelled' };
    if (this.outcome === 'pending') return { status: 'pending' };
    this.completePurchase();
    return this.entitlement;
  }

  async restore(): Promise<BillingResult> {
    await this.waitForStore();
    return this.outcome === 'cancelled' ? { status: 'cancelled' } : this.entitlement;
  }

  /** Like the stores' local caches, it responds without a connection. */
  async currentEntitlement(): Promise<Entitlement> {
    return this.entitlement;
  }

  /** Records the purchase in the account, as an approval or another phone does. */
  completePurchase(): void {
    this.entitlement = { status: 'owned', token: FAKE_PURCHASE_TOKEN };
  }

  releaseRequests(): void {
    for (const resolve of this.delayedRequests.splice(0)) resolve();
  }

  private async waitForStore(): Promise<void> {
    if (this.outcome === 'unreachable') throw new Error('The store is unreachable');
    if (this.outcome === 'slow') await new Promise<void>((resolve) => this.delayedRequests.push(resolve));
  }
}
