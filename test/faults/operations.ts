import { unlockBackup } from '@/core/backup/readBackup';
import { restoreBackup } from '@/core/backup/restoreBackup';
import { moveContentsAndDeleteBinder } from '@/core/binders/deleteBinder';
import { getPageKey } from '@/core/capture/draft';
import { discardDrafts, updateDraft } from '@/core/capture/draftRepository';
import { createReviewLoader } from '@/core/capture/draftReview';
import { removePage, rotatePage, splitDraft } from '@/core/capture/editPages';
import { importDraft } from '@/core/capture/importDraft';
import { saveDraft } from '@/core/capture/saveDraft';
import { deleteDocuments } from '@/core/documents/deleteDocuments';
import { listCurrentPages } from '@/core/documents/documentQueries';
import { updateDocument } from '@/core/documents/updateDocument';
import { restoreOriginalPage } from '@/core/signatures/signPage';
import { createPickedFile } from '@/dev/samples/addDocument';
import { createBackupBytes, SAMPLE_PASSPHRASE, toFileReader } from '@/dev/samples/sampleBackup';
import { createTestArchive } from '../createTestArchive';
import { fillArchive } from '../syncDevices';
import { createScanRequest, signFirstPage } from './household';

const NEW_BINDER = { id: null, name: 'Energy', colour: '#2563EB', icon: 'zap', leadDays: 7 };

/** scrypt is slow, so all runs share one unlocked backup. */
let unlockedBackup;

async function createUnlockedBackup() {
  const { archive, services } = await createTestArchive();
  await fillArchive(archive, 100);
  return unlockBackup(services.crypto, toFileReader(await createBackupBytes(archive)), SAMPLE_PASSPHRASE);
}

/** Each takes a launched household, prepares its input, and returns the function that writes. */
export const OPERATIONS = {
  async 'importing a PDF'({ archive, services, pdfBytes }) {
    const files = [await createPickedFile(services, pdfBytes)];
    return () => importDraft(archive, { files, source: 'files' });
  },
  async 'importing a scan'({ archive, services }) {
    const request = await createScanRequest(services);
    return () => importDraft(archive, request);
  },
  'rotating a page'({ archive, scanDraft }) {
    return () => rotatePage(archive, scanDraft.id, getPageKey(scanDraft.pages[0]));
  },
  'removing a page'({ archive, scanDraft }) {
    return () => removePage(archive, scanDraft.id, getPageKey(scanDraft.pages[0]));
  },
  'splitting a draft'({ archive, pdfDraft }) {
    return () => splitDraft(archive, pdfDraft.id, [getPageKey(pdfDraft.pages[1])]);
  },
  'discarding a draft'({ archive, scanDraft }) {
    return () => discardDrafts(archive, [scanDraft.id]);
  },
  async 'saving to a new binder'({ archive, pdfDraft }) {
    await updateDraft(archive, pdfDraft.id, (draft) => ({ ...draft, corrections: { binder: NEW_BINDER } }));
    const { draft, proposal } = await createReviewLoader(archive)(pdfDraft.id);
    return () => saveDraft(archive, draft, proposal);
  },
  'editing a document'({ archive, billId, emptyBinderId }) {
    const changes = { title: 'Corrected bill', dueDate: '2027-03-01', binderId: emptyBinderId };
    return () => updateDocument(archive, billId, changes);
  },
  'signing a page'({ archive, billId }) {
    return () => signFirstPage(archive, billId);
  },
  async 'removing a signature'({ archive, photoId }) {
    const [page] = await listCurrentPages(archive.database, photoId);
    return () => restoreOriginalPage(archive, page);
  },
  'deleting documents'({ archive, billId, photoId }) {
    return () => deleteDocuments(archive, [billId, photoId]);
  },
  'deleting a binder'({ archive, billBinderId, emptyBinderId }) {
    return () => moveContentsAndDeleteBinder(archive, billBinderId, emptyBinderId);
  },
  async 'restoring a backup'({ archive }) {
    unlockedBackup ??= await createUnlockedBackup();
    return () => restoreBackup(archive, unlockedBackup);
  },
};

export function prepareErasure({ sessionStore }) {
  return async () => {
    await sessionStore.getState().eraseAndReopen();
    const { session } = sessionStore.getState();
    if (session.status !== 'ready') throw new Error(`The session is ${session.status}`);
  };
}
