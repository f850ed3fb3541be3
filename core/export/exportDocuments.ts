import { getToday, type Archive } from '@/core/archive/Archive';
import { yieldToEventLoop } from '@/core/async';
import { listBinders } from '@/core/binders/binderQueries';
import { STORAGE_FULL_MESSAGE, throwIfCancelled, UserFacingError } from '@/core/errors';
import { createTemporaryUri } from '@/core/files/fileChunks';
import type { PickedDirectory } from '@/core/ports/directoryPicker';
import type { FileSystem } from '@/core/ports/fileSystem';
import type { ExportRequest, ExportScope } from '@/models/export';
import { runExportJob } from './exportJobs';
import { listExportDocuments } from './exportQueries';
import { estimateTableByteCount } from './exportSize';
import { toPathSegment } from './fileNames';
import { prepareFiles, type PreparedDocument } from './prepareFiles';
import { writeParts } from './writeParts';
import { splitIntoParts, ZIP_LIMITS, type ZipLimits } from './zipParts';

const YIELD_INTERVAL_MS = 50;

export interface ExportProgress {
  /** `preparing` counts documents and `writing` counts bytes. */
  phase: 'preparing' | 'writing';
  completed: number;
  total: number;
}

export interface ExportControls {
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
  /** Called if the export needs several ZIPs. Rejects with `CancellationError` if the user declines. */
  requestDirectory(zipCount: number): Promise<PickedDirectory>;
  limits?: ZipLimits;
}

export interface ExportResult {
  /** The ZIP in the temporary directory, or null if several went to the user's directory. */
  zipUri: string | null;
  zipCount: number;
  documentCount: number;
  byteCount: number;
  damagedDocuments: { id: string; title: string; pageNumbers: number[] }[];
}

async function createExportName(archive: Archive, scope: ExportScope): Promise<string> {
  if (scope.kind === 'period') return `Duefolio ${scope.from} to ${scope.to}`;
  const binder =
    scope.kind === 'binder' && (await listBinders(archive.database)).find(({ id }) => id === scope.binderId);
  return toPathSegment(`Duefolio ${binder ? binder.name : 'export'} ${getToday(archive)}`);
}

async function prepareDocuments(
  archive: Archive,
  { scope, withFiles }: ExportRequest,
  { signal, onProgress }: ExportControls,
  stagingDirectory: string,
): Promise<PreparedDocument[]> {
  const documents = await listExportDocuments(archive.database, scope);
  if (!withFiles) return documents.map((document) => ({ document, files: [], damagedPageNumbers: [] }));
  const preparedDocuments: PreparedDocument[] = [];
  let lastYieldTime = -Infinity;
  for (const document of documents) {
    if (performance.now() - lastYieldTime > YIELD_INTERVAL_MS) {
      onProgress({ phase: 'preparing', completed: preparedDocuments.length, total: documents.length });
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
    throwIfCancelled(signal);
    preparedDocuments.push(await prepareFiles(archive, document, stagingDirectory));
  }
  return preparedDocuments;
}

/** Returns a directory whose one file is `zipUri`. Throws if `byteCount` bytes do not fit on the phone. */
function reserveTemporaryOutput(fileSystem: FileSystem, zipUri: string, byteCount: number): PickedDirectory {
  const availableByteCount = fileSystem.getAvailableByteCount();
  if (availableByteCount < byteCount) {
    const message = `Export requires ${byteCount} bytes, ${availableByteCount} available`;
    throw new UserFacingError(message, STORAGE_FULL_MESSAGE);
  }
  return {
    createFile: () => ({ ...fileSystem.openWriter(zipUri), delete: () => fileSystem.delete(zipUri) }),
  };
}

async function writeDocuments(
  archive: Archive,
  { scope, format }: ExportRequest,
  { signal, onProgress, requestDirectory, limits = ZIP_LIMITS }: ExportControls,
  documents: PreparedDocument[],
): Promise<ExportResult> {
  const { services } = archive;
  const parts = splitIntoParts(documents, limits);
  const total = parts.reduce(
    (sum, part) => sum + part.byteCount,
    estimateTableByteCount(format, documents.length),
  );
  const name = await createExportName(archive, scope);
  const zipUri = parts.length === 1 ? createTemporaryUri(services, `${name}.zip`) : null;
  throwIfCancelled(signal);
  const directory = zipUri
    ? reserveTemporaryOutput(services.fileSystem, zipUri, total)
    : await requestDirectory(parts.length);
  let byteCount = 0;
  const onChunkWritten = (chunkByteCount: number) => {
    byteCount += chunkByteCount;
    onProgress({ phase: 'writing', completed: Math.min(byteCount, total), total });
  };
  await writeParts(archive, parts, { directory, name, format, signal, onChunkWritten });
  const damagedDocuments = documents
    .filter(({ damagedPageNumbers }) => damagedPageNumbers.length > 0)
    .map(({ document: { id, title }, damagedPageNumbers }) => ({
      id,
      title,
      pageNumbers: damagedPageNumbers,
    }));
  return { zipUri, zipCount: parts.length, documentCount: documents.length, byteCount, damagedDocuments };
}

/** Writes the export as ZIP files. It needs no licence. A failure or cancellation leaves no file behind. */
export function exportDocuments(
  archive: Archive,
  request: ExportRequest,
  controls: ExportControls,
): Promise<ExportResult> {
  return runExportJob(archive, request, async () => {
    const stagingDirectory = createTemporaryUri(archive.services, 'staging');
    try {
      const documents = await prepareDocuments(archive, request, controls, stagingDirectory);
      return await writeDocuments(archive, request, controls, documents);
    } finally {
      archive.services.fileSystem.delete(stagingDirectory);
    }
  });
}
