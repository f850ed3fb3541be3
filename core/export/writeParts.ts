import type { Archive } from '@/core/archive/Archive';
import { throwIfCancelled } from '@/core/errors';
import type { PickedDirectory } from '@/core/ports/directoryPicker';
import type { ExportFormat } from '@/models/export';
import { createCsv } from './createCsv';
import { createTableRow } from './exportTable';
import { loadXlsxWriter, loadZipWriter } from './lazyModules';
import type { ZipEntry } from './writeZip';
import type { ZipPart } from './zipParts';

export const ZIP_MIME_TYPE = 'application/zip';

interface WriteOptions {
  directory: PickedDirectory;
  /** The file name without a number and an extension. */
  name: string;
  format: ExportFormat;
  signal: AbortSignal;
  onChunkWritten(byteCount: number): void;
}

function createTableEntry({ documents }: ZipPart, name: string, format: ExportFormat): ZipEntry {
  const rows = documents.map(({ document, files }) =>
    createTableRow(
      document,
      files.map(({ path }) => path),
    ),
  );
  return {
    path: `${name}.${format}`,
    readBytes: async () => (format === 'csv' ? createCsv(rows) : loadXlsxWriter().createXlsx(rows)),
  };
}

/** Writes one ZIP per part, each with the table of its own documents. A failure deletes all of them. */
export async function writeParts(
  { services }: Archive,
  parts: ZipPart[],
  options: WriteOptions,
): Promise<void> {
  const { directory, name, format, signal, onChunkWritten } = options;
  const outputFiles = [];
  try {
    for (const [partIndex, part] of parts.entries()) {
      const partName = parts.length === 1 ? name : `${name} (${partIndex + 1} of ${parts.length})`;
      const entries = [
        createTableEntry(part, partName, format),
        ...part.documents.flatMap(({ files }) => files),
      ];
      const outputFile = directory.createFile(`${partName}.zip`, ZIP_MIME_TYPE);
      outputFiles.push(outputFile);
      try {
        await loadZipWriter().writeZip(entries, services.clock.getNow(), (chunk) => {
          throwIfCancelled(signal);
          outputFile.write(chunk);
          onChunkWritten(chunk.length);
        });
      } finally {
        outputFile.close();
      }
    }
  } catch (error) {
    for (const outputFile of outputFiles) outputFile.delete();
    throw error;
  }
}
