import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileReader, FileSystem, FileWriter } from '@/core/ports/fileSystem';

function getByteCount(entryPath: string): number {
  const stats = fs.statSync(entryPath, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.size ?? 0;
  return fs
    .readdirSync(entryPath)
    .reduce((byteCount, name) => byteCount + getByteCount(path.join(entryPath, name)), 0);
}

/** For benchmarks, whose files do not fit in memory. */
export class DiskFileSystem implements FileSystem {
  readonly dataDirectory: string;
  readonly temporaryDirectory: string;

  constructor(private readonly rootDirectory: string) {
    this.dataDirectory = pathToFileURL(path.join(rootDirectory, 'data')).href;
    this.temporaryDirectory = pathToFileURL(path.join(rootDirectory, 'temporary')).href;
  }

  openReader(uri: string): FileReader {
    const descriptor = fs.openSync(fileURLToPath(uri), 'r');
    const byteCount = fs.fstatSync(descriptor).size;
    return {
      byteCount,
      read(offset, length) {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, byteCount - offset)));
        fs.readSync(descriptor, bytes, 0, bytes.length, offset);
        return bytes;
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  openWriter(uri: string): FileWriter {
    fs.mkdirSync(path.dirname(fileURLToPath(uri)), { recursive: true });
    const descriptor = fs.openSync(fileURLToPath(uri), 'w');
    return { write: (bytes) => fs.writeFileSync(descriptor, bytes), close: () => fs.closeSync(descriptor) };
  }

  exists(uri: string): boolean {
    return fs.existsSync(fileURLToPath(uri));
  }

  getByteCount(uri: string): number {
    return getByteCount(fileURLToPath(uri));
  }

  getAvailableByteCount(): number {
    const { bavail, bsize } = fs.statfsSync(this.rootDirectory);
    return bavail * bsize;
  }

  delete(uri: string): void {
    fs.rmSync(fileURLToPath(uri), { recursive: true, force: true });
  }

  deletePlaintextFiles(): void {
    this.delete(this.temporaryDirectory);
  }
}
