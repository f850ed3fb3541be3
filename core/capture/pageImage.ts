import { fromByteArray } from 'base64-js';
import type { Archive } from '@/core/archive/Archive';
import { createTemporaryUri, readFileBytes } from '@/core/files/fileChunks';
import type { FileSystem } from '@/core/ports/fileSystem';
import type { ImageFile } from '@/core/ports/imageProcessor';
import type { Services } from '@/core/ports/services';
import type { PageContent } from '@/models/page';
import type { PageText } from '@/models/pageText';
import { ImportError } from './importErrors';
import { OCR_RENDER_EDGE, readEmbeddedText } from './readPages';

interface RenderedPage {
  /** The page as displayed. The caller deletes it. */
  image: ImageFile;
  /** Null unless the page has a usable text layer whose positions match `image`. */
  embeddedText: PageText | null;
}

async function renderPdfPage(services: Services, uri: string, page: PageContent): Promise<RenderedPage> {
  const { filePageIndex, pdfPassword, rotation } = page;
  const pdf = await services.pdfReader.open(uri, pdfPassword);
  if (typeof pdf === 'string') throw new ImportError('damagedPdf');
  try {
    const embeddedText = rotation === 0 ? await readEmbeddedText(pdf, filePageIndex) : null;
    const image = await pdf.renderPage(filePageIndex, OCR_RENDER_EDGE);
    if (rotation === 0) return { image, embeddedText };
    const rotatedImage = await services.imageProcessor
      .createJpeg(image.uri, { maxEdge: OCR_RENDER_EDGE, rotation })
      .finally(() => services.fileSystem.delete(image.uri));
    return { image: rotatedImage, embeddedText };
  } finally {
    await pdf.close();
  }
}

/** Renders `page` with its rotation, at the resolution that OCR needs. */
export async function renderStoredPage(archive: Archive, page: PageContent): Promise<RenderedPage> {
  const { attachments, services } = archive;
  const isPdf = page.mime === 'application/pdf';
  const uri = createTemporaryUri(services, isPdf ? 'page.pdf' : 'page.jpg');
  try {
    await attachments.decryptToFile(page.filePath, uri);
    if (isPdf) return await renderPdfPage(services, uri, page);
    const transform = { maxEdge: OCR_RENDER_EDGE, rotation: page.rotation };
    return { image: await services.imageProcessor.createJpeg(uri, transform), embeddedText: null };
  } finally {
    services.fileSystem.delete(uri);
  }
}

/** Returns `image` as a data URI and deletes the file. */
export function convertToDataUri(fileSystem: FileSystem, image: ImageFile): string {
  try {
    return `data:image/jpeg;base64,${fromByteArray(readFileBytes(fileSystem, image.uri))}`;
  } finally {
    fileSystem.delete(image.uri);
  }
}
