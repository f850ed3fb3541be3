import type { Archive } from '@/core/archive/Archive';
import type { Draft } from '@/core/capture/draft';
import { discardDraft, getDraft, putDraft } from '@/core/capture/draftRepository';
import { createProposal, extractDraftFields, type Proposal } from '@/core/capture/proposal';
import { planDeadlines, saveDraft } from '@/core/capture/saveDraft';
import { getReminderTimes } from '@/core/deadlines/reminderTimes';
import type { Extraction } from '@/core/extraction/extraction';
import type { LocalDateTime } from '@/models/calendarDate';
import { REMINDER_TIME } from '@/models/deadline';
import { createQueryStore } from './queryStore';
import { createReminderStore } from './reminderStore';
import { getSharedStore } from './sharedStores';

export interface ReviewData {
  draft: Draft;
  proposal: Proposal;
  reminderTimes: LocalDateTime[];
}

function listReminderTimes(archive: Archive, proposal: Proposal): LocalDateTime[] {
  const { leadDays } = proposal.values.binder;
  const now = archive.services.clock.getNow();
  return planDeadlines(archive, proposal)
    .filter(({ done }) => !done)
    .flatMap(({ date }) => getReminderTimes({ at: `${date}T${REMINDER_TIME}`, leadDays }, now));
}

export function createReviewStore(archive: Archive, draftId: string) {
  let extraction: Extraction | undefined;

  /** Returns null once the draft is saved or discarded. */
  async function loadReviewData(): Promise<ReviewData | null> {
    const draft = await getDraft(archive.database, draftId);
    if (!draft) return null;
    extraction ??= await extractDraftFields(archive, draft);
    const proposal = await createProposal(archive, extraction, draft.corrections);
    return { draft, proposal, reminderTimes: listReminderTimes(archive, proposal) };
  }

  return createQueryStore(loadReviewData, {
    correctValues: (corrections: Draft['corrections']) =>
      archive.database.write(async (transaction) => {
        const draft = await getDraft(transaction, draftId);
        if (draft)
          await putDraft(transaction, { ...draft, corrections: { ...draft.corrections, ...corrections } });
      }),
    async save() {
      const data = await loadReviewData();
      if (!data) return;
      await saveDraft(archive, data.draft, data.proposal);
      if (data.reminderTimes.length > 0)
        void getSharedStore(archive, createReminderStore).getState().requestPermission();
    },
    discard: () => discardDraft(archive, draftId),
  });
}
