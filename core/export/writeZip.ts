import JSZip from 'jszip';
import { yieldToEventLoop } from '@/core/async';

const BYTES_PER_TICK = 512 * 1024;

export interface ZipEntry {
  path: string;
  /** Called when the entry's turn comes. */
  readBytes(): Promise<Uint8Array>;
}

/**
 * Streams an uncompressed ZIP to `writeChunk` and holds one entry in memory at a time. An exception from
 * `writeChunk` stops it. jszip accepts an input stream only where a global Buffer exists, which Hermes lacks,
 * so each entry is a promise that stays pending until jszip has written the entry's header.
 */
export function writeZip(entries: ZipEntry[], modifiedAt: Date, writeChunk: (chunk: Uint8Array) => void) {
  const zip = new JSZip();
  // ZIP timestamps are local time, but jszip writes the UTC fields of the date.
  const date = new Date(modifiedAt.getTime() - modifiedAt.getTimezoneOffset() * 60_000);
  const pendingLoaders = new Map<string | null, () => void>();
  for (const { path, readBytes } of entries) {
    const content = new Promise<Uint8Array>((resolve) => {
      pendingLoaders.set(path, () => {
        pendingLoaders.delete(path);
        // The running stream keeps the entry, and releases its bytes once they are written.
        zip.remove(path);
        resolve(readBytes());
      });
    });
    zip.file(path, content, { date, createFolders: false });
  }
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: true });

  return new Promise<void>((resolve, reject) => {
    let byteCountSinceYield = 0;
    stream.on('error', reject).on('end', resolve);
    stream.on('data', (chunk, { currentFile }) => {
      try {
        writeChunk(chunk);
      } catch (error) {
        stream.pause();
        reject(error);
        return;
      }
      pendingLoaders.get(currentFile)?.();
      byteCountSinceYield += chunk.length;
      if (byteCountSinceYield < BYTES_PER_TICK) return;
      // jszip schedules its work with setImmediate, which in React Native is a microtask and blocks touches.
      byteCountSinceYield = 0;
      stream.pause();
      void yieldToEventLoop().then(() => stream.resume());
    });
    stream.resume();
  });
}
