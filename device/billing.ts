import type { Billing } from '@/core/ports/billing';
import { StoreBilling } from '@/modules/billing';

/** The id of the non-consumable product in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'app.duefolio.unlimited';

export function createBilling(): Billing {
  return {
    getProduct: () => StoreBilling.getProduct(PRODUCT_ID),
    buy: () => StoreBilling.buy(PRODUCT_ID),
    restore: () => StoreBilling.restore(PRODUCT_ID),
    currentEntitlement: () => StoreBilling.getEntitlement(PRODUCT_ID),
  };
}
