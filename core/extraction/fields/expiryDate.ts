import { addCalendarDays, type CalendarDate } from '@/models/calendarDate';
import type { DocumentType } from '@/models/document';
import type { AnalyzedDocument } from '../analyzeDocument';
import type { Candidate, Duration } from '../extraction';
import { getRegion } from '../layout/segments';
import { countWords, hasKeyword, includesKind } from '../text/keywords';
import { getSubject, type DateMention, type DateRole } from '../values/dateRoles';
import { addDuration, type DurationMention } from '../values/durations';

interface ExpiryContext {
  type: DocumentType;
  docDate: CalendarDate | null;
}

const EXPIRING_TYPES: DocumentType[] = ['policy', 'contract', 'warranty', 'certificate'];
const ANCHOR_ROLES = ['start', 'purchase', 'delivery', 'inspection'] as const;
/** Below the threshold, so that a monthly bill offers its contract's end but adds no deadline by itself. */
const OFFERED_CONFIDENCE = 0.4;
/** For a distant date or a term whose label is unknown. */
const FALLBACK_CONFIDENCE = 0.51;
const MIN_TERM_DAYS = 90;
const MAX_START_DELAY_DAYS = 90;

function scoreStatedDate(
  { role, label, segment, date }: DateMention,
  { type, docDate }: ExpiryContext,
): number {
  const isWarranty = includesKind(label.preceding, 'warranty');
  if (!EXPIRING_TYPES.includes(type)) return role === 'end' ? (isWarranty ? 0.7 : OFFERED_CONFIDENCE) : 0;
  // "Scadenza", "vencimiento" and "échéance" mean both the due date and the expiry date.
  const isDistant = date !== null && docDate !== null && date > addCalendarDays(docDate, 200);
  const scores: Partial<Record<DateRole, number>> = {
    end: includesKind(label.preceding, 'unrelated') ? (type === 'policy' ? 0.6 : 0.45) : 0.92,
    periodEnd: type === 'policy' ? 0.84 : 0.6,
    deadline: type === 'certificate' || type === 'warranty' ? 0.6 : segment.isProse ? 0.4 : 0.7,
    nextInspection: type === 'certificate' ? 0.85 : 0.3,
    unlabelled: isDistant ? FALLBACK_CONFIDENCE : 0,
    generic: isDistant ? FALLBACK_CONFIDENCE : 0,
    due: isDistant ? 0.75 : type === 'warranty' || type === 'certificate' ? 0.55 : 0,
  };
  return (scores[role] ?? 0) - (segment.cell.pageIndex > 0 ? 0.07 : 0);
}

type Anchors = Map<DateRole, CalendarDate>;

/** Returns the first date of each role. In a contract or policy, an unlabelled date soon after its own is the start. */
function findAnchors(dates: DateMention[], { type, docDate }: ExpiryContext): Anchors {
  const anchors: Anchors = new Map();
  for (const { role, date } of dates) if (date !== null && !anchors.has(role)) anchors.set(role, date);
  if (anchors.has('start') || docDate === null || (type !== 'contract' && type !== 'policy')) return anchors;
  const latestStart = addCalendarDays(docDate, MAX_START_DELAY_DAYS);
  const start = dates.find(
    ({ role, date }) =>
      (role === 'unlabelled' || role === 'generic') && date !== null && date > docDate && date <= latestStart,
  )?.date;
  return start ? anchors.set('start', start) : anchors;
}

/** In "Your order comes with a 2 year warranty", the noun after the duration outranks a distant keyword. */
function getDurationSubject({ label, segment, start, end }: DurationMention) {
  const [previous] = label.preceding;
  const [next] = label.following;
  const isNamedAfter = next?.kind === 'warranty' && countWords(segment, end, next.start) === 0;
  const isNamedBefore = previous?.kind === 'unrelated' && countWords(label.source, previous.end, start) === 0;
  return isNamedAfter && !isNamedBefore ? next.kind : getSubject(label);
}

/** A shorter duration is as likely a notice period or an introductory offer. */
function isLongTerm({ count, unit }: Duration): boolean {
  return unit === 'year' || (unit === 'month' && count >= 12);
}

function scoreDuration(
  mention: DurationMention,
  anchors: Anchors,
  context: ExpiryContext,
): Candidate<CalendarDate>[] {
  const { label, segment, value } = mention;
  const { type, docDate } = context;
  const keywords = [...label.preceding, ...label.following];
  const subject = getDurationSubject(mention);
  const isWarranty =
    includesKind(keywords, 'warranty') ||
    (type === 'warranty' &&
      (hasKeyword(segment, 'date', 'warranty', 'term') ||
        includesKind(label.following, 'purchase', 'delivery') ||
        !segment.isProse));
  const hasUnknownLabel = subject === undefined || subject === 'start';
  const isUnlabelledTerm =
    hasUnknownLabel &&
    (includesKind(label.following, 'from', 'start') || (type === 'contract' && isLongTerm(value)));
  const isTerm = (subject === 'term' || isUnlabelledTerm) && EXPIRING_TYPES.includes(type);
  const namedRole = ANCHOR_ROLES.find((role) => includesKind(label.following, role) && anchors.has(role));
  const isTimeLimit = label.preceding[0]?.kind === 'within';
  if (
    subject === 'notice' ||
    subject === 'unrelated' ||
    !(isWarranty || isTerm) ||
    (isTimeLimit && type !== 'warranty')
  )
    return [];
  const defaultRoles: DateRole[] = type === 'policy' || type === 'contract' ? ['start'] : [...ANCHOR_ROLES];
  const role = namedRole ?? defaultRoles.find((defaultRole) => anchors.has(defaultRole));
  const anchor = (role && anchors.get(role)) ?? docDate;
  if (anchor === null) return [];
  const anniversary = addDuration(anchor, value);
  if (anniversary < addCalendarDays(anchor, MIN_TERM_DAYS)) return [];
  const isRenewalTerm =
    hasKeyword(segment, 'status', 'renewal') && segment.isProse && !includesKind(label.preceding, 'term');
  const isOwnTerm = EXPIRING_TYPES.includes(type) && isWarranty === (type === 'warranty');
  const ownTermScore = namedRole ? 0.82 : role ? 0.74 : 0.6;
  const labelledScore = isOwnTerm ? ownTermScore : 0.55;
  const score = isUnlabelledTerm && !isWarranty ? FALLBACK_CONFIDENCE : labelledScore;
  return [
    {
      // A term includes its start date, whereas a period after an event starts on the next day.
      value: role === 'start' ? addCalendarDays(anniversary, -1) : anniversary,
      confidence: score - (isRenewalTerm || isTimeLimit ? 0.2 : 0),
      region: getRegion(mention),
    },
  ];
}

export function findExpiryDateCandidates(
  { dates, durations }: AnalyzedDocument,
  context: ExpiryContext,
): Candidate<CalendarDate>[] {
  const anchors = findAnchors(dates, context);
  const startDate = anchors.get('start');
  const statedDates = dates.flatMap((mention) => {
    const { date } = mention;
    if (date === null || (context.docDate !== null && date <= context.docDate)) return [];
    // A renewal offer also states the end of the old term, on which the new one starts.
    const isOldTermEnd = startDate !== undefined && date <= startDate;
    const confidence = scoreStatedDate(mention, context) - (isOldTermEnd ? 0.15 : 0);
    return [{ value: date, confidence, region: getRegion(mention) }];
  });
  return [...statedDates, ...durations.flatMap((mention) => scoreDuration(mention, anchors, context))];
}
