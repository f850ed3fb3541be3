import type { CalendarDate } from '@/models/calendarDate';
import { labelMentions, PREPOSITION_KINDS, type Label, type LabelledMention } from '../layout/labels';
import type { Mention, Segment } from '../layout/segments';
import { countWords, getKeywords, hasKeyword, includesKind, type Kind } from '../text/keywords';
import { isDayFirstDocument } from './dateOrder';
import { findDates, toDate, type DateParts } from './dates';

export type DateRole =
  | 'issue'
  | 'generic'
  | 'dated'
  | 'unlabelled'
  | 'due'
  | 'debit'
  | 'paid'
  | 'start'
  | 'end'
  | 'periodEnd'
  | 'deadline'
  | 'nextInspection'
  | 'notice'
  | 'purchase'
  | 'delivery'
  | 'inspection'
  | 'unrelated';

export interface DateMention extends LabelledMention<DateParts, 'date'> {
  role: DateRole;
  isDayFirst: boolean;
  /** Null if the text omits the year. */
  date: CalendarDate | null;
}

type LabelledDate = LabelledMention<DateParts, 'date'>;

const QUALIFIER_KINDS = [...PREPOSITION_KINDS, 'generic', 'next', 'instalment', 'discount'];
/** The role of a period's last date, by the subject of the period's label. */
const RANGE_END_ROLES: Partial<Record<Kind<'date'>, DateRole>> = {
  term: 'end',
  warranty: 'end',
  payment: 'due',
  issue: 'issue',
};
/** In characters. */
const MAX_PREPOSITION_GAP = 12;
const MAX_RANGE_GAP = 36;
const MAX_TITLE_WORD_COUNT = 7;
const MONEY_PATTERN = /\d[.,]\d\d(?![.,]?\d)/;

/** Returns the kind of the nearest keyword that says what a date or duration is about. */
export function getSubject({ preceding, following }: Label<'date'>): Kind<'date'> | undefined {
  return [...preceding, ...following].find(({ kind }) => !QUALIFIER_KINDS.includes(kind))?.kind;
}

function getPreposition({ label, start }: LabelledDate): Kind<'date'> | undefined {
  const [nearest] = label.preceding;
  const isAdjacent = nearest && (label.position !== 'inline' || start - nearest.end <= MAX_PREPOSITION_GAP);
  return isAdjacent && PREPOSITION_KINDS.includes(nearest.kind) ? nearest.kind : undefined;
}

function isRange(first?: Mention<DateParts>, second?: Mention<DateParts>): boolean {
  if (!first || !second || first.segment !== second.segment || second.start - first.end > MAX_RANGE_GAP)
    return false;
  const { segment } = first;
  if (/^\.? ?[-–—] ?$/.test(segment.text.slice(first.end, second.start))) return true;
  const isBetween = ({ start, end }: { start: number; end: number }) =>
    start >= first.end && end <= second.start;
  return (
    getKeywords(segment, 'grammar', 'range').some(isBetween) &&
    countWords(segment, first.end, second.start) <= 4 &&
    !getKeywords(segment, 'date', 'due', 'payment', 'notice', 'net').some(isBetween)
  );
}

/** "Rechnung 12 vom 3.1.2027" dates the document; "Ihr Antrag vom" or a sentence refers to another one. */
function getDatedRole({ segment, label }: LabelledDate): DateRole {
  const subject = getSubject({ ...label, following: [] });
  if (subject === 'issue') return 'issue';
  if (subject === 'term' || subject === 'start') return hasKeyword(segment, 'heading') ? 'dated' : 'start';
  if (subject === 'purchase' || subject === 'delivery' || subject === 'inspection') return subject;
  if (subject === 'unrelated' || countWords(segment) > MAX_TITLE_WORD_COUNT) return 'unrelated';
  return hasKeyword(label.source, 'heading') || label.wordCount === 1 ? 'dated' : 'unlabelled';
}

function getRole(mention: LabelledDate): DateRole {
  const { label, segment } = mention;
  const preposition = getPreposition(mention);
  const hasOwnLabel = includesKind(label.preceding, 'generic') && !segment.isProse;
  const subject = getSubject(hasOwnLabel ? { ...label, following: [] } : label);
  if (preposition === 'after') return 'unrelated';
  // The first words of a short label decide: "Date of this notice" is not about giving notice.
  const isShortLabel = !preposition && !segment.isProse && label.wordCount <= 4;
  const firstKind = label.preceding.at(-1)?.kind;
  if (isShortLabel && firstKind === 'issue' && subject !== 'due') return 'issue';
  // Likewise in "Start of cover" and "Expiry of the test".
  const namesPeriod = subject === 'term' || subject === 'warranty' || subject === 'inspection';
  if (!preposition && !segment.isProse && namesPeriod && (firstKind === 'start' || firstKind === 'end'))
    return firstKind;
  if (preposition === 'dated' && !['due', 'debit', 'end'].includes(subject ?? ''))
    return getDatedRole(mention);
  if (includesKind(label.preceding, 'next')) {
    if (includesKind(label.preceding, 'inspection')) return 'nextInspection';
    if (subject !== 'debit' && subject !== 'end' && subject !== 'due') return 'unrelated';
  }
  switch (subject) {
    case undefined:
      if (preposition === 'from') return 'start';
      if (preposition === 'until') return includesKind(label.preceding, 'net') ? 'due' : 'deadline';
      return includesKind(label.preceding, 'generic') ? 'generic' : 'unlabelled';
    case 'term':
    case 'warranty':
    case 'start':
      if (preposition === 'until') return 'end';
      return subject === 'start' || preposition === 'from' ? 'start' : 'unlabelled';
    case 'payment':
      return preposition === 'from' ? 'unrelated' : 'due';
    case 'paid':
      return preposition === 'until' ? 'due' : 'paid';
    case 'issue':
    case 'due':
    case 'debit':
    case 'end':
    case 'notice':
    case 'purchase':
    case 'delivery':
      return subject;
    case 'inspection':
      return preposition === 'until' ? 'nextInspection' : subject;
    default:
      // In "Pay the service charge by 1 May", the nearest keyword is not the subject.
      return preposition === 'until' && includesKind(label.preceding, 'payment', 'due', 'debit')
        ? 'deadline'
        : 'unrelated';
  }
}

/** True for a due date, a debit, and a deadline beside a payment verb or a sum of money. */
export function isPaymentDate({ role, label, segment }: DateMention): boolean {
  if (role !== 'deadline') return role === 'due' || role === 'debit';
  return (
    includesKind(label.preceding, 'payment', 'due', 'debit') ||
    (segment.isProse && MONEY_PATTERN.test(segment.text))
  );
}

/** A numeric date that does not exist in the document's order is read in the other order. */
export function resolveDate({ value, isDayFirst }: Pick<DateMention, 'value' | 'isDayFirst'>, year: number) {
  if (value.separator === null) return toDate(value, year, true);
  return toDate(value, year, isDayFirst) ?? toDate(value, year, !isDayFirst);
}

/** Returns every date of the document with the role that its label gives it. */
export function findDateMentions(segments: Segment[], locale: string): DateMention[] {
  const mentions = labelMentions(segments.flatMap(findDates), 'date');
  const isDayFirst = isDayFirstDocument(
    segments,
    mentions.map(({ value }) => value),
    locale,
  );
  return mentions.map((mention, index) => {
    const { value } = mention;
    const previous = mentions[index - 1];
    const date = value.year === null ? null : resolveDate({ value, isDayFirst }, value.year);
    if (previous && isRange(previous, mention)) {
      const subject = getSubject({ ...previous.label, following: [] });
      const role = (subject && RANGE_END_ROLES[subject]) ?? 'periodEnd';
      return { ...mention, label: previous.label, isDayFirst, date, role };
    }
    return {
      ...mention,
      isDayFirst,
      date,
      role: isRange(mention, mentions[index + 1]) ? 'start' : getRole(mention),
    };
  });
}
