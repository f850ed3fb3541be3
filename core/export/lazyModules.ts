/* eslint-disable @typescript-eslint/no-require-imports -- An inline require defers evaluation of a module. */

// These modules import pdf-lib, exceljs and jszip, which are too large to evaluate at launch.

export function loadPdfBuilder(): typeof import('./pdf/buildPdf') {
  return require('./pdf/buildPdf');
}

export function loadSignatureRenderer(): typeof import('./pdf/drawSignature') {
  return require('./pdf/drawSignature');
}

export function loadXlsxWriter(): typeof import('./createXlsx') {
  return require('./createXlsx');
}

export function loadZipWriter(): typeof import('./writeZip') {
  return require('./writeZip');
}
