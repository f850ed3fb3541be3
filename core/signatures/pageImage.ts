import { fromByteArray } from 'base64-js';
import type { Archive } from '@/core/archive/Archive';
import { DamagedAttachmentError } from '@/core/files/AttachmentStore';
import { createTemporaryUri, readFileBytes } from '@/core/files/fileChunks';
import type { ImageFile } from '@/core/ports/imageProcessor';
import type { PageContent, Size } from '@/models/page';

const IMAGE_EDGE = 1600;

export interface PageImage extends Size {
  dataUri: string;
}

async function renderPdfPage(
  { services }: Archive,
  uri: string,
  page: PageContent,
  maxEdge: number,
): Promise<ImageFile> {
  const pdf = await services.pdfReader.open(uri, page.pdfPassword);
  if (typeof pdf === 'string') throw new DamagedAttachmentError(page.filePath, pdf);
  try {
    return await pdf.renderPage(page.filePageIndex, maxEdge);
  } finally {
    await pdf.close();
  }
}

/** Passes a JPEG of `page` as displayed to `readImage`, and then deletes all plaintext. */
export async function withPageImage<Result>(
  archive: Archive,
  page: PageContent,
  readImage: (image: ImageFile) => Promise<Result>,
  maxEdge = IMAGE_EDGE,
): Promise<Result> {
  const { attachments, services } = archive;
  const isPdf = page.mime === 'application/pdf';
  const fileUri = createTemporaryUri(services, isPdf ? 'page.pdf' : 'page.jpg');
  const plaintextUris = [fileUri];
  try {
    await attachments.decryptToFile(page.filePath, fileUri);
    const unrotatedUri = isPdf ? (await renderPdfPage(archive, fileUri, page, maxEdge)).uri : fileUri;
    plaintextUris.push(unrotatedUri);
    const transform = { maxEdge, rotation: page.rotation };
    const image = await services.imageProcessor.createJpeg(unrotatedUri, transform);
    plaintextUris.push(image.uri);
    return await readImage(image);
  } finally {
    for (const uri of plaintextUris) services.fileSystem.delete(uri);
  }
}

export function loadPageImage(archive: Archive, page: PageContent): Promise<PageImage> {
  return withPageImage(archive, page, async ({ uri, width, height }) => ({
    width,
    height,
    dataUri: `data:image/jpeg;base64,${fromByteArray(readFileBytes(archive.services.fileSystem, uri))}`,
  }));
}
