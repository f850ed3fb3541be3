import type { RuntimeServices } from './createFakeServices';

export class FakeBackupPicker {
  constructor(readonly runtime: RuntimeServices) {}
}
