import { SyncStoreError, type SyncStore, type SyncStoreFailure } from '@/core/ports/syncStore';

/** Keeps blobs in memory. Phones that share an instance share an iCloud account. */
export class FakeSyncStore implements SyncStore {
  readonly blobs = new Map<string, Uint8Array>();
  readonly callCounts = { put: 0, get: 0, delete: 0, list: 0 };
  delayMs = 0;
  /** Every call fails with this reason, except that `quotaExceeded` refuses only `put`. */
  failure: SyncStoreFailure | null = null;

  async put(id: string, bytes: Uint8Array): Promise<void> {
    if (!/^[a-z0-9-]{1,255}$/.test(id))
      throw new RangeError(`id must match [a-z0-9-]{1,255}, received ${id}`);
    await this.beginCall('put');
    this.blobs.set(id, new Uint8Array(bytes));
  }

  async get(id: string): Promise<Uint8Array | null> {
    await this.beginCall('get');
    return this.blobs.get(id)?.slice() ?? null;
  }

  async delete(id: string): Promise<void> {
    await this.beginCall('delete');
    this.blobs.delete(id);
  }

  async list(): Promise<string[]> {
    await this.beginCall('list');
    return [...this.blobs.keys()];
  }

  private async beginCall(method: keyof SyncStore): Promise<void> {
    this.callCounts[method]++;
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.failure === null || (this.failure === 'quotaExceeded' && method !== 'put')) return;
    throw new SyncStoreError(this.failure);
  }
}
