import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import type { Unsubscribe } from '@/core/ports/system';
import { forgetDamagedBlobs } from '@/core/sync/blobJournal';
import { SYNC_KEY_NAME } from '@/core/sync/syncKey';
import { SyncScheduler, type SyncActivity } from '@/core/sync/SyncScheduler';
import { disableSync, enableSync, resetRemoteCopy } from '@/core/sync/syncSetup';
import { getDocumentSyncState, getSyncSummary } from '@/core/sync/syncState';
import { createQueryStore } from './queryStore';

interface SyncActivityState extends SyncActivity {
  start(): Unsubscribe;
  /** Also downloads the blobs that were skipped as damaged. */
  syncNow(): Promise<void>;
}

/** A shared store: it owns the archive's one scheduler. */
export function createSyncActivityStore(archive: Archive) {
  return createStore<SyncActivityState>((set) => {
    const scheduler = new SyncScheduler(archive, set);
    return {
      phase: 'idle',
      progress: 0,
      failureMessage: null,
      start: () => scheduler.start(),
      async syncNow() {
        await forgetDamagedBlobs(archive.database);
        await scheduler.runNow();
      },
    };
  });
}

export function createSyncSummaryStore(archive: Archive) {
  return createQueryStore(() => getSyncSummary(archive.database), {
    enable: (typedCode?: string) => enableSync(archive, typedCode),
    disable: () => disableSync(archive),
    reset: () => resetRemoteCopy(archive),
    getRecoveryCode: () => archive.services.secureStorage.get(SYNC_KEY_NAME),
  });
}

export function createDocumentSyncStore(archive: Archive, documentId: string) {
  return createQueryStore(() => getDocumentSyncState(archive.database, documentId));
}
