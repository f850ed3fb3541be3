import type { FileReader, FileSystem } from '@/core/ports/fileSystem';
import { ImportError, MAX_FILE_BYTE_COUNT } from './importErrors';

export type FileFormat = 'pdf' | 'jpeg' | 'png' | 'heif' | 'webp' | 'gif';

const HEADER_LENGTH = 1024;
const SEARCH_BLOCK_LENGTH = 4096;
const PDF_TRAILER_WINDOW = 65_536;
const JPEG_START_OF_SCAN = 0xda;

const SIGNATURES: [FileFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['heif', /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1|avif)/s],
  ['webp', /^RIFF.{4}WEBP/s],
  ['gif', /^GIF8[79]a/],
  // PDF readers accept a header anywhere in the first 1024 bytes.
  ['pdf', /%PDF-/],
];

function readLatin1(reader: FileReader, offset: number, length: number): string {
  return String.fromCharCode(...reader.read(offset, length));
}

/** Searches backwards, because an end marker is usually in the last block. */
function hasMarkerAfter(reader: FileReader, marker: string, minOffset: number): boolean {
  for (let blockEnd = reader.byteCount; blockEnd > minOffset; blockEnd -= SEARCH_BLOCK_LENGTH) {
    const blockStart = Math.max(minOffset, blockEnd - SEARCH_BLOCK_LENGTH);
    if (readLatin1(reader, blockStart, blockEnd - blockStart + marker.length).includes(marker)) return true;
  }
  return false;
}

/** Skips the metadata segments, whose embedded thumbnail has an end marker of its own. */
function findJpegScanOffset(reader: FileReader): number {
  let offset = 2;
  while (offset < reader.byteCount) {
    const [prefix, marker, lengthHigh = 0, lengthLow = 0] = reader.read(offset, 4);
    if (prefix !== 0xff || marker === JPEG_START_OF_SCAN) break;
    offset += marker === 0xff ? 1 : 2 + lengthHigh * 256 + lengthLow;
  }
  return offset;
}

/** Decoders show a truncated JPEG, PNG or PDF in part without an error, so the end marker is checked here. */
function isComplete(reader: FileReader, format: FileFormat): boolean {
  if (format === 'jpeg') return hasMarkerAfter(reader, '\xff\xd9', findJpegScanOffset(reader));
  if (format === 'png') return hasMarkerAfter(reader, 'IEND', 0);
  if (format === 'pdf')
    return hasMarkerAfter(reader, '%%EOF', Math.max(0, reader.byteCount - PDF_TRAILER_WINDOW));
  return true;
}

/** Identifies a file by its content. Throws `ImportError` if it is empty, too large, unsupported or truncated. */
export function inspectFile(fileSystem: FileSystem, uri: string): FileFormat {
  const reader = fileSystem.openReader(uri);
  try {
    if (reader.byteCount === 0) throw new ImportError('empty');
    if (reader.byteCount > MAX_FILE_BYTE_COUNT) throw new ImportError('tooManyBytes');
    const header = readLatin1(reader, 0, HEADER_LENGTH);
    const format = SIGNATURES.find(([, signature]) => signature.test(header))?.[0];
    if (!format) throw new ImportError('unsupportedType');
    if (!isComplete(reader, format)) throw new ImportError('truncated');
    return format;
  } finally {
    reader.close();
  }
}
