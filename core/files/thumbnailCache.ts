import { fromByteArray } from 'base64-js';
import type { AttachmentStore } from './AttachmentStore';

const MAX_ENTRY_COUNT = 120;

/** A least-recently-used cache of decrypted thumbnails, as data URIs held in memory only. */
export class ThumbnailCache {
  private readonly dataUris = new Map<string, string>();

  constructor(private readonly attachments: AttachmentStore) {}

  getCached(path: string): string | undefined {
    return this.dataUris.get(path);
  }

  async load(path: string): Promise<string> {
    const dataUri =
      this.dataUris.get(path) ??
      `data:image/jpeg;base64,${fromByteArray(await this.attachments.readBytes(path))}`;
    this.dataUris.delete(path);
    this.dataUris.set(path, dataUri);
    const [oldestPath] = this.dataUris.keys();
    if (oldestPath && this.dataUris.size > MAX_ENTRY_COUNT) this.dataUris.delete(oldestPath);
    return dataUri;
  }
}
