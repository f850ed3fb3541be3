import { deleteDocuments } from '@/core/documents/deleteDocuments';
import { listCurrentPages } from '@/core/documents/documentQueries';
import { ViewerSession } from '@/core/documents/ViewerSession';
import { shareDocument } from '@/core/export/shareDocument';
import { DamagedAttachmentError } from '@/core/files/AttachmentStore';
import { expectConsistentArchive } from '../archiveConsistency';
import { listStoredFiles } from '../createTestArchive';
import { flipLastByte } from '../syncDevices';
import { createHousehold, launchHousehold, signFirstPage } from './household';

// The tests beside export, backup and sync cover their handling of a damaged attachment.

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
