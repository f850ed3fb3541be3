import { getToday, type Archive } from '@/core/archive/Archive';
import { extractFields } from '@/core/extraction/extractFields';
import { HIGH_CONFIDENCE_THRESHOLD, type Extraction } from '@/core/extraction/extraction';
import { getExpiryDeadlineDate } from '@/core/extraction/fields/notice';
import { getTypeTopic } from '@/core/extraction/fields/topic';
import { listKnownSenders } from '@/core/filing/knownSenders';
import { getSenderRuleType } from '@/core/filing/senderRules';
import { suggestBinder } from '@/core/filing/suggestBinder';
import { createTitle } from '@/core/filing/title';
import { countDaysBetween, type CalendarDate } from '@/models/calendarDate';
import type { Draft, ReviewValues } from './draft';

const ASSUME_PAID_AFTER_DAYS = 30;

export interface Proposal {
  extraction: Extraction;
  /** The extracted and suggested values, overridden by the draft's corrections. */
  values: ReviewValues;
  binderConfidence: number;
  /** The date of the expiry or renewal deadline: the last day to give notice, or else `values.expiryDate`. */
  expiryDeadlineDate: CalendarDate | null;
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
  const today = getToday(archive);
  const { sender = extraction.sender.value } = corrections;
  const isTypeConclusive = extraction.type.confidence >= HIGH_CONFIDENCE_THRESHOLD;
  const ruleType = isTypeConclusive ? null : await getSenderRuleType(archive.database, sender);
  const fields = {
    type: ruleType ?? extraction.type.value,
    sender,
    docDate: extraction.docDate.value,
    amount: extraction.amount.value,
    dueDate: extraction.dueDate.value,
    expiryDate: extraction.expiryDate.value,
    ...corrections,
  };
  const title = createTitle(fields, fields.type === extraction.type.value ? extraction.subjectLine : null);
  const topic = getTypeTopic(fields.type) ?? extraction.topic;
  const suggestion = await suggestBinder(archive.database, { ...fields, topic });
  const isPaid = fields.dueDate !== null && countDaysBetween(fields.dueDate, today) > ASSUME_PAID_AFTER_DAYS;
  return {
    extraction,
    values: { title, binder: suggestion.binder, isPaid, ...fields },
    binderConfidence: suggestion.confidence,
    expiryDeadlineDate:
      fields.expiryDate && getExpiryDeadlineDate(fields.expiryDate, extraction.notice, today),
  };
}
