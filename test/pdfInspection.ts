import { arrayAsString, decodePDFRawStream, PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';
import { decode } from 'jpeg-js';
import { readFileBytes } from '@/core/files/fileChunks';
import { createPickedFile } from '@/dev/samples/addDocument';

const RENDER_EDGE = 400;

async function mapPages(services, bytes, readPage) {
  const pdf = await services.pdfReader.open((await createPickedFile(services, bytes)).uri, null);
  if (typeof pdf === 'string') throw new Error(`pdf.js failed to open the PDF: ${pdf}`);
  const results = [];
  for (let pageIndex = 0; pageIndex < pdf.pageCount; pageIndex++)
    results.push(await readPage(pdf, pageIndex));
  await pdf.close();
  return results;
}

/** Returns the text of each page, as pdf.js reads it without a password. */
export function readPageTexts(services, bytes) {
  return mapPages(services, bytes, async (pdf, pageIndex) =>
    (await pdf.getTextLayer(pageIndex)).lines.map(({ text }) => text).join(' '),
  );
}

/** Returns each page as pdf.js renders it, in RGBA pixels. */
export function renderPages(services, bytes) {
  return mapPages(services, bytes, async (pdf, pageIndex) =>
    decodeJpeg(readFileBytes(services.fileSystem, (await pdf.renderPage(pageIndex, RENDER_EDGE)).uri)),
  );
}

export function decodeJpeg(bytes) {
  return decode(bytes, { useTArray: true });
}

/** Returns the bounding box of the dark pixels in fractions of the image, or null if there are none. */
export function findInkBounds({ width, height, data }) {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let pixelIndex = 0; pixelIndex < data.length / 4; pixelIndex++) {
    if (data[pixelIndex * 4] > 128) continue;
    const [x, y] = [pixelIndex % width, Math.floor(pixelIndex / width)];
    [left, top, right, bottom] = [
      Math.min(left, x),
      Math.min(top, y),
      Math.max(right, x + 1),
      Math.max(bottom, y + 1),
    ];
  }
  return right === 0
    ? null
    : { left: left / width, top: top / height, right: right / width, bottom: bottom / height };
}

/** Returns every object of the file as text, with streams decoded, whether or not a page uses it. */
export async function dumpPdfObjects(bytes) {
  const { context } = await PDFDocument.load(bytes);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream ? arrayAsString(decodePDFRawStream(object).decode()) : String(object),
    )
    .join('\n');
}
