import { getTimestamp, type Archive } from '@/core/archive/Archive';
import type { Transaction } from '@/core/database/Database';
import { STORAGE_FULL_MESSAGE, throwIfCancelled, UserFacingError } from '@/core/errors';
import { hashFile } from '@/core/files/fileChunks';
import type { PickedFile } from '@/core/ports/filePicker';
import type { FileSystem } from '@/core/ports/fileSystem';
import type { DocumentSource } from '@/models/document';
import type { BinderChoice, Draft, DraftPage } from './draft';
import { discardDrafts, getDraft, putDraft, updateDraft, updatePages } from './draftRepository';
import { ImportError, MAX_PAGE_COUNT } from './importErrors';
import { applyRecognizedTexts, recognizePendingPages } from './pendingText';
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
  /** The binder that the user chose for a new draft. It replaces the suggestion. */
  binder?: BinderChoice;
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
      text: text ?? { width: image.width, height: image.height, lines: [] },
      isTextPending: text === null,
    });
  }
  return pages;
}

async function appendPages(
  archive: Archive,
  transaction: Transaction,
  { targetDraftId, source, sourceUrl, binder }: ImportRequest,
  pages: DraftPage[],
): Promise<Draft> {
  const targetDraft = targetDraftId ? await getDraft(transaction, targetDraftId) : null;
  const draft: Draft = targetDraft
    ? { ...targetDraft, pages: [...targetDraft.pages, ...pages] }
    : {
        id: archive.services.crypto.createUuid(),
        createdAt: getTimestamp(archive),
        source,
        sourceUrl: sourceUrl ?? null,
        pages,
        corrections: binder ? { binder } : {},
      };
  if (draft.pages.length > MAX_PAGE_COUNT) throw new ImportError('tooManyPages');
  await putDraft(transaction, draft);
  return draft;
}

/** Commits the pages of all files in one transaction and deletes the plaintext. A failure leaves nothing behind. */
async function storePages(archive: Archive, request: ImportRequest) {
  const { attachments, database, services } = archive;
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
    const hasPendingText = pages.some(({ isTextPending }) => isTextPending);
    const commitPages = (transaction: Transaction) => appendPages(archive, transaction, request, pages);
    // A notification would make an open Review screen run the pending OCR a second time.
    const draft = await (hasPendingText ? database.writeSilently(commitPages) : database.write(commitPages));
    return { draft, pages, hasPendingText };
  } catch (error) {
    await attachments.discard(writtenPaths);
    throw error;
  } finally {
    for (const { uri } of request.files) services.fileSystem.delete(uri);
  }
}

/** Discards the draft if it has no other page. */
function removeImportedPages(archive: Archive, draft: Draft, pages: DraftPage[]): Promise<void> {
  if (draft.pages.length === pages.length) return discardDrafts(archive, [draft.id]);
  const filePaths = new Set(pages.map(({ filePath }) => filePath));
  return updatePages(archive, draft.id, (draftPages) =>
    draftPages.filter(({ filePath }) => !filePaths.has(filePath)),
  );
}

/**
 * Reads `files` into one stored draft and deletes the plaintext files. Photos are committed before their OCR, which
 * Review completes after a crash. A rejected file or a cancellation leaves nothing behind.
 */
export async function importDraft(archive: Archive, request: ImportRequest): Promise<Draft> {
  const { draft, pages, hasPendingText } = await storePages(archive, request);
  if (!hasPendingText) return draft;
  const texts = await recognizePendingPages(archive, pages, request).catch(async (error: unknown) => {
    await removeImportedPages(archive, draft, pages);
    throw error;
  });
  await updateDraft(archive, draft.id, (storedDraft) => applyRecognizedTexts(storedDraft, texts));
  return applyRecognizedTexts(draft, texts);
}
