import type { Archive } from '@/core/archive/Archive';
import { getPageKey, type Draft, type DraftPage } from '@/core/capture/draft';
import { discardDrafts, updateDraft } from '@/core/capture/draftRepository';
import { createReviewLoader } from '@/core/capture/draftReview';
import { rotatePage } from '@/core/capture/editPages';
import { saveDraft } from '@/core/capture/saveDraft';
import { createQueryStore } from './queryStore';
import { createReminderStore } from './reminderStore';
import { getSharedStore } from './sharedStores';

export function createReviewStore(archive: Archive, draftId: string) {
  const loadReview = createReviewLoader(archive);
  return createQueryStore(() => loadReview(draftId), {
    correctValues: (corrections: Draft['corrections']) =>
      updateDraft(archive, draftId, (draft) => ({
        ...draft,
        corrections: { ...draft.corrections, ...corrections },
      })),
    rotatePage: (page: DraftPage) => rotatePage(archive, draftId, getPageKey(page)),
    async save() {
      const review = await loadReview(draftId);
      if (!review) return;
      await saveDraft(archive, review.draft, review.proposal);
      if (review.reminderTimes.length > 0)
        void getSharedStore(archive, createReminderStore).getState().requestPermission();
    },
    discard: () => discardDrafts(archive, [draftId]),
  });
}
