import { importDraft } from '@/core/capture/importDraft';
import { createProposal, extractDraftFields } from '@/core/capture/proposal';
import { saveDraft } from '@/core/capture/saveDraft';
import { createPickedFile } from '@/dev/samples/addDocument';

/** Saves the files as the pages of one document and returns its id. */
export async function addMultiFileDocument(archive, fileContents, pdfPassword = '') {
  const files = await Promise.all(fileContents.map((bytes) => createPickedFile(archive.services, bytes)));
  const draft = await importDraft(archive, {
    files,
    source: 'files',
    requestPassword: async () => pdfPassword,
  });
  await saveDraft(
    archive,
    draft,
    await createProposal(archive, await extractDraftFields(archive, draft), {}),
  );
  return draft.id;
}
