import type { Archive } from '@/core/archive/Archive';
import { getReviewStatus, type DraftReview, type ReviewLoader } from './draftReview';
import { saveDraft } from './saveDraft';

interface SaveOptions {
  loadReview: ReviewLoader;
  signal: AbortSignal;
  onSaved(review: DraftReview): void;
}

/**
 * Saves those of `draftIds` that need no review. Each is checked just before its save, so a second copy of a file
 * stays in the queue as a duplicate. Throws `FreeLimitError` at the free limit and keeps the remaining drafts.
 */
export async function saveConfidentDrafts(
  archive: Archive,
  draftIds: string[],
  { loadReview, signal, onSaved }: SaveOptions,
): Promise<void> {
  for (const draftId of draftIds) {
    if (signal.aborted) return;
    const review = await loadReview(draftId);
    if (!review || getReviewStatus(review) !== 'confident') continue;
    await saveDraft(archive, review.draft, review.proposal);
    onSaved(review);
  }
}
