import type { Archive } from '@/core/archive/Archive';
import { discardDrafts, listDraftIds } from '@/core/capture/draftRepository';
import { createReviewLoader, getReviewStatus, type ReviewStatus } from '@/core/capture/draftReview';
import { saveConfidentDrafts } from '@/core/capture/saveConfidentDrafts';
import type { DocumentSummary } from '@/models/document';
import { createQueryStore } from './queryStore';
import { createReminderStore } from './reminderStore';
import { getSharedStore } from './sharedStores';

export interface QueueItem {
  /** The document that saving would create. Its id is the draft's. */
  summary: DocumentSummary;
  status: ReviewStatus;
}

export function createReviewQueueStore(archive: Archive) {
  const loadReview = createReviewLoader(archive);

  /** Loads one draft at a time and keeps only its summary, because a draft holds the text of all its pages. */
  async function loadItems(): Promise<QueueItem[]> {
    const items: QueueItem[] = [];
    for (const draftId of await listDraftIds(archive.database)) {
      const review = await loadReview(draftId);
      if (!review) continue;
      const { title, type, sender, docDate, amount, binder } = review.proposal.values;
      const summary: DocumentSummary = {
        id: draftId,
        createdAt: review.draft.createdAt,
        thumbnailPath: review.draft.pages[0]?.thumbnailPath ?? null,
        title,
        type: type ?? 'other',
        sender,
        docDate,
        amountMinor: amount?.amountMinor ?? null,
        currency: amount?.currency ?? null,
        binderId: binder.id ?? '',
        binderName: binder.name,
        binderColour: binder.colour,
      };
      items.push({ summary, status: getReviewStatus(review) });
    }
    return items;
  }

  return createQueryStore(loadItems, {
    async saveConfident(draftIds: string[], signal: AbortSignal, onSaved: () => void) {
      let hasReminders = false;
      await saveConfidentDrafts(archive, draftIds, {
        loadReview,
        signal,
        onSaved({ reminderTimes }) {
          hasReminders ||= reminderTimes.length > 0;
          onSaved();
        },
      }).finally(() => {
        if (hasReminders) void getSharedStore(archive, createReminderStore).getState().requestPermission();
      });
    },
    discard: (draftIds: string[]) => discardDrafts(archive, draftIds),
  });
}
