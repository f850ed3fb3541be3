export type SyncStoreFailure = 'offline' | 'notSignedIn' | 'quotaExceeded' | 'unavailable';

export class SyncStoreError extends Error {
  constructor(
    readonly reason: SyncStoreFailure,
    options?: ErrorOptions,
  ) {
    super(`SyncStore call failed with reason ${reason}`, options);
  }
}

/** Blobs in the user's own iCloud. Ids match `[a-z0-9-]{1,255}`. Every method rejects with `SyncStoreError`. */
export interface SyncStore {
  put(id: string, bytes: Uint8Array): Promise<void>;
  /** Returns null if the blob does not exist. */
  get(id: string): Promise<Uint8Array | null>;
  /** Does nothing if the blob does not exist. */
  delete(id: string): Promise<void>;
  /** Returns the blob ids in no particular order. The result may omit blobs that exist. */
  list(): Promise<string[]>;
}
