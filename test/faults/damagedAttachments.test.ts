import { writeBackup } from '@/core/backup/writeBackup';
import { setSetting } from '@/core/database/settings';
import { deleteDocuments } from '@/core/documents/deleteDocuments';
import { listCurrentPages } from '@/core/documents/documentQueries';
import { ViewerSession } from '@/core/documents/ViewerSession';
import { shareDocument } from '@/core/export/shareDocument';
import { DamagedAttachmentError } from '@/core/files/AttachmentStore';
import { LICENSE_SETTING } from '@/core/license/license';
import { enableSync } from '@/core/sync/syncSetup';
import { SAMPLE_PASSPHRASE } from '@/dev/samples/sampleBackup';
import { createSnapshot } from '@/dev/simulation/archiveSnapshot';
import { expectConsistentArchive } from '../archiveConsistency';
import { listStoredFiles } from '../createTestArchive';
import { createDevice, flipLastByte, synchronizeInOrder } from '../syncDevices';
import { createHousehold, launchHousehold, signFirstPage } from './household';

// The tests beside export, backup and sync cover their handling of a damaged page file.

let household;

beforeAll(async () => {
  household = await createHousehold();
});

async function launchWithDamagedBill(pathColumn: 'filePath' | 'thumbnailPath') {
  const phone = await launchHousehold(household);
  const { fileSystem } = phone.services;
  const [page] = await listCurrentPages(phone.archive.database, phone.billId);
  flipLastByte(fileSystem.files.get(`${fileSystem.dataDirectory}/${page[pathColumn]}`));
  return { ...phone, page };
}

test.each([
  ['viewing the PDF', ({ archive, page }) => new ViewerSession(archive).getPdfUri(page.filePath)],
  ['viewing a page', ({ archive, page }) => new ViewerSession(archive).renderPage(page)],
  ['signing', ({ archive, billId }) => signFirstPage(archive, billId)],
])('%s reports a flipped byte and leaves no new file', async (_name, runOperation) => {
  const phone = await launchWithDamagedBill('filePath');
  const expectedFiles = listStoredFiles(phone.services);

  await expect(runOperation(phone)).rejects.toThrow(DamagedAttachmentError);

  expect(listStoredFiles(phone.services)).toEqual(expectedFiles);
});

test('a document with a damaged file can be deleted', async () => {
  const { archive, billId } = await launchWithDamagedBill('filePath');

  await deleteDocuments(archive, [billId]);

  await expectConsistentArchive(archive);
});

test('a document with a damaged thumbnail can be shared', async () => {
  const { archive, billId, services } = await launchWithDamagedBill('thumbnailPath');

  await shareDocument(archive, billId);

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

test('a backup repairs a damaged thumbnail and includes its document', async () => {
  const { archive } = await launchWithDamagedBill('thumbnailPath');
  const directory = { createFile: () => ({ write() {}, close() {}, delete() {} }) };

  const result = await writeBackup(archive, { directory, passphrase: SAMPLE_PASSPHRASE });

  expect(result).toEqual({ documentCount: 2, skippedTitles: [] });
  await expectConsistentArchive(archive);
});

test('sync repairs a damaged thumbnail and uploads its document in the next run', async () => {
  const { archive, services } = await launchWithDamagedBill('thumbnailPath');
  const { archive: remote } = await createDevice({
    syncStore: services.syncStore,
    syncKeychain: services.syncKeychain,
  });
  await setSetting(archive.database, LICENSE_SETTING, { unlocked: true, verifiedAt: null });
  await enableSync(archive);
  await enableSync(remote);

  await synchronizeInOrder(archive, archive, remote);

  expect(await createSnapshot(remote)).toEqual(await createSnapshot(archive));
});
