import { addCalendarDays, type CalendarDate } from '@/models/calendarDate';
import type { DocumentType } from '@/models/document';
import type { AnalyzedDocument } from '../analyzeDocument';
import type { Candidate } from '../extraction';
import { getRegion } from '../layout/segments';
import { AMOUNT_CELL_PATTERN } from '../layout/sentences';
import { getMedian } from '../layout/skew';
import { countWords, getKeywords, hasKeyword } from '../text/keywords';
import { overlapsSpan } from '../text/tokens';
import { resolveDate, type DateMention } from '../values/dateRoles';
import { TIME_PATTERN } from '../values/dates';

/** "Bath, " or "Elsterfeld, den " before a date. */
const PLACE_PATTERN = /(^|\. )\p{Lu}[\p{L} .'’()/-]{1,40}, ?(\p{Ll}{1,3} )?$/u;
/** The same after the text of another column, which a text layer can join with it. */
const JOINED_PLACE_PATTERN = /\p{Lu}\p{Ll}+, (\p{Ll}{1,3} )?$/u;
const MAX_PLACE_LENGTH = 30;
/** Some bills are dated a few days ahead. */
const MAX_DAYS_AHEAD = 31;
/** A date that long before the document's other dates is a birth date or the like. */
const MAX_YEARS_BEFORE_MEDIAN = 12;
const SWAPPED_ORDER_CONFIDENCE = 0.3;

function scoreUnlabelled({ segment, start, end }: DateMention, type: DocumentType): number {
  const hasTime = [segment, segment.left, segment.right].some(
    (other) => other && TIME_PATTERN.test(other.text),
  );
  if (type === 'receipt') return hasTime ? 0.86 : segment.isProse ? 0.5 : 0.75;
  const isAtEnd = countWords(segment, end) === 0;
  const textBefore = start === 0 ? `${segment.left?.text ?? ''} ` : segment.text.slice(0, start);
  if (isAtEnd && PLACE_PATTERN.test(textBefore)) return 0.9;
  if (isAtEnd && JOINED_PLACE_PATTERN.test(textBefore.slice(-MAX_PLACE_LENGTH))) return 0.7;
  if (segment.isProse) return type === 'certificate' ? 0.52 : 0.4;
  if (!isAtEnd || countWords(segment, 0, start) > 0) return 0.55;
  const isTableRow = segment.right !== undefined && (segment.left ?? segment.right.right) !== undefined;
  return isTableRow ? (hasTime ? 0.6 : 0.45) : segment.left ? 0.66 : 0.8;
}

function scoreRole(mention: DateMention, type: DocumentType): number {
  const { role, label, segment } = mention;
  switch (role) {
    case 'issue':
      return segment.isProse ? 0.8 : 0.95;
    case 'generic': {
      const isColumnHeader =
        label.position === 'above' && /\d\d/.test(segment.below?.text ?? '') && segment.right;
      return isColumnHeader || segment.isProse ? 0.6 : label.wordCount > 1 ? 0.76 : 0.88;
    }
    case 'dated':
      // "As per quote 12 dated ..." on an invoice dates the quote.
      if (hasKeyword(segment, 'heading') && !hasKeyword(segment, 'heading', type)) return 0.55;
      return label.position === 'above' ? 0.7 : 0.83;
    case 'unlabelled':
      return scoreUnlabelled(mention, type);
    case 'inspection':
      return type === 'certificate' ? 0.78 : 0.35;
    case 'purchase':
      return type === 'warranty' || type === 'receipt' ? 0.65 : 0.52;
    case 'paid':
      return type !== 'receipt' ? 0.3 : segment.isProse ? 0.6 : 0.78;
    // A payslip may state only its payment date.
    case 'due':
      return (type === 'other' || type === 'receipt') && !segment.isProse ? 0.55 : 0;
    case 'delivery':
      return type === 'warranty' || type === 'certificate' ? 0.56 : 0.35;
    case 'start':
      return type === 'contract' ? 0.54 : 0.3;
    default:
      return type === 'receipt' && role !== 'end' && !segment.isProse ? 0.55 : 0;
  }
}

/** A reminder or a credit note quotes the date of the invoice that it is about. */
function isQuotedInvoiceDate({ label, role, segment }: DateMention): boolean {
  const isInvoiceRow = [segment.right, segment.right?.right].some((cell) =>
    AMOUNT_CELL_PATTERN.test(cell?.text ?? ''),
  );
  const ownNames = getKeywords(label.source, 'status', 'reminder', 'creditNote');
  const invoiceWords = [
    ...getKeywords(label.source, 'heading', 'invoice'),
    ...getKeywords(label.source, 'cue', 'invoice'),
  ];
  const namesInvoice = invoiceWords.some((word) => !ownNames.some((other) => overlapsSpan(word, other)));
  return (namesInvoice || isInvoiceRow) && (role === 'issue' || role === 'dated');
}

interface DocDateContext {
  type: DocumentType;
  today: CalendarDate;
  quotesInvoice: boolean;
}

export function findDocDateCandidates(
  { dates }: AnalyzedDocument,
  { type, today, quotesInvoice }: DocDateContext,
): Candidate<CalendarDate>[] {
  const medianYear = getMedian(dates.flatMap(({ value }) => value.year ?? []));
  const latestDate = addCalendarDays(today, MAX_DAYS_AHEAD);
  return dates.flatMap((mention) => {
    const { date, value, segment, isDayFirst } = mention;
    if (date === null || value.year === null) return [];
    const positionPenalty = (segment.cell.pageIndex === 0 ? 0 : 0.03) + segment.rowFraction * 0.01;
    const confidence =
      scoreRole(mention, type) -
      positionPenalty -
      (date > latestDate ? 0.25 : 0) -
      (value.year < medianYear - MAX_YEARS_BEFORE_MEDIAN ? 0.3 : 0) -
      (quotesInvoice && isQuotedInvoiceDate(mention) ? 0.35 : 0);
    const candidate = { value: date, confidence, region: getRegion(mention) };
    const swappedDate =
      value.separator === '/' && resolveDate({ value, isDayFirst: !isDayFirst }, value.year);
    return swappedDate && confidence > 0.7
      ? [candidate, { ...candidate, value: swappedDate, confidence: SWAPPED_ORDER_CONFIDENCE }]
      : [candidate];
  });
}
