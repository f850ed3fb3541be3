import type { RuntimeServices } from './createFakeServices';

export class FakeDocumentScanner {
  constructor(readonly runtime: RuntimeServices) {}
}
