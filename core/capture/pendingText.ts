import type { Archive } from '@/core/archive/Archive';
import { withPageImage } from '@/core/documents/pageImage';
import { throwIfCancelled } from '@/core/errors';
import type { PageText } from '@/models/pageText';
import type { Draft, DraftPage } from './draft';
import { recognizePage, STORED_PHOTO_EDGE, type ReadOptions } from './readPages';

/** Keyed by `thumbnailPath`, which changes if the page is rotated while it is being read. */
export type RecognizedTexts = Map<string, PageText>;

/** Runs OCR on those of `pages` that have `isTextPending`. A page whose OCR fails is omitted and stays pending. */
export async function recognizePendingPages(
  archive: Archive,
  pages: DraftPage[],
  { signal, onProgress }: Pick<ReadOptions, 'signal' | 'onProgress'> = {},
): Promise<RecognizedTexts> {
  const texts: RecognizedTexts = new Map();
  for (const [pageIndex, page] of pages.entries()) {
    if (!page.isTextPending) continue;
    throwIfCancelled(signal);
    onProgress?.(pageIndex, pages.length);
    const text = await withPageImage(archive, page, (image) => recognizePage(archive.services, image), {
      maxEdge: STORED_PHOTO_EDGE,
    }).catch(() => null);
    if (text) texts.set(page.thumbnailPath, text);
  }
  throwIfCancelled(signal);
  return texts;
}

export function applyRecognizedTexts(draft: Draft, texts: RecognizedTexts): Draft {
  const pages = draft.pages.map((page) => {
    const text = texts.get(page.thumbnailPath);
    return text ? { ...page, text, isTextPending: false } : page;
  });
  return { ...draft, pages };
}
