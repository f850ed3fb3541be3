import { endOfMonth } from 'date-fns/endOfMonth';
import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from '@/models/calendarDate';
import type { DocumentType } from '@/models/document';
import type { AnalyzedDocument } from '../analyzeDocument';
import type { Candidate, ExtractedField } from '../extraction';
import type { LabelledMention } from '../layout/labels';
import { getRegion } from '../layout/segments';
import { countWords, getKeywords, hasKeyword, includesKind } from '../text/keywords';
import { getSubject, isPaymentDate, resolveDate, type DateMention } from '../values/dateRoles';
import { addDuration, type DurationMention } from '../values/durations';
import { countCues } from './documentType';

export interface DueDateCandidate extends Candidate<CalendarDate> {
  isDirectDebit: boolean;
}

interface DueDateContext {
  type: DocumentType;
  docDate: ExtractedField<CalendarDate>;
  today: CalendarDate;
}

const PENALTY_BY_TYPE: Record<DocumentType, number> = {
  invoice: 0,
  policy: 0.04,
  contract: 0.3,
  other: 0.25,
  receipt: 0.6,
  warranty: 1,
  certificate: 1,
};

/** Without a document date, a date without a year is the first such day from this long ago. */
const YEARLESS_LOOKBACK_DAYS = 60;
const MAX_PAYMENT_TERM_DAYS = 200;
const USUAL_TERM_DAYS = { min: 5, max: 62 };
const UNCERTAIN_CONFIDENCE = 0.65;
const FALLBACK_CONFIDENCE = 0.51;
const MIN_STATEMENT_CUE_COUNT = 2;

/** In a sentence that offers a discount, only the term marked as net is the due date. */
function isDiscountTerm({ segment, label }: LabelledMention<unknown, 'date'>): boolean {
  if (!hasKeyword(segment, 'date', 'discount') && !includesKind(label.preceding, 'discount')) return false;
  const nearest = [label.preceding, label.following].map(
    (keywords) => keywords.find(({ kind }) => kind === 'net' || kind === 'discount')?.kind,
  );
  return nearest[1] === 'discount' ? nearest[0] !== 'net' : !nearest.includes('net');
}

function resolveYear(mention: DateMention, earliestDate: CalendarDate): CalendarDate | undefined {
  const year = Number(earliestDate.slice(0, 4));
  const dates = [year, year + 1].flatMap((candidateYear) => resolveDate(mention, candidateYear) ?? []);
  return dates.find((date) => date >= earliestDate);
}

function scoreRole(mention: DateMention): number {
  if (mention.role === 'deadline') return isPaymentDate(mention) ? UNCERTAIN_CONFIDENCE : 0.53;
  return getSubject(mention.label) === 'payment' ? 0.88 : 0.92;
}

function scoreStatedDate(mention: DateMention, { type, docDate, today }: DueDateContext): DueDateCandidate[] {
  const { role, label, segment } = mention;
  if ((role !== 'due' && role !== 'debit' && role !== 'deadline') || isDiscountTerm(mention)) return [];
  const date =
    mention.date ?? resolveYear(mention, docDate.value ?? addCalendarDays(today, -YEARLESS_LOOKBACK_DAYS));
  if (!date) return [];
  const isImplausible =
    docDate.value !== null &&
    (date < docDate.value || date > addCalendarDays(docDate.value, MAX_PAYMENT_TERM_DAYS));
  const score =
    scoreRole(mention) -
    (isImplausible ? (type === 'invoice' ? 0.35 : 0.5) : 0) -
    (includesKind(label.preceding, 'instalment', 'next') ? 0.2 : 0) -
    (segment.cell.pageIndex > 0 ? 0.07 : 0);
  const confidence =
    mention.date === null && docDate.value === null ? Math.min(score, UNCERTAIN_CONFIDENCE) : score;
  const isDirectDebit = role === 'debit' || hasKeyword(segment, 'date', 'debit');
  return [{ value: date, confidence, region: getRegion(mention), isDirectDebit }];
}

/** Offers a date whose label is unknown if it lies in a bill's usual payment period. */
function scoreUnknownDate(mention: DateMention, { type, docDate }: DueDateContext): DueDateCandidate[] {
  const { role, label, segment, date } = mention;
  if (type !== 'invoice' || date === null || docDate.value === null || isDiscountTerm(mention)) return [];
  const isInPeriod =
    date >= addCalendarDays(docDate.value, USUAL_TERM_DAYS.min) &&
    date <= addCalendarDays(docDate.value, USUAL_TERM_DAYS.max);
  const isAboutAmount =
    role === 'start' &&
    getSubject(label) === undefined &&
    hasKeyword(segment, 'amount', 'generic', 'payable');
  const hasUnknownLabel =
    (role === 'unlabelled' || role === 'generic') && !includesKind(label.preceding, 'term', 'warranty');
  if (!isInPeriod || !(isAboutAmount || hasUnknownLabel)) return [];
  return [
    {
      value: date,
      confidence: FALLBACK_CONFIDENCE,
      region: getRegion(mention),
      isDirectDebit: hasKeyword(segment, 'date', 'debit'),
    },
  ];
}

function scorePaymentTerm(mention: DurationMention, { docDate }: DueDateContext): DueDateCandidate[] {
  const { label, segment, value } = mention;
  if (docDate.value === null || value.unit === 'year' || isDiscountTerm(mention)) return [];
  const keywords = [...label.preceding, ...label.following];
  const subject = getSubject(label);
  const isNet = includesKind(keywords, 'net');
  const isPayment =
    subject === 'due' || subject === 'payment' || subject === 'debit' || (isNet && subject !== 'unrelated');
  const verb = label.following.find(({ kind }) => kind === 'payment');
  // "You have 30 days to pay".
  const precedesPaymentVerb = verb !== undefined && countWords(segment, mention.end, verb.start) <= 2;
  const isTerm =
    isNet ||
    precedesPaymentVerb ||
    includesKind(label.preceding, 'within') ||
    (!segment.isProse && value.unit === 'day') ||
    subject === 'due';
  // A time limit with an unknown verb, or with another noun between it and a payment verb.
  const isLikelyPayment =
    label.preceding[0]?.kind === 'within' &&
    (subject === undefined
      ? hasKeyword(segment, 'amount', 'generic', 'payable', 'grossTotal')
      : label.preceding.at(-1)?.kind === 'payment');
  if (!(isPayment || isLikelyPayment) || !isTerm || label.preceding[0]?.kind === 'after') return [];
  const date = addDuration(docDate.value, value);
  const isEndOfMonth = hasKeyword(segment, 'unit', 'endOfMonth');
  const score = isEndOfMonth || hasKeyword(segment, 'grammar', 'condition') ? UNCERTAIN_CONFIDENCE : 0.82;
  return [
    {
      value: isEndOfMonth ? toCalendarDate(endOfMonth(toLocalDate(date))) : date,
      confidence: Math.min(isPayment ? score : FALLBACK_CONFIDENCE, docDate.confidence),
      region: getRegion(mention),
      isDirectDebit: subject === 'debit',
    },
  ];
}

function findImmediateTerms({ segments }: AnalyzedDocument, { docDate }: DueDateContext): DueDateCandidate[] {
  const { value } = docDate;
  if (value === null) return [];
  return segments.flatMap((segment) =>
    getKeywords(segment, 'status', 'dueImmediately').map((keyword) => ({
      value,
      confidence: 0.52,
      region: getRegion({ ...keyword, segment }),
      isDirectDebit: false,
    })),
  );
}

export function findDueDateCandidates(
  document: AnalyzedDocument,
  context: DueDateContext,
): DueDateCandidate[] {
  // The payment date of a payslip or a bank statement is not the reader's to meet.
  if (context.type === 'other' && countCues(document, 'other') >= MIN_STATEMENT_CUE_COUNT) return [];
  const termPenalty = context.type === 'invoice' ? 0 : 0.2;
  return [
    ...document.dates.flatMap((mention) => scoreStatedDate(mention, context)),
    ...document.dates.flatMap((mention) => scoreUnknownDate(mention, context)),
    ...document.durations
      .flatMap((mention) => scorePaymentTerm(mention, context))
      .map((candidate) => ({ ...candidate, confidence: candidate.confidence - termPenalty })),
    ...findImmediateTerms(document, context),
  ].map((candidate) => ({ ...candidate, confidence: candidate.confidence - PENALTY_BY_TYPE[context.type] }));
}
