import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type * as PdfJs from 'pdfjs-dist';
import type * as TesseractJs from 'tesseract.js';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { SynchronousDatabaseDriver, type SynchronousDatabase } from '../fakes/SynchronousDatabaseDriver';
import { CanvasImageProcessor } from '../reading/CanvasImageProcessor';
import { PdfJsReader, type PdfJsRuntime } from '../reading/PdfJsReader';
import { TesseractTextRecognizer } from '../reading/TesseractTextRecognizer';
import { chooseFiles, downloadDirectory, downloadFile } from './browserFiles';
import { configureCaptureStandIns } from './captureStandIns';
import { nobleCryptoProvider } from './nobleCryptoProvider';

// Globals that public/preview.html defines.
declare const pdfjs: typeof PdfJs;
declare const sqlite: Sqlite3Static;
declare const Tesseract: typeof TesseractJs;

const VENDOR_URL = `${location.origin}/vendor/`;

function createDatabase(): SynchronousDatabase {
  const database = new sqlite.oo1.DB(':memory:');
  return {
    execute: (script) => void database.exec(script),
    query: (sql, parameters) => database.selectObjects(sql, parameters.length > 0 ? parameters : undefined),
    close: () => database.close(),
  };
}

function createOcrWorker(): Promise<TesseractJs.Worker> {
  return Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    workerPath: `${VENDOR_URL}worker.min.js`,
    corePath: `${VENDOR_URL}tesseract-core-simd-lstm.wasm.js`,
    langPath: VENDOR_URL,
    cacheMethod: 'none',
  });
}

export function createBrowserServices(): FakeServices {
  const fileSystem = new MemoryFileSystem();
  const runtime: PdfJsRuntime = {
    crypto: nobleCryptoProvider,
    fileSystem,
    createCanvas: (size) => Object.assign(document.createElement('canvas'), size),
    decodeImage: (bytes) => createImageBitmap(new Blob([new Uint8Array(bytes)])),
    encodeJpeg: async (canvas) =>
      new Uint8Array(await (await fetch(canvas.toDataURL('image/jpeg', 0.9))).arrayBuffer()),
    loadPdfJs: () => pdfjs,
    pdfJsAssetBase: VENDOR_URL,
  };
  const services = createFakeServices({
    crypto: nobleCryptoProvider,
    fileSystem,
    databaseDriver: new SynchronousDatabaseDriver(createDatabase),
    imageProcessor: new CanvasImageProcessor(runtime),
    pdfReader: new PdfJsReader(runtime),
    textRecognizer: new TesseractTextRecognizer(fileSystem, createOcrWorker, runtime),
  });
  services.filePicker.pickFiles = () => chooseFiles(services);
  services.filePicker.pickPhotos = () => chooseFiles(services, 'image/*');
  services.backupPicker.pickBackup = async () => {
    // A scenario can preselect the file.
    const fileUri = services.backupPicker.fileUri ?? (await chooseFiles(services))[0]?.uri;
    return fileUri === undefined ? null : fileSystem.openReader(fileUri);
  };
  services.directoryPicker.pickDirectory = async () => downloadDirectory;
  services.shareSheet.subscribe(downloadFile);
  configureCaptureStandIns(services, runtime);
  return services;
}
