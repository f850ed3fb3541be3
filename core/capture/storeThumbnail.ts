import type { Archive } from '@/core/archive/Archive';
import { THUMBNAIL_EDGE } from './readPages';

/** Encrypts a thumbnail of the image at `imageUri` and returns its attachment path. */
export async function storeThumbnail({ attachments, services }: Archive, imageUri: string): Promise<string> {
  const thumbnail = await services.imageProcessor.createJpeg(imageUri, { maxEdge: THUMBNAIL_EDGE });
  try {
    return await attachments.importFile(thumbnail.uri);
  } finally {
    services.fileSystem.delete(thumbnail.uri);
  }
}
