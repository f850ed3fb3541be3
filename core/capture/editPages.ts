import type { Archive } from '@/core/archive/Archive';
import { ROTATIONS } from '@/models/page';
import { getPageKey, type DraftPage } from './draft';
import { getDraft, putDraft, updateDraft } from './draftRepository';
import { renderStoredPage } from './pageImage';
import { recognizePage } from './readPages';
import { storeThumbnail } from './storeThumbnail';

async function updatePages(
  archive: Archive,
  draftId: string,
  getPages: (pages: DraftPage[]) => DraftPage[],
): Promise<void> {
  await updateDraft(archive, draftId, (draft) => ({ ...draft, pages: getPages(draft.pages) }));
  await archive.attachments.deleteReleasedFiles();
}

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

/** Turns a page by 90 degrees clockwise and reads it again. The stored file is unchanged. */
export async function rotatePage(archive: Archive, draftId: string, pageKey: string): Promise<void> {
  const { attachments, database, services } = archive;
  const isTargetPage = (page: DraftPage) => getPageKey(page) === pageKey;
  const page = (await getDraft(database, draftId))?.pages.find(isTargetPage);
  if (!page) return;
  const rotation = ROTATIONS[ROTATIONS.indexOf(page.rotation) + 1] ?? 0;
  const { image, embeddedText } = await renderStoredPage(archive, { ...page, rotation });
  try {
    const text = embeddedText ?? (await recognizePage(services, image));
    const thumbnailPath = await storeThumbnail(archive, image.uri);
    const rotatedPage = { ...page, rotation, text, thumbnailPath, width: page.height, height: page.width };
    await updatePages(archive, draftId, (pages) =>
      pages.map((otherPage) => (isTargetPage(otherPage) ? rotatedPage : otherPage)),
    ).finally(() => attachments.discard([thumbnailPath]));
  } finally {
    services.fileSystem.delete(image.uri);
  }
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
