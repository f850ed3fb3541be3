import { concatBytes } from '@/core/bytes';
import type { FileReader, FileSystem, FileWriter } from '@/core/ports/fileSystem';

export class MemoryFileSystem implements FileSystem {
  readonly dataDirectory = 'file:///data';
  readonly temporaryDirectory = 'file:///temporary';
  readonly files = new Map<string, Uint8Array>();

  openReader(uri: string): FileReader {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`ENOENT: ${uri}`);
    return {
      byteCount: bytes.length,
      read: (offset, length) => bytes.slice(offset, offset + length),
      close() {},
    };
  }

  openWriter(uri: string): FileWriter {
    const chunks: Uint8Array[] = [];
    this.files.set(uri, new Uint8Array(0));
    return {
      write: (bytes) => void chunks.push(new Uint8Array(bytes)),
      close: () => void this.files.set(uri, concatBytes(chunks)),
    };
  }

  /** Returns `uri` if it is a file, or the files below it. */
  listFiles(uri: string): string[] {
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
