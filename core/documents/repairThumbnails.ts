import type { Archive } from '@/core/archive/Archive';
import { storeThumbnail } from '@/core/capture/storeThumbnail';
import { isFileReadable } from '@/core/records/recordFiles';
import type { Page } from '@/models/page';
import { withPageImage } from './pageImage';

async function replaceThumbnail(archive: Archive, page: Page): Promise<void> {
  const { attachments, database } = archive;
  const thumbnailPath = await withPageImage(archive, page, ({ uri }) => storeThumbnail(archive, uri));
  try {
    await database.write((transaction) =>
      transaction.query('UPDATE pages SET thumbnailPath = ? WHERE id = ? AND thumbnailPath = ?', [
        thumbnailPath,
        page.id,
        page.thumbnailPath,
      ]),
    );
  } finally {
    await attachments.discard([thumbnailPath, page.thumbnailPath]);
  }
}

/**
 * Renders the document's damaged thumbnails again, so that they do not keep intact pages out of a backup or iCloud.
 * Returns false if none is damaged, or if one cannot be replaced, such as when its page is damaged too.
 */
export async function repairThumbnails(archive: Archive, documentId: string): Promise<boolean> {
  const pages = await archive.database.query<Page>('SELECT * FROM pages WHERE documentId = ?', [documentId]);
  let isRepaired = false;
  try {
    for (const page of pages) {
      if (await isFileReadable(archive, page.thumbnailPath)) continue;
      await replaceThumbnail(archive, page);
      isRepaired = true;
    }
    return isRepaired;
  } catch {
    return false;
  }
}
