import type { Archive } from '@/core/archive/Archive';
import { yieldToEventLoop } from '@/core/async';
import type { SqlExecutor } from '@/core/database/Database';
import { getReminderTimes } from '@/core/deadlines/reminderTimes';
import type { Extraction } from '@/core/extraction/extraction';
import type { LocalDateTime } from '@/models/calendarDate';
import { REMINDER_TIME } from '@/models/deadline';
import type { Draft } from './draft';
import { getDraft, updateDraft } from './draftRepository';
import { listUncertainFields } from './fieldStatus';
import { applyRecognizedTexts, recognizePendingPages } from './pendingText';
import { createProposal, extractDraftFields, type Proposal } from './proposal';
import { planDeadlines } from './saveDraft';

export interface DraftReview {
  draft: Draft;
  proposal: Proposal;
  /** A saved document that holds a page of the same imported file. */
  duplicate: { id: string; title: string } | null;
  reminderTimes: LocalDateTime[];
}

export type ReviewStatus = 'duplicate' | 'uncertain' | 'incomplete' | 'confident';

/** Matches the page as well as the file, because the parts of a split file are not duplicates of each other. */
async function findDuplicate(executor: SqlExecutor, { pages }: Draft): Promise<DraftReview['duplicate']> {
  const [duplicate] = await executor.query<{ id: string; title: string }>(
    `SELECT documents.id, documents.title FROM json_each(?) source
     CROSS JOIN pages ON pages.sourceHash = source.value ->> 0 AND pages.filePageIndex = source.value ->> 1
     CROSS JOIN documents ON documents.id = pages.documentId LIMIT 1`,
    [JSON.stringify(pages.map(({ sourceHash, filePageIndex }) => [sourceHash, filePageIndex]))],
  );
  return duplicate ?? null;
}

function listReminderTimes(archive: Archive, proposal: Proposal): LocalDateTime[] {
  const { leadDays } = proposal.values.binder;
  const now = archive.services.clock.getNow();
  const reminderTimes = planDeadlines(archive, proposal)
    .filter(({ done }) => !done)
    .flatMap(({ date }) => getReminderTimes({ at: `${date}T${REMINDER_TIME}`, leadDays }, now));
  return [...new Set(reminderTimes)].sort();
}

/** Completes the OCR that a crash or a failure left pending. */
async function getRecognizedDraft(archive: Archive, draftId: string): Promise<Draft | null> {
  const draft = await getDraft(archive.database, draftId);
  const texts = await recognizePendingPages(archive, draft?.pages ?? []);
  if (texts.size === 0) return draft;
  await updateDraft(archive, draftId, (storedDraft) => applyRecognizedTexts(storedDraft, texts));
  return getDraft(archive.database, draftId);
}

/** Returns null for a draft that was saved or discarded. */
export type ReviewLoader = (draftId: string) => Promise<DraftReview | null>;

/** The loader extracts a draft's fields again only after its pages change. */
export function createReviewLoader(archive: Archive): ReviewLoader {
  const extractionCache = new Map<string, { pagesVersion: string; extraction: Extraction }>();

  async function getExtraction(draft: Draft): Promise<Extraction> {
    // Rotating a page replaces its thumbnail, so these values identify the text and its order.
    const pagesVersion = draft.pages.map((page) => [page.thumbnailPath, page.isTextPending]).join();
    const cached = extractionCache.get(draft.id);
    if (cached?.pagesVersion === pagesVersion) return cached.extraction;
    await yieldToEventLoop();
    const extraction = await extractDraftFields(archive, draft);
    extractionCache.set(draft.id, { pagesVersion, extraction });
    return extraction;
  }

  return async (draftId) => {
    const draft = await getRecognizedDraft(archive, draftId);
    if (!draft) return null;
    const proposal = await createProposal(archive, await getExtraction(draft), draft.corrections);
    const duplicate = await findDuplicate(archive.database, draft);
    return { draft, proposal, duplicate, reminderTimes: listReminderTimes(archive, proposal) };
  };
}

/** A draft is `incomplete` if a field that its type usually has is empty and the user did not clear it. */
export function getReviewStatus({ draft, proposal, duplicate }: DraftReview): ReviewStatus {
  const { values } = proposal;
  if (duplicate) return 'duplicate';
  if (listUncertainFields(proposal, draft.corrections).length > 0) return 'uncertain';
  const isAmountExpected = values.type === 'invoice' || values.type === 'receipt';
  const expectedFields = [
    'type',
    'sender',
    'docDate',
    ...(isAmountExpected ? ['amount' as const] : []),
  ] as const;
  const hasEmptyField = expectedFields.some((name) => values[name] === null && !(name in draft.corrections));
  return hasEmptyField ? 'incomplete' : 'confident';
}
