import { concatBytes } from '@/core/bytes';
import type { FileReader, FileSystem, FileWriter } from '@/core/ports/fileSystem';

const FILE_URI = /^file:\/\/(\/([\w.~!'()*-]|%[\dA-F]{2})+)+$/;

/** Android parses `uri` with java.net.URI, which throws for a space, a fragment or a stray percent sign. */
function assertFileUri(uri: string): void {
  if (!FILE_URI.test(uri)) throw new RangeError(`uri must be a percent-encoded file URI, received ${uri}`);
}

export class MemoryFileSystem implements FileSystem {
  readonly dataDirectory = 'file:///data';
  readonly temporaryDirectory = 'file:///temporary';
  readonly files = new Map<string, Uint8Array>();

  openReader(uri: string): FileReader {
    assertFileUri(uri);
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`ENOENT: ${uri}`);
    let isClosed = false;
    return {
      byteCount: bytes.length,
      read(offset, length) {
        if (isClosed) throw new Error(`The reader of ${uri} is closed`);
        if (![offset, length].every((value) => Number.isSafeInteger(value) && value >= 0)) {
          throw new RangeError(
            `offset and length must be non-negative integers, received ${offset} and ${length}`,
          );
        }
        return bytes.slice(offset, offset + length);
      },
      close: () => void (isClosed = true),
    };
  }

  openWriter(uri: string): FileWriter {
    assertFileUri(uri);
    const chunks: Uint8Array[] = [];
    let isClosed = false;
    this.files.set(uri, new Uint8Array(0));
    return {
      write(bytes) {
        if (isClosed) throw new Error(`The writer of ${uri} is closed`);
        chunks.push(new Uint8Array(bytes));
      },
      close: () => {
        isClosed = true;
        if (this.files.has(uri)) this.files.set(uri, concatBytes(chunks));
      },
    };
  }

  /** Returns `uri` if it is a file, or the files below it. */
  listFiles(uri: string): string[] {
    assertFileUri(uri);
    return this.files.has(uri)
      ? [uri]
      : [...this.files.keys()].filter((fileUri) => fileUri.startsWith(`${uri}/`));
  }

  exists(uri: string): boolean {
    return this.listFiles(uri).length > 0;
  }

  getByteCount(uri: string): number {
    return this.listFiles(uri).reduce(
      (byteCount, fileUri) => byteCount + (this.files.get(fileUri)?.length ?? 0),
      0,
    );
  }

  getAvailableByteCount(): number {
    return 64e9;
  }

  delete(uri: string): void {
    for (const fileUri of this.listFiles(uri)) this.files.delete(fileUri);
  }

  deletePlaintextFiles(): void {
    this.delete(this.temporaryDirectory);
  }
}
