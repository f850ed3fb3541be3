import { SyncStoreError, type SyncStore, type SyncStoreFailure } from '@/core/ports/syncStore';
import { getICloudModule, type ChangePage } from '@/modules/icloud';

const ZONE_MISSING_CODE = 'ERR_ICLOUD_ZONE_MISSING';
const FAILURES_BY_CODE: Record<string, SyncStoreFailure> = {
  ERR_ICLOUD_OFFLINE: 'offline',
  ERR_ICLOUD_NOT_SIGNED_IN: 'notSignedIn',
  ERR_ICLOUD_QUOTA_EXCEEDED: 'quotaExceeded',
};

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** Runs `call`, or `handleMissingZone` if the zone does not exist yet or the user deleted it in iCloud settings. */
async function callCloudKit<Result>(call: () => Promise<Result>, handleMissingZone: () => Promise<Result>) {
  try {
    return await call().catch((error: unknown) => {
      if (getErrorCode(error) === ZONE_MISSING_CODE) return handleMissingZone();
      throw error;
    });
  } catch (error) {
    throw new SyncStoreError(FAILURES_BY_CODE[getErrorCode(error)] ?? 'unavailable', { cause: error });
  }
}

export function createSyncStore(): SyncStore {
  /** The last complete listing, so that only the first one after launch reads the whole zone. */
  let lastListing: { blobIds: Set<string>; changeToken: string } | null = null;

  async function listBlobIds(): Promise<string[]> {
    const blobIds = lastListing?.blobIds ?? new Set<string>();
    let changeToken = lastListing?.changeToken ?? null;
    // After any failure, such as an expired token or another account, the next listing starts again.
    lastListing = null;
    let page: ChangePage;
    do {
      page = await getICloudModule().listChanges(changeToken);
      for (const id of page.deletedIds) blobIds.delete(id);
      for (const id of page.changedIds) blobIds.add(id);
      changeToken = page.changeToken;
    } while (page.hasMore);
    lastListing = { blobIds, changeToken };
    return [...blobIds];
  }

  return {
    put: (id, bytes) =>
      callCloudKit(
        () => getICloudModule().putBlob(id, bytes),
        async () => {
          await getICloudModule().createZone();
          await getICloudModule().putBlob(id, bytes);
        },
      ),
    get: (id) =>
      callCloudKit(
        async () => (await getICloudModule().getBlob(id)) ?? null,
        async () => null,
      ),
    delete: (id) =>
      callCloudKit(
        () => getICloudModule().deleteBlob(id),
        async () => undefined,
      ),
    list: () => callCloudKit(listBlobIds, async () => []),
  };
}
