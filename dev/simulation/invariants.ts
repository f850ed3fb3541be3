import assert from 'node:assert/strict';
import { ATTACHMENT_DIRECTORY } from '@/core/files/AttachmentStore';
import { listJournalBlobIds } from '@/core/sync/blobJournal';
import { isKeyBlobId } from '@/core/sync/syncKey';
import type { Binder } from '@/models/binder';
import { getBinderPath, getDescendantBinders } from '@/models/binderTree';
import type { FakeSyncStore } from '../FakeSyncStore';
import { createSnapshot, type ArchiveSnapshot } from './archiveSnapshot';
import type { SimulatedDevice } from './SimulatedDevice';
import { getExpectedCurrency } from './userActions';

/** Holds after every step, also between a crash and the next sync. Reading the snapshot authenticates every file. */
export async function assertValidArchive({ archive, fileSystem }: SimulatedDevice): Promise<ArchiveSnapshot> {
  const snapshot = await createSnapshot(archive);
  const binders = snapshot.binders as unknown as Binder[];
  assert.equal(
    getDescendantBinders(binders, null).length,
    binders.length,
    'A binder is in a cycle or has no parent',
  );
  for (const { id } of binders)
    assert.ok(getBinderPath(binders, id).length <= 3, `Binder ${id} exceeds depth 3`);
  for (const { id, binderId, amountMinor, currency } of snapshot.documents) {
    assert.ok(
      binders.some((binder) => binder.id === binderId),
      `Document ${id} has no binder`,
    );
    assert.equal(currency, getExpectedCurrency(Number(amountMinor)), `Currency of document ${id}`);
  }
  await archive.attachments.deleteReleasedFiles();
  const storedFiles = fileSystem.listFiles(`${fileSystem.dataDirectory}/${ATTACHMENT_DIRECTORY}`);
  assert.equal(storedFiles.length, Object.keys(snapshot.fileHashes).length, 'Number of stored attachments');
  return snapshot;
}

/** Holds once the phones have converged: the store has one revision of each record, its chunks and one key blob. */
export async function assertFullySynced(
  { archive }: SimulatedDevice,
  syncStore: FakeSyncStore,
): Promise<void> {
  const { database } = archive;
  assert.deepEqual(await database.query(`SELECT id FROM documents WHERE syncState <> 'synced'`), []);
  assert.deepEqual(await database.query('SELECT id FROM sync_blobs WHERE NOT isCurrent'), []);
  assert.deepEqual(await database.query('SELECT id FROM damaged_blobs'), []);
  const storedIds = [...syncStore.blobs.keys()].filter((blobId) => !isKeyBlobId(blobId));
  assert.deepEqual(storedIds.sort(), (await listJournalBlobIds(database)).sort(), 'Stored blob ids');
}
