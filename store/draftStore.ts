import type { Archive } from '@/core/archive/Archive';
import type { DraftPage } from '@/core/capture/draft';
import { getDraft, listDraftIds } from '@/core/capture/draftRepository';
import { movePage, removePage, rotatePage, splitDraft } from '@/core/capture/editPages';
import { convertToDataUri, renderStoredPage } from '@/core/capture/pageImage';
import { createQueryStore } from './queryStore';

export function createDraftIdsStore({ database }: Archive) {
  return createQueryStore(() => listDraftIds(database));
}

export function createDraftPagesStore(archive: Archive, draftId: string) {
  return createQueryStore(async () => (await getDraft(archive.database, draftId))?.pages ?? [], {
    movePage: (pageKey: string, offset: number) => movePage(archive, draftId, pageKey, offset),
    rotatePage: (pageKey: string) => rotatePage(archive, draftId, pageKey),
    removePage: (pageKey: string) => removePage(archive, draftId, pageKey),
    split: (firstPageKeys: string[]) => splitDraft(archive, draftId, firstPageKeys),
  });
}

/** Holds a full-resolution data URI of `page`, in memory only. */
export function createPageImageStore(archive: Archive, page: DraftPage) {
  let dataUri: string | undefined;
  return createQueryStore(
    async () =>
      (dataUri ??= convertToDataUri(
        archive.services.fileSystem,
        (await renderStoredPage(archive, page)).image,
      )),
  );
}
