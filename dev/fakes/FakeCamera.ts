import type { RuntimeServices } from './createFakeServices';

export class FakeCamera {
  constructor(readonly runtime: RuntimeServices) {}
}
