import type { PurchaseOutcome } from '@/store/licenseStore';

export const PURCHASE_MESSAGES: Record<PurchaseOutcome, string> = {
  owned: 'You have the full version. Thank you!',
  pending: 'Your purchase is waiting for payment or approval. Duefolio unlocks as soon as it goes through.',
  cancelled: 'Cancelled, and nothing was charged. Try again whenever you like.',
  notOwned: 'No purchase was found for this store account. Check that you’re signed in to the right one.',
  timeout: 'The store is taking too long. Please try again. You won’t be charged twice.',
  unreachable: 'Couldn’t reach the store. Check your connection and try again.',
};

export const LICENSE_SAVE_FAILURE_MESSAGE = 'Couldn’t save your purchase on this phone. Try restoring it.';
