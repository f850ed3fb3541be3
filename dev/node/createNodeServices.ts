import nodeCrypto from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type * as NapiCanvas from '@napi-rs/canvas';
import type BetterSqlite3 from 'better-sqlite3';
import type * as Tesseract from 'tesseract.js';
import type { FileSystem } from '@/core/ports/fileSystem';
import { createCryptoProvider } from '@/device/cryptoProvider';
import type { Size } from '@/models/page';
import { createFakeServices } from '../fakes/createFakeServices';
import { SynchronousDatabaseDriver, type SynchronousDatabase } from '../fakes/SynchronousDatabaseDriver';
import { CanvasImageProcessor } from '../reading/CanvasImageProcessor';
import { PdfJsReader, type PdfJsRuntime } from '../reading/PdfJsReader';
import { TesseractTextRecognizer } from '../reading/TesseractTextRecognizer';

// Node's own loader, also under Jest, whose module registry cannot load ES modules or share native addons.
const requireNative = process.getBuiltinModule('module').createRequire(path.resolve('package.json'));

function getPackageDirectory(packageName: string): string {
  return path.dirname(requireNative.resolve(`${packageName}/package.json`));
}

/** `source` is a file path, or the bytes of a database to copy into memory. */
export function createDatabase(source: string | Buffer): SynchronousDatabase {
  const Sqlite: typeof BetterSqlite3 = requireNative('better-sqlite3');
  const database = new Sqlite(source);
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  return {
    execute: (script) => void database.exec(script),
    query(sql, parameters) {
      const statement = database.prepare<unknown[], object>(sql);
      // The copy moves each row into the caller's realm, for Jest's equality checks.
      if (statement.reader) return Array.from(statement.all(...parameters), (row) => ({ ...row }));
      statement.run(...parameters);
      return [];
    },
    close: () => void database.close(),
  };
}

function loadCanvas(): typeof NapiCanvas {
  return requireNative('@napi-rs/canvas');
}

/** The phones' engines read every Latin diacritic; Tesseract's English model alone misreads umlauts. */
const OCR_LANGUAGES = ['eng', 'deu'];

async function createOcrWorker(): Promise<Tesseract.Worker> {
  const { createWorker, OEM }: typeof Tesseract = requireNative('tesseract.js');
  // Tesseract loads all languages from one directory.
  const langPath = mkdtempSync(path.join(tmpdir(), 'duefolio-tessdata-'));
  try {
    for (const language of OCR_LANGUAGES) {
      const fileName = `${language}.traineddata.gz`;
      const packageDirectory = getPackageDirectory(`@tesseract.js-data/${language}`);
      copyFileSync(path.join(packageDirectory, '4.0.0_best_int', fileName), path.join(langPath, fileName));
    }
    return await createWorker(OCR_LANGUAGES, OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  } finally {
    rmSync(langPath, { recursive: true });
  }
}

/** Stand-ins for tests, benchmarks and the evaluation command. */
export function createNodeServices<Files extends FileSystem>(fileSystem: Files, databasePath = ':memory:') {
  const crypto = createCryptoProvider(nodeCrypto);
  const runtime: PdfJsRuntime = {
    crypto,
    fileSystem,
    createCanvas: ({ width, height }) =>
      loadCanvas().createCanvas(width, height) as unknown as HTMLCanvasElement,
    decodeImage: async (bytes) =>
      (await loadCanvas().loadImage(Buffer.from(bytes))) as unknown as CanvasImageSource & Size,
    encodeJpeg: (canvas) => (canvas as unknown as NapiCanvas.Canvas).encode('jpeg', 90),
    loadPdfJs: () => requireNative('pdfjs-dist/legacy/build/pdf.mjs'),
    pdfJsAssetBase: `${getPackageDirectory('pdfjs-dist')}/`,
  };
  return createFakeServices({
    crypto,
    fileSystem,
    databaseDriver: new SynchronousDatabaseDriver(() => createDatabase(databasePath)),
    imageProcessor: new CanvasImageProcessor(runtime),
    pdfReader: new PdfJsReader(runtime),
    textRecognizer: new TesseractTextRecognizer(fileSystem, createOcrWorker, runtime),
  });
}
