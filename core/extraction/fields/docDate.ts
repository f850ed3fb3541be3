import { addCalendarDays, type CalendarDate } from '@/models/calendarDate';
import type { DocumentType } from '@/models/document';
import type { AnalyzedDocument } from '../analyzeDocument';
import type { Candidate } from '../extraction';
import { getRegion } from '../layout/segments';
import { countWords } from '../text/keywords';
import { resolveDate, type DateMention } from '../values/dateRoles';

const TIME_PATTERN = /\b[012]?\d[:h][0-5]\d/;
/** "Bath, " or "Elsterfeld, den " before a date. */
const PLACE_PATTERN = /(^|\. )\p{Lu}[\p{L} .'’()/-]{1,40}, ?(\p{Ll}{1,3} )?$/u;
/** Some bills are dated a few days ahead. */
const MAX_DAYS_AHEAD = 31;
const SWAPPED_ORDER_CONFIDENCE = 0.3;

function scoreUnlabelled({ segment, start, end }: DateMention, type: DocumentType | null): number {
  const hasTime = [segment, segment.left, segment.right].some(
    (other) => other && TIME_PATTERN.test(other.text),
  );
  if (type === 'receipt') return hasTime ? 0.86 : segment.isProse ? 0.5 : 0.75;
  const isAtEnd = countWords(segment, end) === 0;
  if (isAtEnd && PLACE_PATTERN.test(segment.text.slice(0, start))) return 0.84;
  if (segment.isProse) return type === 'certificate' ? 0.52 : 0.4;
  if (!isAtEnd || countWords(segment, 0, start) > 0) return 0.55;
  const isTableRow = segment.right !== undefined && (segment.left ?? segment.right.right) !== undefined;
  return isTableRow ? 0.45 : segment.left ? 0.66 : 0.8;
}

function scoreRole(mention: DateMention, type: DocumentType | null): number {
  const { role, label, segment } = mention;
  switch (role) {
    case 'issue':
      return segment.isProse ? 0.8 : 0.95;
    case 'generic': {
      const isColumnHeader =
        label.position === 'above' && /\d\d/.test(segment.below?.text ?? '') && segment.right;
      return isColumnHeader || segment.isProse ? 0.6 : label.wordCount > 1 ? 0.76 : 0.88;
    }
    case 'unlabelled':
      return scoreUnlabelled(mention, type);
    case 'inspection':
      return type === 'certificate' ? 0.78 : 0.35;
    case 'purchase':
      return type === 'warranty' || type === 'receipt' ? 0.65 : 0.52;
    case 'paid':
      return type === 'receipt' ? 0.78 : 0.3;
    case 'delivery':
      return type === 'warranty' || type === 'certificate' ? 0.56 : 0.35;
    case 'start':
      return type === 'contract' ? 0.54 : 0.3;
    default:
      return type === 'receipt' && role === 'unrelated' && !segment.isProse ? 0.55 : 0;
  }
}

export function findDocDateCandidates(
  { dates }: AnalyzedDocument,
  type: DocumentType | null,
  today: CalendarDate,
): Candidate<CalendarDate>[] {
  const latestDate = addCalendarDays(today, MAX_DAYS_AHEAD);
  return dates.flatMap((mention) => {
    const { date, value, segment, isDayFirst } = mention;
    if (date === null || value.year === null) return [];
    const positionPenalty = (segment.cell.pageIndex === 0 ? 0 : 0.03) + segment.rowFraction * 0.01;
    const confidence = scoreRole(mention, type) - positionPenalty - (date > latestDate ? 0.25 : 0);
    const candidate = { value: date, confidence, region: getRegion(mention) };
    const swappedDate =
      value.separator === '/' && resolveDate({ value, isDayFirst: !isDayFirst }, value.year);
    return swappedDate && confidence > 0.7
      ? [candidate, { ...candidate, value: swappedDate, confidence: SWAPPED_ORDER_CONFIDENCE }]
      : [candidate];
  });
}
