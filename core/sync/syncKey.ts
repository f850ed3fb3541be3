import type { Services } from '@/core/ports/services';
import { SyncStoreError, type SyncStore } from '@/core/ports/syncStore';
import { BlobCodec } from './BlobCodec';
import { formatRecoveryCode, parseRecoveryCode, SYNC_KEY_LENGTH } from './recoveryCode';
import { RecoveryCodeError } from './syncErrors';

/** The secure storage entry that holds this phone's copy of the sync key, as a recovery code. */
export const SYNC_KEY_NAME = 'syncKey';

/** A sync key, and the id of the blob that marks an iCloud copy as encrypted with it. */
export interface SyncCredentials {
  syncKey: Uint8Array;
  keyBlobId: string;
}

export function isKeyBlobId(blobId: string): boolean {
  return blobId.startsWith('key-');
}

/** If two phones each created a key, the older key blob, which sorts first, is the active one on both. */
export function findActiveKeyBlobId(blobIds: string[]): string | undefined {
  return blobIds.filter(isKeyBlobId).sort()[0];
}

/** Lists the store. Rejects if the listing omits the existing blob `keyBlobId`, as it would look like a deleted copy. */
export async function listBlobIds(syncStore: SyncStore, keyBlobId: string | null): Promise<string[]> {
  const blobIds = await syncStore.list();
  if (keyBlobId !== null && !blobIds.includes(keyBlobId) && (await syncStore.get(keyBlobId))) {
    throw new SyncStoreError('unavailable', { cause: new Error(`The listing omits key blob ${keyBlobId}`) });
  }
  return blobIds;
}

function toCredentials({ crypto }: Services, keyBlobId: string, code: string | null): SyncCredentials | null {
  const syncKey = code === null ? null : parseRecoveryCode(crypto, code);
  return syncKey && keyBlobId.endsWith(new BlobCodec(crypto, syncKey).getFingerprint())
    ? { syncKey, keyBlobId }
    : null;
}

/**
 * Returns the credentials for `keyBlobId` from `typedCode`, secure storage or iCloud Keychain, or null if the user
 * must type the code. Throws `RecoveryCodeError` if `typedCode` is wrong. It writes nothing.
 */
export async function findCredentials(
  services: Services,
  keyBlobId: string,
  typedCode?: string,
): Promise<SyncCredentials | null> {
  if (typedCode === undefined) {
    return (
      toCredentials(services, keyBlobId, await services.secureStorage.get(SYNC_KEY_NAME)) ??
      toCredentials(services, keyBlobId, await services.syncKeychain.get(keyBlobId))
    );
  }
  const credentials = toCredentials(services, keyBlobId, typedCode);
  if (credentials) return credentials;
  throw parseRecoveryCode(services.crypto, typedCode)
    ? new RecoveryCodeError(
        `typedCode does not match key blob ${keyBlobId}`,
        'This code belongs to a different iCloud copy. Use the most recent one.',
      )
    : new RecoveryCodeError(
        'typedCode has a wrong length or checksum',
        'That code isn’t right. Check all 32 characters and try again.',
      );
}

/** Creates a random key and starts an iCloud copy for it. The key is stored first, so a crash cannot lose it. */
export async function createCredentials(services: Services): Promise<SyncCredentials> {
  const { clock, crypto, syncKeychain, syncStore } = services;
  const syncKey = crypto.getRandomBytes(SYNC_KEY_LENGTH);
  const codec = new BlobCodec(crypto, syncKey);
  const keyBlobId = `key-${clock.getNow().getTime().toString(16).padStart(12, '0')}-${codec.getFingerprint()}`;
  await syncKeychain.set(keyBlobId, formatRecoveryCode(crypto, syncKey));
  await syncStore.put(keyBlobId, codec.encryptBlob(keyBlobId, new Uint8Array(0)));
  return { syncKey, keyBlobId };
}

export async function storeCredentials(
  services: Services,
  { syncKey, keyBlobId }: SyncCredentials,
): Promise<void> {
  const code = formatRecoveryCode(services.crypto, syncKey);
  await services.syncKeychain.set(keyBlobId, code);
  await services.secureStorage.set(SYNC_KEY_NAME, code);
}
