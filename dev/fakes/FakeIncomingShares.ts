import type { PickedFile } from '@/core/ports/filePicker';
import type { IncomingShares } from '@/core/ports/incomingShares';
import { createPickedFile } from '../samples/addDocument';
import type { RuntimeServices } from './createFakeServices';

export class FakeIncomingShares implements IncomingShares {
  /** Held outside the app's file system, as the platforms do. */
  pendingFiles: { name: string; bytes: Uint8Array }[] = [];

  constructor(private readonly runtime: RuntimeServices) {}

  takeFiles(): Promise<PickedFile[]> {
    return Promise.all(
      this.pendingFiles.splice(0).map(({ name, bytes }) => createPickedFile(this.runtime, bytes, name)),
    );
  }
}
