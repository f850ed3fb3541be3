import { DOCUMENT_TYPES, type DocumentType } from '@/models/document';
import type { PageText } from '@/models/pageText';
import type { AnalyzedDocument } from '../analyzeDocument';
import type { Candidate } from '../extraction';
import { getRegion } from '../layout/segments';
import { countWords, getKeywords, hasKeyword, includesKind } from '../text/keywords';
import { foldText } from '../text/tokens';
import { isPaymentDate } from '../values/dateRoles';
import { TIME_PATTERN } from '../values/dates';
import type { Heading } from './headings';

const CUE_WEIGHT = 0.7;
const MIN_OVERRIDING_CUE_COUNT = 3;
const MAX_CUE_SCORE = 3.5;
/** A document with no better evidence is "other". */
const OTHER_BASE_SCORE = 1.2;
const MIN_WORD_COUNT = 5;

const MAX_TILL_ASPECT_RATIO = 0.6;
const MIN_TILL_EVIDENCE_COUNT = 2.5;

export function countCues({ segments }: AnalyzedDocument, type: DocumentType): number {
  const cues = segments.flatMap((segment) =>
    getKeywords(segment, 'cue', type).map(({ start, end }) => foldText(segment.text.slice(start, end))),
  );
  return new Set(cues).size;
}

function getTextAspectRatio({ lines }: PageText): number {
  const getExtent = (values: number[]) =>
    values.reduce((max, value) => Math.max(max, value), 0) -
    values.reduce((min, value) => Math.min(min, value));
  return (
    getExtent(lines.flatMap(({ x, width }) => [x, x + width])) /
    getExtent(lines.flatMap(({ y, height }) => [y, y + height]))
  );
}

/** A till prints the time and the tender on a narrow roll, addresses nobody and sets no due date. */
function isTillReceipt(document: AnalyzedDocument): boolean {
  const { segments, amounts, dates } = document;
  const page = segments[0]?.cell.page;
  if (!page || amounts.length === 0 || (segments.at(-1)?.cell.pageIndex ?? 0) > 1) return false;
  const evidenceCount =
    Math.min(3, countCues(document, 'receipt')) +
    Number(Math.min(page.width / page.height, getTextAspectRatio(page)) < MAX_TILL_ASPECT_RATIO) +
    Number(segments.some(({ text }) => TIME_PATTERN.test(text))) +
    Number(amounts.some(({ role }) => role === 'change')) +
    Number(amounts.some(({ role }) => role === 'tendered')) / 2 -
    2 * Number(dates.some(({ role }) => role === 'due' || role === 'debit' || role === 'end')) -
    2 * Number(segments.some((segment) => hasKeyword(segment, 'party', 'greeting', 'closing'))) -
    Number(segments.filter(({ isProse }) => isProse).length > 6);
  return evidenceCount >= MIN_TILL_EVIDENCE_COUNT;
}

function scoreStructure(document: AnalyzedDocument): Partial<Record<DocumentType, number>> {
  const { segments, amounts, dates, durations } = document;
  const hasTotal = amounts.some(
    ({ role }) => role === 'payable' || role === 'grossTotal' || role === 'total',
  );
  const hasDueDate =
    dates.some(isPaymentDate) ||
    durations.some(
      ({ label }) => includesKind(label.preceding, 'within') && label.preceding.at(-1)?.kind === 'payment',
    );
  const isDenied = segments.some((segment) => hasKeyword(segment, 'status', 'notInvoice'));
  return {
    invoice:
      (hasTotal ? 0.7 : 0) +
      (amounts.length > 0 && hasDueDate ? 1 : 0) -
      (isDenied ? 3 : 0) -
      (amounts.length > 0 ? 0 : 1.5),
    receipt: isTillReceipt(document) ? 6 : amounts.length > 0 ? 0 : -1.5,
    other:
      OTHER_BASE_SCORE +
      (segments.some((segment) => hasKeyword(segment, 'party', 'greeting', 'closing')) ? 0.5 : 0),
  };
}

export function findTypeCandidates(
  document: AnalyzedDocument,
  headings: Heading[],
): Candidate<DocumentType>[] {
  if (
    headings.length === 0 &&
    document.segments.reduce((sum, segment) => sum + countWords(segment), 0) < MIN_WORD_COUNT
  )
    return [];
  const structureScores = scoreStructure(document);
  const ranking = DOCUMENT_TYPES.map((type) => {
    const cueCount = countCues(document, type);
    // Policies and warranties are often headed "Certificate"; their body tells them apart.
    const isSpecificCertificate =
      (type === 'policy' || type === 'warranty') &&
      cueCount >= MIN_OVERRIDING_CUE_COUNT &&
      cueCount > countCues(document, 'certificate');
    const [heading, secondHeading] = headings.filter(
      ({ value }) => value === type || (isSpecificCertificate && value === 'certificate'),
    );
    const headingScore = (heading?.weight ?? 0) + Math.min(1, (secondHeading?.weight ?? 0) / 3);
    const cueScore = Math.min(MAX_CUE_SCORE, CUE_WEIGHT * cueCount);
    return { type, heading, score: headingScore + cueScore + (structureScores[type] ?? 0) };
  }).sort((first, second) => second.score - first.score);
  const [bestScore = 0, secondScore = 0] = ranking.map(({ score }) => score);
  return ranking.map(({ type, heading, score }, rank) => ({
    value: type,
    region: heading ? getRegion(heading) : null,
    confidence: rank === 0 ? 0.55 + (bestScore - secondScore) / 8 : (0.49 * score) / bestScore,
  }));
}
