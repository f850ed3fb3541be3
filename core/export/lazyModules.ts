/* eslint-disable @typescript-eslint/no-require-imports -- An inline require defers evaluation of a module. */
import type { createXlsx } from './createXlsx';
import type { buildPdf } from './pdf/buildPdf';
import type { drawSignature } from './pdf/drawSignature';
import type { writeZip } from './writeZip';

// These modules import pdf-lib, exceljs and jszip, which are too large to evaluate at launch.

export function loadPdfBuilder(): { buildPdf: typeof buildPdf } {
  return require('./pdf/buildPdf');
}

export function loadSignatureRenderer(): { drawSignature: typeof drawSignature } {
  return require('./pdf/drawSignature');
}

export function loadXlsxWriter(): { createXlsx: typeof createXlsx } {
  return require('./createXlsx');
}

export function loadZipWriter(): { writeZip: typeof writeZip } {
  return require('./writeZip');
}
