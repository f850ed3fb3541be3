import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { countDocuments } from '@/core/documents/documentQueries';
import { withBillingTimeout } from '@/core/license/billingTimeout';
import { applyBillingResult, refreshLicense, type BillingOutcome } from '@/core/license/entitlement';
import { isLicensed } from '@/core/license/license';
import type { BillingResult, Product } from '@/core/ports/billing';
import { createQueryStore } from './queryStore';

export type PurchaseOutcome = BillingOutcome | 'timeout';

export interface LicenseStatus {
  isLicensed: boolean;
  documentCount: number;
}

interface PurchaseState {
  /** True from a `pending` result until the product is owned. */
  isPending: boolean;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  /** Never rejects: after a failure the stored licence stays as it is until the next call. */
  refreshEntitlement(): Promise<void>;
}

interface ProductState {
  product: Product | 'loading' | 'timeout' | 'unreachable';
  loadProduct(): Promise<void>;
}

export function createLicenseStatusStore({ database }: Archive) {
  return createQueryStore<LicenseStatus>(async () => ({
    isLicensed: await isLicensed(database),
    documentCount: await countDocuments(database),
  }));
}

/** Shared, because a purchase can complete after its screen has closed. */
export function createPurchaseStore(archive: Archive) {
  const { billing } = archive.services;
  return createStore<PurchaseState>((set) => {
    function recordOutcome(outcome: BillingOutcome): BillingOutcome {
      if (outcome === 'pending' || outcome === 'owned') set({ isPending: outcome === 'pending' });
      return outcome;
    }
    function runRequest(request: Promise<BillingResult>): Promise<PurchaseOutcome> {
      return withBillingTimeout(applyBillingResult(archive, request).then(recordOutcome));
    }
    return {
      isPending: false,
      buy: () => runRequest(billing.buy()),
      restore: () => runRequest(billing.restore()),
      async refreshEntitlement() {
        await refreshLicense(archive).then(recordOutcome, () => undefined);
      },
    };
  });
}

export function createProductStore({ services }: Archive) {
  return createStore<ProductState>((set) => ({
    product: 'loading',
    async loadProduct() {
      set({ product: 'loading' });
      const product = await withBillingTimeout(services.billing.getProduct()).catch(
        () => 'unreachable' as const,
      );
      set({ product });
    },
  }));
}
