import type { DocumentScanner } from '@/core/ports/documentScanner';
import type { PickedFile } from '@/core/ports/filePicker';
import { createPickedFile } from '../samples/addDocument';
import type { RuntimeServices } from './createFakeServices';

export class FakeDocumentScanner implements DocumentScanner {
  isAvailable = true;
  /** Returns the JPEGs of the next scan. An empty array is a cancelled scan. */
  loadPageBytes: () => Promise<Uint8Array[]> = async () => [];

  constructor(private readonly runtime: RuntimeServices) {}

  async scanPages(): Promise<PickedFile[] | 'unavailable'> {
    if (!this.isAvailable) return 'unavailable';
    const pages = await this.loadPageBytes();
    return Promise.all(
      pages.map((bytes, index) => createPickedFile(this.runtime, bytes, `Page ${index + 1}`)),
    );
  }
}
