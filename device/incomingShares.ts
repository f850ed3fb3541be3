import type { IncomingShares } from '@/core/ports/incomingShares';

export function createIncomingShares(): IncomingShares {
  return {};
}
