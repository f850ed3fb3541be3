import { UserFacingError } from '@/core/errors';
import type { PreparedDocument } from './prepareFiles';

export interface ZipLimits {
  maxByteCount: number;
  maxFileCount: number;
}

/** jszip writes no ZIP64, which limits a ZIP to 4 GiB and 65,535 entries. The rest is room for headers and the table. */
export const ZIP_LIMITS: ZipLimits = { maxByteCount: 4e9, maxFileCount: 60_000 };

export interface ZipPart {
  documents: PreparedDocument[];
  byteCount: number;
  fileCount: number;
}

/** Distributes `documents` in order over as few ZIPs as `limits` allow. A document's files stay together. */
export function splitIntoParts(documents: PreparedDocument[], limits: ZipLimits): ZipPart[] {
  let part: ZipPart = { documents: [], byteCount: 0, fileCount: 0 };
  const parts = [part];
  for (const preparedDocument of documents) {
    const { document, files } = preparedDocument;
    const byteCount = files.reduce((total, file) => total + file.byteCount, 0);
    if (byteCount > limits.maxByteCount) {
      throw new UserFacingError(
        `Document ${document.id} has ${byteCount} bytes, above maxByteCount ${limits.maxByteCount}`,
        `“${document.title}” is larger than 4 GB and doesn’t fit in a ZIP file.`,
      );
    }
    if (
      part.byteCount + byteCount > limits.maxByteCount ||
      part.fileCount + files.length > limits.maxFileCount
    ) {
      part = { documents: [], byteCount: 0, fileCount: 0 };
      parts.push(part);
    }
    part.documents.push(preparedDocument);
    part.byteCount += byteCount;
    part.fileCount += files.length;
  }
  return parts;
}
