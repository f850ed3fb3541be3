import type { Archive } from '@/core/archive/Archive';
import { UserFacingError } from '@/core/errors';
import { readFileBytes, writeFileChunks } from '@/core/files/fileChunks';
import { listExportPages, type ExportDocument, type ExportPage } from './exportQueries';
import { toPathSegment } from './fileNames';
import { loadPdfBuilder } from './lazyModules';
import { isUneditedFile } from './uneditedFile';
import type { ZipEntry } from './writeZip';

type PageGroup = [ExportPage, ...ExportPage[]];

export interface PreparedFile extends ZipEntry {
  byteCount: number;
}

export interface PreparedDocument {
  document: ExportDocument;
  files: PreparedFile[];
  /** 1-based numbers of the pages that were left out because their file cannot be read. */
  damagedPageNumbers: number[];
}

/** The pages of an imported PDF, signed ones included, form one group. Each scan is a group of its own. */
function groupPagesByFile(pages: ExportPage[]): PageGroup[] {
  const groups = new Map<string, PageGroup>();
  for (const page of pages) {
    const key = page.importedPdfPath ?? page.id;
    groups.set(key, [...(groups.get(key) ?? []), page]);
  }
  return [...groups.values()];
}

/** A ZIP's entries are fixed before it is written, so each file is authenticated or built beforehand. */
async function prepareFile(
  { attachments, services: { crypto, fileSystem } }: Archive,
  document: ExportDocument,
  pages: PageGroup,
  stagingDirectory: string,
): Promise<PreparedFile> {
  const [{ filePath, mime, index }] = pages;
  const segments = ['documents', ...document.binderNames, `${document.id}-${index + 1}`];
  const pathStem = segments.map(toPathSegment).join('/');
  if (isUneditedFile(pages)) {
    let byteCount = 0;
    for await (const chunk of attachments.readChunks(filePath)) byteCount += chunk.length;
    const path = `${pathStem}.${mime === 'image/jpeg' ? 'jpg' : 'pdf'}`;
    return { path, byteCount, readBytes: () => attachments.readBytes(filePath) };
  }
  const uri = `${stagingDirectory}/${crypto.createUuid()}`;
  await writeFileChunks(fileSystem, uri, [await loadPdfBuilder().buildPdf(attachments, pages)]);
  return {
    path: `${pathStem}.pdf`,
    byteCount: fileSystem.getByteCount(uri),
    readBytes: async () => readFileBytes(fileSystem, uri),
  };
}

/** Writes the PDFs that it builds to `stagingDirectory`, which the caller deletes. */
export async function prepareFiles(
  archive: Archive,
  document: ExportDocument,
  stagingDirectory: string,
): Promise<PreparedDocument> {
  const result: PreparedDocument = { document, files: [], damagedPageNumbers: [] };
  for (const pages of groupPagesByFile(await listExportPages(archive.database, document.id))) {
    try {
      result.files.push(await prepareFile(archive, document, pages, stagingDirectory));
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      result.damagedPageNumbers.push(...pages.map(({ index }) => index + 1));
    }
  }
  return result;
}
