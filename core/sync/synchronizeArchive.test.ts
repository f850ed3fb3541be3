import { reconcileReminders } from '@/core/deadlines/reconcileReminders';
import { CHUNK_LENGTH } from '@/core/files/fileChunks';
import { createSnapshot } from '@/dev/simulation/archiveSnapshot';
import { listStoredFiles } from '@/test/createTestArchive';
import {
  addTestDocument,
  createAccount,
  createDevice,
  createSyncedDevices,
  deleteRow,
  editRow,
  fillArchive,
  flipLastByte,
  listColumn,
  PLAINTEXT_PATTERN,
  synchronizeInOrder,
} from '@/test/syncDevices';
import { forgetDamagedBlobs } from './blobJournal';
import { synchronizeArchive } from './synchronizeArchive';
import { enableSync } from './syncSetup';
import { getSyncSummary } from './syncState';

async function uploadFullArchive() {
  const account = createAccount();
  const { archive } = await createDevice(account);
  await fillArchive(archive);
  await enableSync(archive);
  await synchronizeArchive(archive);
  return { ...account, account, archive };
}

test('an empty install gets an identical archive', async () => {
  const { account, archive } = await uploadFullArchive();
  const newDevice = await createDevice(account);

  await enableSync(newDevice.archive);
  await synchronizeArchive(newDevice.archive);

  expect(await createSnapshot(newDevice.archive)).toEqual(await createSnapshot(archive));
});

test('no blob holds plain text', async () => {
  const { syncStore } = await uploadFullArchive();

  expect(Buffer.concat([...syncStore.blobs.values()]).toString('latin1')).not.toMatch(PLAINTEXT_PATTERN);
});

test('ids of records and chunks have one opaque form', async () => {
  const { syncStore } = await uploadFullArchive();

  expect([...syncStore.blobs.keys()].filter((id) => !/^[0-9a-f]{40}$/.test(id))).toEqual([
    expect.stringMatching(/^key-/),
  ]);
});

test('a large file goes up in bounded chunks', async () => {
  const { syncStore } = await uploadFullArchive();

  expect(Math.max(...[...syncStore.blobs.values()].map(({ length }) => length))).toBe(CHUNK_LENGTH + 32);
});

test('a run with no changes only lists', async () => {
  const { syncStore, local, remote } = await createSyncedDevices();
  const { list, ...transferCounts } = syncStore.callCounts;

  await synchronizeInOrder(local, remote);

  expect(syncStore.callCounts).toEqual({ ...transferCounts, list: list + 2 });
});

test('edits to different fields both survive', async () => {
  const { local, remote, documentId } = await createSyncedDevices();
  await editRow(local, 'documents', documentId, { title: 'Gas' });
  await editRow(remote, 'documents', documentId, { notes: 'Paid by card' });

  await synchronizeInOrder(local, remote, local);

  for (const archive of [local, remote]) {
    expect((await createSnapshot(archive)).documents).toMatchObject([
      { title: 'Gas', notes: 'Paid by card' },
    ]);
  }
});

test('an edit replaces what it saw, although its phone’s clock is behind', async () => {
  const { local, localDevice, remote, documentId } = await createSyncedDevices();
  localDevice.services.clock.setNow(new Date(2040, 0, 1));
  await synchronizeArchive(local);
  await editRow(local, 'documents', documentId, { title: 'First' });
  await synchronizeInOrder(local, remote);

  await editRow(remote, 'documents', documentId, { title: 'Second' });
  await synchronizeInOrder(remote, local);

  expect(await listColumn(local, 'documents', 'title')).toEqual(['Second']);
});

test('an edit removes the revision that it supersedes', async () => {
  const { syncStore, local, documentId } = await createSyncedDevices();
  const blobCount = syncStore.blobs.size;
  await editRow(local, 'documents', documentId, { title: 'Gas' });

  await synchronizeArchive(local);

  expect(syncStore.blobs.size).toBe(blobCount);
});

test.each([
  ['documents', `notes = 'Paid'`],
  ['pages', 'rotation = 90'],
  ['deadlines', 'done = 1'],
])('a change in %s marks the document pending', async (table, assignment) => {
  const { local } = await createSyncedDevices();
  expect(await listColumn(local, 'documents', 'syncState')).toEqual(['synced']);

  await local.database.query(`UPDATE ${table} SET ${assignment}`);

  expect(await listColumn(local, 'documents', 'syncState')).toEqual(['pending']);
});

test('deleting a document removes its chunks from the store and its files from the other phone', async () => {
  const { syncStore, local, remote, remoteDevice, documentId } = await createSyncedDevices();
  const blobCount = syncStore.blobs.size;
  await deleteRow(local, 'documents', documentId);

  await synchronizeInOrder(local, remote);

  expect(syncStore.blobs.size).toBe(blobCount - 2);
  expect(listStoredFiles(remoteDevice.services)).toEqual([]);
});

test('a deleted document does not come back through another phone’s edit', async () => {
  const { local, remote, documentId } = await createSyncedDevices();
  await deleteRow(local, 'documents', documentId);
  await editRow(remote, 'documents', documentId, { title: 'Gas' });

  await synchronizeInOrder(remote, local, remote);

  for (const archive of [local, remote]) expect(await listColumn(archive, 'documents', 'id')).toEqual([]);
});

test.each<[string, (blobIds: string[]) => Promise<string[]>]>([
  ['an empty', async () => []],
  ['a partial', async (blobIds) => blobIds.slice(0, 2)],
  ['a failed', () => Promise.reject(new Error('Listing failed'))],
])('%s listing deletes nothing', async (_description, list) => {
  const { syncStore, remote } = await createSyncedDevices();
  const expected = await createSnapshot(remote);
  const blobIds = await syncStore.list();
  syncStore.list = () => list(blobIds);

  await synchronizeArchive(remote).catch(() => undefined);

  expect(await createSnapshot(remote)).toEqual(expected);
  expect([...syncStore.blobs.keys()]).toEqual(blobIds);
});

test('a blob that vanished from the store is uploaded again', async () => {
  const { syncStore, local } = await createSyncedDevices();
  const blobIds = await syncStore.list();
  syncStore.blobs.delete(blobIds.at(-2) ?? '');

  await synchronizeArchive(local);

  expect((await syncStore.list()).sort()).toEqual(blobIds.sort());
});

test.each([
  ['record', -1],
  ['chunk', -2],
])('a damaged %s blob is reported and skipped', async (_description, blobIndex) => {
  const { syncStore, local, remote, binderId, documentId } = await createSyncedDevices();
  await addTestDocument(local, binderId);
  await synchronizeArchive(local);
  flipLastByte([...syncStore.blobs.values()].at(blobIndex));
  await editRow(local, 'documents', documentId, { title: 'Gas' });

  await synchronizeInOrder(local, remote);

  expect(await listColumn(remote, 'documents', 'title')).toEqual(['Gas']);
  expect(await getSyncSummary(remote.database)).toMatchObject({ damagedCount: 1 });
});

test('a damaged blob is downloaded again only on request', async () => {
  const { syncStore, local, remote, documentId } = await createSyncedDevices();
  await editRow(local, 'documents', documentId, { title: 'Gas' });
  await synchronizeArchive(local);
  const blob = [...syncStore.blobs.values()].at(-1);
  flipLastByte(blob);
  await synchronizeArchive(remote);
  flipLastByte(blob);
  await synchronizeArchive(remote);
  expect(await listColumn(remote, 'documents', 'title')).not.toEqual(['Gas']);

  await forgetDamagedBlobs(remote.database);
  await synchronizeArchive(remote);

  expect(await listColumn(remote, 'documents', 'title')).toEqual(['Gas']);
});

test('a damaged local file marks only its document as failed', async () => {
  const { local, localDevice, binderId } = await createSyncedDevices();
  await addTestDocument(local, binderId);
  flipLastByte([...localDevice.services.fileSystem.files.values()].at(-1));
  await addTestDocument(local, binderId);

  await synchronizeArchive(local);

  expect(await listColumn(local, 'documents', 'syncState')).toEqual(['error', 'synced', 'synced']);
});

test('a record that fails validation does not hold back the others', async () => {
  const { local, binderId, documentId } = await createSyncedDevices();
  await editRow(local, 'documents', documentId, { docDate: 'soon' });
  await addTestDocument(local, binderId);

  await synchronizeArchive(local);

  expect(await listColumn(local, 'documents', 'syncState')).toEqual(['error', 'synced']);
});

test('the receiving phone schedules the reminders', async () => {
  const { remote, remoteDevice } = await createSyncedDevices();
  await remoteDevice.services.notificationScheduler.requestPermission();

  await reconcileReminders(remote);

  expect(await remoteDevice.services.notificationScheduler.getScheduledIds()).toHaveLength(2);
});
