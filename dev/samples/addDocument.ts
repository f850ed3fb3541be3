import type { Archive } from '@/core/archive/Archive';
import type { Draft, ReviewValues } from '@/core/capture/draft';
import { importDraft } from '@/core/capture/importDraft';
import { createProposal, extractDraftFields } from '@/core/capture/proposal';
import { saveDraft } from '@/core/capture/saveDraft';
import { CancellationError } from '@/core/errors';
import { createTemporaryUri, writeFileChunks } from '@/core/files/fileChunks';
import type { PickedFile } from '@/core/ports/filePicker';
import type { Services } from '@/core/ports/services';

export async function createPickedFile(
  services: Pick<Services, 'crypto' | 'fileSystem'>,
  bytes: Uint8Array,
  name = 'letter.pdf',
): Promise<PickedFile> {
  const uri = createTemporaryUri(services, name);
  await writeFileChunks(services.fileSystem, uri, [bytes]);
  return { uri, name };
}

export async function addDraft(archive: Archive, fileBytes: Uint8Array): Promise<Draft> {
  return importDraft(archive, {
    files: [await createPickedFile(archive.services, fileBytes)],
    source: 'files',
    requestPassword: () => Promise.reject(new CancellationError()),
  });
}

/** Imports and saves a file through the app's use cases, and returns the document id. `values` teach no sender rule. */
export async function addDocument(
  archive: Archive,
  fileBytes: Uint8Array,
  values: Partial<ReviewValues> = {},
): Promise<string> {
  const draft = await addDraft(archive, fileBytes);
  await saveDraft(
    archive,
    draft,
    await createProposal(archive, await extractDraftFields(archive, draft), values),
  );
  return draft.id;
}
