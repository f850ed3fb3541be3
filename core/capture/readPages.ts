import { isStorageFullError, throwIfCancelled } from '@/core/errors';
import { repairTextLayer } from '@/core/extraction/textLayer';
import type { ImageFile } from '@/core/ports/imageProcessor';
import type { PdfFile } from '@/core/ports/pdfReader';
import type { Services } from '@/core/ports/services';
import type { Rectangle } from '@/models/page';
import type { PageText } from '@/models/pageText';
import { ImportError, MAX_PAGE_COUNT, MAX_PIXEL_COUNT } from './importErrors';
import { inspectFile } from './inspectFile';

/** About 200 dpi on A4. */
export const OCR_RENDER_EDGE = 2400;
export const STORED_PHOTO_EDGE = 3000;
export const THUMBNAIL_EDGE = 720;

export interface ReadOptions {
  signal?: AbortSignal;
  /** The part of an image to keep, in fractions. A PDF is never cropped. */
  crop?: Rectangle;
  /** Resolves to the password. Rejects with `CancellationError` if the user declines. */
  requestPassword(isRetry: boolean): Promise<string>;
  onProgress?(pageIndex: number, pageCount: number): void;
}

export interface ReadPage {
  /** Deleted when the next page is requested. */
  image: ImageFile;
  /** Null for a photo, which the caller passes to `recognizePage`. */
  text: PageText | null;
  isPdf: boolean;
  pageIndex: number;
  pageCount: number;
  pdfPassword: string | null;
}

export async function recognizePage({ textRecognizer }: Services, image: ImageFile): Promise<PageText> {
  return { width: image.width, height: image.height, lines: await textRecognizer.recognizeText(image) };
}

async function openPdf(
  services: Services,
  uri: string,
  options: ReadOptions,
): Promise<{ pdf: PdfFile; pdfPassword: string | null }> {
  let pdfPassword: string | null = null;
  let result = await services.pdfReader.open(uri, pdfPassword);
  while (result === 'passwordRequired') {
    pdfPassword = await options.requestPassword(pdfPassword !== null);
    result = await services.pdfReader.open(uri, pdfPassword);
  }
  if (result === 'damaged') throw new ImportError('damagedPdf');
  if (result === 'passwordUnsupported') throw new ImportError('passwordUnsupported');
  return { pdf: result, pdfPassword };
}

async function* readPdfPages(
  services: Services,
  uri: string,
  options: ReadOptions,
): AsyncGenerator<ReadPage> {
  const { pdf, pdfPassword } = await openPdf(services, uri, options);
  const { pageCount } = pdf;
  try {
    if (pageCount === 0) throw new ImportError('damagedPdf');
    if (pageCount > MAX_PAGE_COUNT) throw new ImportError('tooManyPages');
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      throwIfCancelled(options.signal);
      options.onProgress?.(pageIndex, pageCount);
      const textLayer = await pdf.getTextLayer(pageIndex);
      const embeddedText = textLayer && repairTextLayer(textLayer);
      const image = await pdf.renderPage(pageIndex, embeddedText ? THUMBNAIL_EDGE : OCR_RENDER_EDGE);
      try {
        const text = embeddedText ?? (await recognizePage(services, image));
        yield { image, text, isPdf: true, pageIndex, pageCount, pdfPassword };
      } finally {
        services.fileSystem.delete(image.uri);
      }
    }
  } finally {
    await pdf.close();
  }
}

function throwImageError(cause: unknown): never {
  throw isStorageFullError(cause) ? cause : new ImportError('damagedImage', { cause });
}

async function* readImagePage(
  services: Services,
  uri: string,
  options: ReadOptions,
): AsyncGenerator<ReadPage> {
  const { fileSystem, imageProcessor } = services;
  const { width, height } = await imageProcessor.getSize(uri).catch(throwImageError);
  if (width * height > MAX_PIXEL_COUNT) throw new ImportError('tooManyPixels');
  const image = await imageProcessor
    .createJpeg(uri, { maxEdge: STORED_PHOTO_EDGE, crop: options.crop })
    .catch(throwImageError);
  try {
    throwIfCancelled(options.signal);
    yield { image, text: null, isPdf: false, pageIndex: 0, pageCount: 1, pdfPassword: null };
  } finally {
    fileSystem.delete(image.uri);
  }
}

/** Yields the pages of a PDF with their text, or a photo. One rendered page exists at a time. */
export function readPages(services: Services, uri: string, options: ReadOptions): AsyncGenerator<ReadPage> {
  const isPdf = inspectFile(services.fileSystem, uri) === 'pdf';
  return isPdf ? readPdfPages(services, uri, options) : readImagePage(services, uri, options);
}
