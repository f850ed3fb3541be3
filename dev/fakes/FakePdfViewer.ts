import type { RuntimeServices } from './createFakeServices';

export class FakePdfViewer {
  constructor(readonly runtime: RuntimeServices) {}
}
