import type { Archive } from '@/core/archive/Archive';
import { insertRow } from '@/core/database/rows';
import { synchronizeArchive } from '@/core/sync/synchronizeArchive';
import { createSnapshot } from '@/dev/simulation/archiveSnapshot';
import {
  addTestBinder,
  addTestDocument,
  createSyncedDevices,
  deleteRow,
  editRow,
  listColumn,
  synchronizeInOrder,
} from '@/test/syncDevices';
import { RECOVERY_BINDER_ID } from './repairs';

/** Syncs until both phones have seen each other's changes, and returns the archive that they agree on. */
async function convergeArchives(local: Archive, remote: Archive) {
  await synchronizeInOrder(local, remote, local, remote);
  const snapshot = await createSnapshot(local);
  expect(await createSnapshot(remote)).toEqual(snapshot);
  return snapshot;
}

test('opposite binder moves keep the later move and leave no cycle', async () => {
  const { local, remote, remoteDevice, binderId } = await createSyncedDevices();
  const otherId = await addTestBinder(local, 'Home');
  remoteDevice.services.clock.setNow(new Date(2027, 0, 11));
  await synchronizeInOrder(local, remote);
  await editRow(local, 'binders', binderId, { parentId: otherId });
  await editRow(remote, 'binders', otherId, { parentId: binderId });

  const { binders } = await convergeArchives(local, remote);

  expect(Object.fromEntries(binders.map(({ id, parentId }) => [id, parentId]))).toEqual({
    [binderId]: null,
    [otherId]: binderId,
  });
});

test('concurrent moves never nest binders four deep', async () => {
  const { local, remote, binderId } = await createSyncedDevices();
  const [topId, bottomId] = [await addTestBinder(local, 'Top'), await addTestBinder(local, 'Bottom')];
  const childId = await addTestBinder(local, 'Child', binderId);
  await synchronizeInOrder(local, remote);
  await editRow(local, 'binders', binderId, { parentId: topId });
  await editRow(remote, 'binders', bottomId, { parentId: childId });

  const { binders } = await convergeArchives(local, remote);

  expect(binders.filter(({ parentId }) => parentId !== null)).toHaveLength(2);
});

test('a document added to a binder that another phone deleted moves to the recovery binder', async () => {
  const { local, remote } = await createSyncedDevices();
  const binderId = await addTestBinder(local, 'Car');
  await synchronizeInOrder(local, remote);
  await deleteRow(local, 'binders', binderId);
  const documentId = await addTestDocument(remote, binderId);

  const { documents } = await convergeArchives(local, remote);

  expect(documents.find(({ id }) => id === documentId)?.binderId).toBe(RECOVERY_BINDER_ID);
});

test('emptying and deleting a binder needs no recovery binder', async () => {
  const { local, remote, binderId, documentId } = await createSyncedDevices();
  await editRow(local, 'documents', documentId, { binderId: await addTestBinder(local, 'Home') });
  await deleteRow(local, 'binders', binderId);

  const { binders } = await convergeArchives(local, remote);

  expect(binders.map(({ name }) => name)).toEqual(['Home']);
});

test('a binder that arrives after its document replaces its placeholder', async () => {
  const { syncStore, local, remote } = await createSyncedDevices();
  const binderId = await addTestBinder(local, 'Car');
  await synchronizeArchive(local);
  const binderBlobId = (await syncStore.list()).at(-1);
  await addTestDocument(local, binderId);
  await synchronizeArchive(local);
  jest
    .spyOn(syncStore, 'list')
    .mockResolvedValueOnce([...syncStore.blobs.keys()].filter((id) => id !== binderBlobId));
  await synchronizeArchive(remote);
  expect(await listColumn(remote, 'binders', 'name')).toEqual(['Recovered', 'Utilities']);

  await convergeArchives(local, remote);

  expect(await listColumn(remote, 'binders', 'name')).toEqual(['Car', 'Utilities']);
});

test('two rules for one sender become one', async () => {
  const { local, remote, binderId } = await createSyncedDevices();
  const rule = { senderKey: 'harbourdental', senderName: 'Harbour Dental', binderId };
  await insertRow(local.database, 'sender_rules', { ...rule, id: 'first', type: 'invoice' });
  await insertRow(remote.database, 'sender_rules', { ...rule, id: 'second', type: 'receipt' });

  expect((await convergeArchives(local, remote)).sender_rules).toHaveLength(1);
});
