import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const VENDOR_PATHS = [
  'pdfjs-dist/legacy/build/pdf.mjs',
  'pdfjs-dist/legacy/build/pdf.worker.mjs',
  'pdfjs-dist/standard_fonts',
  'pdfjs-dist/cmaps',
  'pdfjs-dist/wasm',
  '@sqlite.org/sqlite-wasm/dist/index.mjs',
  '@sqlite.org/sqlite-wasm/dist/sqlite3.wasm',
  'tesseract.js/dist/tesseract.min.js',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];
const STARTUP_TIMEOUT_MS = 180_000;

export function getPreviewUrl(port: number): string {
  return `http://localhost:${port}/preview.html`;
}

/** Returns `preferredPort` if it is free, otherwise a port that the system assigns. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer().listen(preferredPort);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (preferredPort === 0) throw error;
    return findFreePort();
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts Metro on dev/, where it serves dev/index.ts to a phone and the preview to a browser. */
export function spawnMetro(port: number, stdio: StdioOptions): ChildProcess {
  for (const vendorPath of VENDOR_PATHS) {
    cpSync(path.join('node_modules', vendorPath), path.join('dev/public/vendor', path.basename(vendorPath)), {
      recursive: true,
    });
  }
  const args = [
    'node_modules/expo/bin/cli',
    'start',
    'dev',
    '--dev-client',
    '--scheme',
    'duefolio',
    '--port',
    String(port),
  ];
  // The dependencies and the TypeScript set-up belong to the parent directory, where Expo does not look.
  const env = {
    ...process.env,
    NODE_ENV: 'development' as const,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_NO_WEB_SETUP: '1',
  };
  return spawn(process.execPath, args, { stdio, env });
}

export async function waitUntilServing(metro: ChildProcess, port: number): Promise<void> {
  const timeoutAt = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(getPreviewUrl(port)).catch(() => null))?.ok) {
    if (metro.exitCode !== null) throw new Error(`Metro exited with code ${metro.exitCode}`);
    if (Date.now() > timeoutAt)
      throw new Error(`Metro did not serve port ${port} within ${STARTUP_TIMEOUT_MS} ms`);
    await setTimeout(300);
  }
}
