import { analyzeDocument } from './analyzeDocument';
import type { Extraction, ExtractionInput } from './extraction';
import { findAmountCandidates } from './fields/amount';
import { findDocDateCandidates } from './fields/docDate';
import { findTypeCandidates } from './fields/documentType';
import { findDueDateCandidates } from './fields/dueDate';
import { findExpiryDateCandidates } from './fields/expiryDate';
import { findHeadings, MIN_TITLE_WEIGHT } from './fields/headings';
import { findNotice } from './fields/notice';
import { isPaidDocument } from './fields/paymentStatus';
import { areRelatedNames, findSenderCandidates } from './fields/sender';
import { getSubjectLine } from './fields/subjectLine';
import { findTopic } from './fields/topic';
import { selectCandidate } from './selectCandidate';
import { hasKeyword } from './text/keywords';
import { repairOcrErrors } from './text/ocrRepair';
import { joinLetterSpacing } from './textLayer';

const MIN_TOPIC_KEYWORD_COUNT = 2;
/** The due date of a paid document stays available as an alternative. */
const SETTLED_CONFIDENCE = 0.4;

/** Reads the fields in dependency order: the type guides every scorer, and terms count from the document date. */
export function extractFields(input: ExtractionInput): Extraction {
  const { today, knownSenders } = input;
  const pages = input.pages.map(joinLetterSpacing).map(repairOcrErrors);
  const document = analyzeDocument({ ...input, pages });
  const headings = findHeadings(document.segments);
  const typeField = selectCandidate(findTypeCandidates(document, headings));
  const type = typeField.value ?? 'other';
  const heading = headings.find(({ value }) => value === type);
  const quotesInvoice = headings.some(
    ({ segment, weight }) =>
      weight >= MIN_TITLE_WEIGHT && hasKeyword(segment, 'status', 'reminder', 'creditNote'),
  );
  const docDate = selectCandidate(findDocDateCandidates(document, { type, today, quotesInvoice }));
  const isCreditNote = heading !== undefined && hasKeyword(heading.segment, 'status', 'creditNote');
  const amount = selectCandidate(findAmountCandidates(document, type, isCreditNote));

  const isSettled = isPaidDocument(document) || (amount.value?.amountMinor ?? 0) < 0;
  const dueDateCandidates = findDueDateCandidates(document, { type, docDate, today }).map((candidate) =>
    isSettled ? { ...candidate, confidence: Math.min(candidate.confidence, SETTLED_CONFIDENCE) } : candidate,
  );
  const dueDate = selectCandidate(dueDateCandidates);

  const canRenew = type !== 'warranty' && type !== 'certificate' && type !== 'receipt';
  const notice = canRenew ? findNotice(document) : null;
  const mentionsRenewal = document.segments.some((segment) => hasKeyword(segment, 'status', 'renewal'));
  return {
    type: typeField,
    sender: selectCandidate(
      findSenderCandidates(document, knownSenders),
      (best, other) => !areRelatedNames(best, other),
    ),
    docDate,
    amount,
    dueDate,
    expiryDate: selectCandidate(findExpiryDateCandidates(document, { type, docDate: docDate.value })),
    expiryKind: canRenew && (notice !== null || mentionsRenewal) ? 'renewal' : 'expiry',
    notice,
    isDirectDebit: dueDateCandidates.some(
      ({ value, isDirectDebit }) => isDirectDebit && value === dueDate.value,
    ),
    isDueDateMissing: type === 'invoice' && !isSettled && dueDate.value === null,
    subjectLine: heading ? getSubjectLine(heading) : null,
    topic:
      findTopic(heading ? [heading.segment] : [], 1) ?? findTopic(document.segments, MIN_TOPIC_KEYWORD_COUNT),
  };
}
