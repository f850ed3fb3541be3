import { getTimestamp, getToday, type Archive } from '@/core/archive/Archive';
import { listBinders } from '@/core/binders/binderQueries';
import { insertBinder } from '@/core/binders/createBinder';
import type { Transaction } from '@/core/database/Database';
import { insertRow } from '@/core/database/rows';
import { insertDocumentDeadline } from '@/core/deadlines/documentDeadlines';
import { toSenderKey } from '@/core/extraction/senderKey';
import { learnSenderRule } from '@/core/filing/senderRules';
import { assertDocumentCapacity } from '@/core/license/license';
import type { Binder } from '@/models/binder';
import type { Document } from '@/models/document';
import type { Page } from '@/models/page';
import { getThumbnailColour } from './dominantColour';
import type { BinderChoice, Draft } from './draft';
import { getDraft } from './draftRepository';
import type { Proposal } from './proposal';

/** A binder to create is first looked up by name, because an earlier draft may have created it. */
async function findOrInsertBinder(
  archive: Archive,
  transaction: Transaction,
  choice: BinderChoice,
): Promise<Binder> {
  const binders = await listBinders(transaction);
  return (
    binders.find(({ id }) => id === choice.id) ??
    binders.find(({ name }) => name.toLowerCase() === choice.name.toLowerCase()) ??
    insertBinder(archive, transaction, { ...choice, parentId: null })
  );
}

async function insertPages(archive: Archive, transaction: Transaction, draft: Draft): Promise<void> {
  for (const [index, draftPage] of draft.pages.entries()) {
    const { text: _text, unrotatedText: _unrotated, isTextPending: _isPending, ...content } = draftPage;
    const id = archive.services.crypto.createUuid();
    const page: Page = { ...content, id, documentId: draft.id, index, signedFromPageId: null };
    await insertRow(transaction, 'pages', page);
  }
}

/** Returns the deadlines that saving `proposal` creates. */
export function planDeadlines(archive: Archive, { values, extraction, expiryDeadlineDate }: Proposal) {
  const { dueDate, isPaid } = values;
  const deadlines = [];
  if (dueDate) {
    deadlines.push({
      kind: 'due' as const,
      date: dueDate,
      done: isPaid,
      isDirectDebit: extraction.isDirectDebit,
    });
  }
  if (expiryDeadlineDate) {
    deadlines.push({
      kind: extraction.expiryKind,
      date: expiryDeadlineDate,
      done: expiryDeadlineDate < getToday(archive),
      isDirectDebit: false,
    });
  }
  return deadlines;
}

/**
 * Turns the draft into a document with the same id, in one transaction. Does nothing if it was saved or discarded.
 * Throws `FreeLimitError` and keeps the draft if the archive is at the free limit.
 */
export async function saveDraft(archive: Archive, reviewedDraft: Draft, proposal: Proposal): Promise<void> {
  const { title, type, sender, docDate, amount, dueDate, binder: binderChoice } = proposal.values;
  const [firstPage] = reviewedDraft.pages;
  const colourTag = firstPage ? await getThumbnailColour(archive, firstPage.thumbnailPath) : null;
  await archive.database.write(async (transaction) => {
    // A page edit since the review may have deleted files that reviewedDraft names.
    const draft = await getDraft(transaction, reviewedDraft.id);
    if (!draft) return;
    await assertDocumentCapacity(transaction);
    const binder = await findOrInsertBinder(archive, transaction, binderChoice);
    const document: Document = {
      id: draft.id,
      binderId: binder.id,
      title,
      type: type ?? 'other',
      sender,
      senderKey: sender === null ? null : toSenderKey(sender),
      docDate,
      amountMinor: amount?.amountMinor ?? null,
      currency: amount?.currency ?? null,
      dueDate,
      colourTag,
      ocrText: draft.pages.map(({ text }) => text.lines.map((line) => line.text).join('\n')).join('\n\n'),
      tags: [],
      notes: '',
      source: draft.source,
      sourceUrl: draft.sourceUrl,
      pageCount: draft.pages.length,
      createdAt: getTimestamp(archive),
      updatedAt: getTimestamp(archive),
      syncState: 'local',
    };
    await insertRow(transaction, 'documents', document);
    await insertPages(archive, transaction, draft);
    for (const deadline of planDeadlines(archive, proposal)) {
      await insertDocumentDeadline(archive, transaction, {
        ...deadline,
        documentId: draft.id,
        title,
        leadDays: binder.leadDays,
      });
    }
    if (draft.corrections.binder || draft.corrections.type)
      await learnSenderRule(archive, transaction, document);
    await transaction.query('DELETE FROM drafts WHERE id = ?', [draft.id]);
  });
}
