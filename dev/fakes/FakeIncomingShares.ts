import type { RuntimeServices } from './createFakeServices';

export class FakeIncomingShares {
  constructor(readonly runtime: RuntimeServices) {}
}
