import { getTimestamp, type Archive } from '@/core/archive/Archive';
import { STORAGE_FULL_MESSAGE, throwIfCancelled, UserFacingError } from '@/core/errors';
import { hashFile } from '@/core/files/fileChunks';
import type { PickedFile } from '@/core/ports/filePicker';
import type { FileSystem } from '@/core/ports/fileSystem';
import type { DocumentSource } from '@/models/document';
import type { Draft, DraftPage } from './draft';
import { getDraft, putDraft } from './draftRepository';
import { ImportError, MAX_PAGE_COUNT } from './importErrors';
import { readPages, type ReadOptions } from './readPages';
import { storeThumbnail } from './storeThumbnail';

/** Room for a rendered page, thumbnails and the database journal. */
const WORKING_BYTE_COUNT = 10_000_000;

export interface ImportRequest extends ReadOptions {
  files: PickedFile[];
  source: DocumentSource;
  sourceUrl?: string;
  /** Appends the pages to this draft. If it no longer exists, they become a new draft. */
  targetDraftId?: string;
}

function assertAvailableStorage(fileSystem: FileSystem, uri: string): void {
  const requiredByteCount = fileSystem.getByteCount(uri) + WORKING_BYTE_COUNT;
  const availableByteCount = fileSystem.getAvailableByteCount();
  if (availableByteCount < requiredByteCount) {
    throw new UserFacingError(
      `Import requires ${requiredByteCount} bytes, ${availableByteCount} available`,
      STORAGE_FULL_MESSAGE,
    );
  }
}

/** Appends each attachment that it writes to `writtenPaths`, also if it throws afterwards. */
async function importPages(
  archive: Archive,
  uri: string,
  options: ReadOptions,
  writtenPaths: string[],
): Promise<DraftPage[]> {
  const { attachments, services } = archive;
  const pageIterator = readPages(services, uri, options);
  assertAvailableStorage(services.fileSystem, uri);
  const sourceHash = await hashFile(services, uri);
  const pages: DraftPage[] = [];
  for await (const { image, text, isPdf, pageIndex, pageCount, pdfPassword } of pageIterator) {
    const filePath = pages[0]?.filePath ?? (await attachments.importFile(isPdf ? uri : image.uri));
    writtenPaths.push(filePath);
    const thumbnailPath = await storeThumbnail(archive, image.uri);
    writtenPaths.push(thumbnailPath);
    pages.push({
      filePath,
      thumbnailPath,
      mime: isPdf ? 'application/pdf' : 'image/jpeg',
      width: image.width,
      height: image.height,
      filePageIndex: pageIndex,
      filePageCount: pageCount,
      rotation: 0,
      pdfPassword,
      sourceHash,
      text,
    });
  }
  return pages;
}

function commitPages(archive: Archive, request: ImportRequest, pages: DraftPage[]): Promise<Draft> {
  const { targetDraftId, source, sourceUrl = null } = request;
  return archive.database.write(async (transaction) => {
    const targetDraft = targetDraftId ? await getDraft(transaction, targetDraftId) : null;
    const draft: Draft = targetDraft
      ? { ...targetDraft, pages: [...targetDraft.pages, ...pages] }
      : {
          id: archive.services.crypto.createUuid(),
          createdAt: getTimestamp(archive),
          source,
          sourceUrl,
          pages,
          corrections: {},
        };
    if (draft.pages.length > MAX_PAGE_COUNT) throw new ImportError('tooManyPages');
    await putDraft(transaction, draft);
    return draft;
  });
}

/** Reads `files` into one stored draft and deletes the plaintext files. A failure leaves nothing behind. */
export async function importDraft(archive: Archive, request: ImportRequest): Promise<Draft> {
  const { attachments, services } = archive;
  const writtenPaths: string[] = [];
  try {
    const pages: DraftPage[] = [];
    for (const [fileIndex, { uri }] of request.files.entries()) {
      // A file that is not open yet counts as one page.
      const laterFileCount = request.files.length - fileIndex - 1;
      const onProgress = (pageIndex: number, pageCount: number) =>
        request.onProgress?.(pages.length + pageIndex, pages.length + pageCount + laterFileCount);
      pages.push(...(await importPages(archive, uri, { ...request, onProgress }, writtenPaths)));
      if (pages.length > MAX_PAGE_COUNT) throw new ImportError('tooManyPages');
    }
    throwIfCancelled(request.signal);
    return await commitPages(archive, request, pages);
  } catch (error) {
    await attachments.discard(writtenPaths);
    throw error;
  } finally {
    for (const { uri } of request.files) services.fileSystem.delete(uri);
  }
}
