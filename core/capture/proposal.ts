import { getToday, type Archive } from '@/core/archive/Archive';
import { extractFields } from '@/core/extraction/extractFields';
import type { Extraction } from '@/core/extraction/extraction';
import { listKnownSenders } from '@/core/filing/knownSenders';
import { suggestBinder } from '@/core/filing/suggestBinder';
import { createTitle } from '@/core/filing/title';
import { countDaysBetween } from '@/models/calendarDate';
import type { Draft, ReviewValues } from './draft';

const ASSUME_PAID_AFTER_DAYS = 30;

export interface Proposal {
  extraction: Extraction;
  /** The extracted and suggested values, overridden by the draft's corrections. */
  values: ReviewValues;
  binderConfidence: number;
}

export async function extractDraftFields(archive: Archive, draft: Draft): Promise<Extraction> {
  const { locale, currency } = archive.services.deviceInfo;
  return extractFields({
    pages: draft.pages.map((page) => page.text),
    locale,
    defaultCurrency: currency,
    today: getToday(archive),
    knownSenders: await listKnownSenders(archive.database),
  });
}

/** Title, binder and `isPaid` follow the corrected fields until the user sets them. */
export async function createProposal(
  archive: Archive,
  extraction: Extraction,
  corrections: Draft['corrections'],
): Promise<Proposal> {
  const fields = {
    type: extraction.type.value,
    sender: extraction.sender.value,
    docDate: extraction.docDate.value,
    amount: extraction.amount.value,
    dueDate: extraction.dueDate.value,
    expiryDate: extraction.expiryDate.value,
    ...corrections,
  };
  const suggestion = await suggestBinder(archive.database, fields);
  const isPaid =
    fields.dueDate !== null && countDaysBetween(fields.dueDate, getToday(archive)) > ASSUME_PAID_AFTER_DAYS;
  return {
    extraction,
    values: { title: createTitle(fields), binder: suggestion.binder, isPaid, ...fields },
    binderConfidence: suggestion.confidence,
  };
}
