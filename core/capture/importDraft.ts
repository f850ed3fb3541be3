import { getTimestamp, type Archive } from '@/core/archive/Archive';
import { STORAGE_FULL_MESSAGE, throwIfCancelled, UserFacingError } from '@/core/errors';
import { hashFile } from '@/core/files/fileChunks';
import type { PickedFile } from '@/core/ports/filePicker';
import type { FileSystem } from '@/core/ports/fileSystem';
import type { DocumentSource } from '@/models/document';
import type { Draft, DraftPage } from './draft';
import { putDraft } from './draftRepository';
import { ImportError, MAX_PAGE_COUNT } from './importErrors';
import { readPages, type ReadOptions } from './readPages';
import { storeThumbnail } from './storeThumbnail';

/** Room for a rendered page, thumbnails and the database journal. */
const WORKING_BYTE_COUNT = 10_000_000;

export interface ImportRequest extends ReadOptions {
  files: PickedFile[];
  source: DocumentSource;
  sourceUrl?: string;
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

/** Reads `files` into one stored draft and deletes the plaintext files. A failure leaves nothing behind. */
export async function importDraft(archive: Archive, request: ImportRequest): Promise<Draft> {
  const { attachments, database, services } = archive;
  const writtenPaths: string[] = [];
  try {
    const pages: DraftPage[] = [];
    for (const { uri } of request.files) {
      pages.push(...(await importPages(archive, uri, request, writtenPaths)));
      if (pages.length > MAX_PAGE_COUNT) throw new ImportError('tooManyPages');
    }
    throwIfCancelled(request.signal);
    const draft: Draft = {
      id: services.crypto.createUuid(),
      createdAt: getTimestamp(archive),
      source: request.source,
      sourceUrl: request.sourceUrl ?? null,
      pages,
      corrections: {},
    };
    await database.write((transaction) => putDraft(transaction, draft));
    return draft;
  } catch (error) {
    await attachments.discard(writtenPaths);
    throw error;
  } finally {
    for (const { uri } of request.files) services.fileSystem.delete(uri);
  }
}
