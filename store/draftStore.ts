import type { Archive } from '@/core/archive/Archive';
import { getDraft, listDraftIds } from '@/core/capture/draftRepository';
import { movePage, removePage, rotatePage, splitDraft } from '@/core/capture/editPages';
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
