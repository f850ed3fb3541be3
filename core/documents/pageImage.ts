import { fromByteArray } from 'base64-js';
import type { Archive } from '@/core/archive/Archive';
import { DamagedAttachmentError } from '@/core/files/AttachmentStore';
import { createTemporaryUri, readFileBytes } from '@/core/files/fileChunks';
import type { ImageFile } from '@/core/ports/imageProcessor';
import type { Services } from '@/core/ports/services';
import type { PageContent, Size } from '@/models/page';

const DEFAULT_MAX_EDGE = 1600;

export interface PageImage extends Size {
  dataUri: string;
}

interface RenderOptions {
  maxEdge?: number;
  /** The page's PDF, if it is already decrypted. The caller deletes it. */
  pdfUri?: string;
}

/** Decrypts the attachment to the temporary directory and returns its URI. The caller deletes it. */
export async function decryptToTemporaryFile(
  { attachments, services }: Archive,
  filePath: string,
  fileName: string,
): Promise<string> {
  const uri = createTemporaryUri(services, fileName);
  await attachments.decryptToFile(filePath, uri);
  return uri;
}

async function renderPdfPage(
  { pdfReader }: Services,
  uri: string,
  page: PageContent,
  maxEdge: number,
): Promise<ImageFile> {
  const pdf = await pdfReader.open(uri, page.pdfPassword);
  if (typeof pdf === 'string') throw new DamagedAttachmentError(page.filePath, pdf);
  try {
    return await pdf.renderPage(page.filePageIndex, maxEdge);
  } finally {
    await pdf.close();
  }
}

/** Passes a JPEG of `page` as displayed to `readImage`, and then deletes the plaintext that it wrote. */
export async function withPageImage<Result>(
  archive: Archive,
  page: PageContent,
  readImage: (image: ImageFile) => Promise<Result>,
  { maxEdge = DEFAULT_MAX_EDGE, pdfUri }: RenderOptions = {},
): Promise<Result> {
  const { services } = archive;
  const isPdf = page.mime === 'application/pdf';
  const fileUri =
    pdfUri ?? (await decryptToTemporaryFile(archive, page.filePath, isPdf ? 'page.pdf' : 'page.jpg'));
  const plaintextUris = new Set(pdfUri ? [] : [fileUri]);
  try {
    let image = isPdf
      ? await renderPdfPage(services, fileUri, page, maxEdge)
      : { uri: fileUri, width: page.width, height: page.height };
    plaintextUris.add(image.uri);
    if (page.rotation !== 0 || Math.max(image.width, image.height) > maxEdge) {
      image = await services.imageProcessor.createJpeg(image.uri, { maxEdge, rotation: page.rotation });
      plaintextUris.add(image.uri);
    }
    return await readImage(image);
  } finally {
    for (const uri of plaintextUris) services.fileSystem.delete(uri);
  }
}

/** Returns `page` as displayed, as a JPEG data URI. */
export function loadPageImage(
  archive: Archive,
  page: PageContent,
  options?: RenderOptions,
): Promise<PageImage> {
  const readImage = async ({ uri, width, height }: ImageFile) => ({
    width,
    height,
    dataUri: `data:image/jpeg;base64,${fromByteArray(readFileBytes(archive.services.fileSystem, uri))}`,
  });
  return withPageImage(archive, page, readImage, options);
}
