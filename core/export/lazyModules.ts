/* eslint-disable @typescript-eslint/no-require-imports -- An inline require defers evaluation of a module. */

// These modules import pdf-lib, exceljs and jszip, which are too large to evaluate at launch.

export function loadPdfBuilder(): typeof import('./pdf/buildPdf') {
  return require('./pdf/buildPdf');
}
