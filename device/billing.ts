import type { Billing } from '@/core/ports/billing';

export function createBilling(): Billing {
  return {};
}
