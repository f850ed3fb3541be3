import type { Archive } from '@/core/archive/Archive';
import { withPageImage } from '@/core/documents/pageImage';
import { ROTATIONS } from '@/models/page';
import { getPageKey, type DraftPage } from './draft';
import { getDraft, putDraft, updatePages } from './draftRepository';
import { OCR_RENDER_EDGE, recognizePage } from './readPages';
import { storeThumbnail } from './storeThumbnail';

/** Does nothing if it is the draft's only page. */
export function removePage(archive: Archive, draftId: string, pageKey: string): Promise<void> {
  return updatePages(archive, draftId, (pages) =>
    pages.length === 1 ? pages : pages.filter((page) => getPageKey(page) !== pageKey),
  );
}

/** Moves a page by `offset` positions, at most to the start or the end. */
export function movePage(archive: Archive, draftId: string, pageKey: string, offset: number): Promise<void> {
  return updatePages(archive, draftId, (pages) => {
    const index = pages.findIndex((page) => getPageKey(page) === pageKey);
    if (index === -1) return pages;
    const reorderedPages = [...pages];
    const movedPages = reorderedPages.splice(index, 1);
    reorderedPages.splice(Math.max(0, index + offset), 0, ...movedPages);
    return reorderedPages;
  });
}

function createRotatedPage(archive: Archive, page: DraftPage): Promise<DraftPage> {
  const { unrotatedText = page.text } = page;
  const rotation = ROTATIONS[ROTATIONS.indexOf(page.rotation) + 1] ?? 0;
  const rotatedPage = { ...page, rotation, width: page.height, height: page.width };
  return withPageImage(
    archive,
    rotatedPage,
    async (image) => ({
      ...rotatedPage,
      text: rotation === 0 ? unrotatedText : await recognizePage(archive.services, image),
      unrotatedText: rotation === 0 ? undefined : unrotatedText,
      thumbnailPath: await storeThumbnail(archive, image.uri),
    }),
    { maxEdge: OCR_RENDER_EDGE },
  );
}

/** Turns a page by 90 degrees clockwise and reads it again. The stored file is unchanged. */
export async function rotatePage(archive: Archive, draftId: string, pageKey: string): Promise<void> {
  const isTargetPage = (page: DraftPage) => getPageKey(page) === pageKey;
  const page = (await getDraft(archive.database, draftId))?.pages.find(isTargetPage);
  if (!page) return;
  const rotatedPage = await createRotatedPage(archive, page);
  await updatePages(archive, draftId, (pages) =>
    pages.map((draftPage) => (isTargetPage(draftPage) ? rotatedPage : draftPage)),
  ).finally(() => archive.attachments.discard([rotatedPage.thumbnailPath]));
}

/** Starts a new draft at each of `firstPageKeys`. The first part keeps the draft's id and corrections. */
export function splitDraft(archive: Archive, draftId: string, firstPageKeys: string[]): Promise<void> {
  return archive.database.write(async (transaction) => {
    const draft = await getDraft(transaction, draftId);
    if (!draft) return;
    const parts: DraftPage[][] = [];
    for (const page of draft.pages) {
      if (parts.length === 0 || firstPageKeys.includes(getPageKey(page))) parts.push([]);
      parts.at(-1)?.push(page);
    }
    for (const [index, pages] of parts.entries()) {
      const identity = index === 0 ? {} : { id: archive.services.crypto.createUuid(), corrections: {} };
      await putDraft(transaction, { ...draft, ...identity, pages });
    }
  });
}
