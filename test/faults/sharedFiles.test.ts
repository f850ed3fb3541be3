import { unlockBackup } from '@/core/backup/readBackup';
import { restoreBackup } from '@/core/backup/restoreBackup';
import { getPageKey } from '@/core/capture/draft';
import { listDraftIds } from '@/core/capture/draftRepository';
import { createReviewLoader } from '@/core/capture/draftReview';
import { splitDraft } from '@/core/capture/editPages';
import { saveDraft } from '@/core/capture/saveDraft';
import { deleteDocuments } from '@/core/documents/deleteDocuments';
import { synchronizeArchive } from '@/core/sync/synchronizeArchive';
import { enableSync } from '@/core/sync/syncSetup';
import { addDraft } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { createBackupBytes, SAMPLE_PASSPHRASE, toFileReader } from '@/dev/samples/sampleBackup';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { expectConsistentArchive } from '../archiveConsistency';
import { createAccount, createDevice, listColumn, synchronizeInOrder } from '../syncDevices';

let account;
let archive;
let firstId;
let secondId;

async function savePart(draftId) {
  const { draft, proposal } = await createReviewLoader(archive)(draftId);
  await saveDraft(archive, draft, proposal);
}

async function joinAccount() {
  const device = await createDevice(account);
  await enableSync(device.archive);
  await synchronizeArchive(device.archive);
  return device.archive;
}

async function expectOnlySecondPart(checkedArchive) {
  expect(await listColumn(checkedArchive, 'documents', 'id')).toEqual([secondId]);
  await expectConsistentArchive(checkedArchive);
}

// Splits a PDF in two and saves the first part.
beforeEach(async () => {
  account = createAccount();
  ({ archive } = await createDevice(account));
  const draft = await addDraft(archive, await createLetterPdf({ ...SAMPLE_BILL, pageCount: 2 }));
  await splitDraft(archive, draft.id, [getPageKey(draft.pages[1])]);
  [firstId, secondId] = await listDraftIds(archive.database);
  await savePart(firstId);
});

describe('deleting one part of a split PDF', () => {
  test('keeps the file of a part that is still a draft', async () => {
    await deleteDocuments(archive, [firstId]);
    await savePart(secondId);

    await expectOnlySecondPart(archive);
  });

  test('keeps the file in a backup', async () => {
    await savePart(secondId);
    await deleteDocuments(archive, [firstId]);
    const { archive: restored, services } = await createDevice();
    const reader = toFileReader(await createBackupBytes(archive));

    await restoreBackup(restored, await unlockBackup(services.crypto, reader, SAMPLE_PASSPHRASE));

    await expectOnlySecondPart(restored);
  });

  test('keeps the file on both phones and in the sync store', async () => {
    await savePart(secondId);
    await enableSync(archive);
    await synchronizeArchive(archive);
    const remote = await joinAccount();

    await deleteDocuments(remote, [firstId]);
    await synchronizeInOrder(remote, archive);

    for (const checkedArchive of [archive, remote, await joinAccount()])
      await expectOnlySecondPart(checkedArchive);
  });

  test('keeps the file when the deletion and the other part sync in one run', async () => {
    await enableSync(archive);
    await synchronizeArchive(archive);
    const remote = await joinAccount();

    await deleteDocuments(archive, [firstId]);
    await savePart(secondId);
    await synchronizeInOrder(archive, remote);

    for (const checkedArchive of [archive, remote, await joinAccount()])
      await expectOnlySecondPart(checkedArchive);
  });

  test('keeps the file when the deleting phone has not seen the other part', async () => {
    await enableSync(archive);
    await synchronizeArchive(archive);
    const remote = await joinAccount();

    await deleteDocuments(remote, [firstId]);
    await savePart(secondId);
    await synchronizeInOrder(remote, archive, remote);

    for (const checkedArchive of [archive, remote, await joinAccount()])
      await expectOnlySecondPart(checkedArchive);
  });
});

test('deleting both parts deletes the file', async () => {
  await savePart(secondId);

  await deleteDocuments(archive, [firstId, secondId]);

  await expectConsistentArchive(archive);
});
