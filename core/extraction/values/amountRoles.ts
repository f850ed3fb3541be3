import { labelMentions, type Label } from '../layout/labels';
import type { Mention, Segment } from '../layout/segments';
import { countWords, getKeywords, includesKind, type Keyword, type Kind } from '../text/keywords';
import { findAmounts, type AmountValue } from './amounts';

export type AmountRole = Exclude<Kind<'amount'>, 'inclusive'> | 'unlabelled';

export interface AmountMention extends AmountValue {
  label: Label<'amount'>;
  role: AmountRole;
}

/** A label takes the first of these that it contains: "Total VAT" is a tax and "Total premium" a premium. */
const ROLE_PRECEDENCE = [
  'change',
  'unrelated',
  'subtotal',
  'tax',
  'credit',
  'payable',
  'premium',
  'grossTotal',
  'total',
  'tendered',
  'recurring',
  'price',
  'generic',
] as const;

/** In characters. In a sentence, a keyword further from the value describes something else. */
const MAX_PROSE_DISTANCE = 48;
const MAX_TRAILING_DISTANCE = 36;
const COUNT_PATTERN = /[ (]\d\d? $/;

function getKeywordRole(keywords: Keyword<'amount'>[]): AmountRole | undefined {
  const inclusive = keywords.find(({ kind }) => kind === 'inclusive');
  const isInclusive = inclusive !== undefined;
  // In "Total including delivery", the included item does not describe the amount.
  const isIncludedItem = ({ kind, start }: Keyword<'amount'>) =>
    kind === 'unrelated' &&
    isInclusive &&
    start > inclusive.start &&
    keywords.some((other) => other.start < inclusive.start);
  const kinds = keywords
    .filter((keyword) => !isIncludedItem(keyword))
    .map(({ kind }) => kind)
    .filter((kind) => !isInclusive || (kind !== 'tax' && kind !== 'subtotal'));
  const role = ROLE_PRECEDENCE.find((kind) => kinds.includes(kind));
  if (!isInclusive || !includesKind(keywords, 'tax')) return role;
  if (role === 'total' || (role === undefined && includesKind(keywords, 'subtotal'))) return 'grossTotal';
  return role ?? 'tax';
}

/** True for "£29 a month" and "29 €/mois". */
function precedesPeriod({ label, segment, end }: Omit<AmountMention, 'role'>): boolean {
  const [next] = label.following;
  return (
    (next?.kind === 'recurring' && countWords(segment, end, next.start) === 0) ||
    getKeywords(segment, 'unit', 'week', 'month').some(
      ({ start }) => segment.text.slice(end, start).trim() === '/',
    )
  );
}

function getRole(mention: Omit<AmountMention, 'role'>): AmountRole {
  const { label, segment, start, end } = mention;
  // In "Total 3 items", the noun belongs to the count.
  const isCounted = (keyword: Keyword<'amount'>) =>
    keyword.kind === 'unrelated' &&
    COUNT_PATTERN.test(label.source.text.slice(Math.max(0, keyword.start - 4), keyword.start));
  const preceding = label.preceding.filter(
    (keyword) => !isCounted(keyword) && (!segment.isProse || start - keyword.end <= MAX_PROSE_DISTANCE),
  );
  // In "After your deposit, you owe £20", the amount's own clause decides.
  const clauseStart = segment.isProse ? segment.text.lastIndexOf(', ', start) : -1;
  if (
    clauseStart > 0 &&
    getKeywordRole(preceding.filter((keyword) => keyword.start > clauseStart)) === 'payable'
  )
    return 'payable';
  const role = getKeywordRole(preceding);
  if ((role === undefined || role === 'generic' || role === 'price') && precedesPeriod(mention))
    return 'recurring';
  if (role !== undefined && role !== 'generic') return role;
  const trailingRole = getKeywordRole(
    label.following.filter((keyword) => keyword.start - end <= MAX_TRAILING_DISTANCE),
  );
  const isTrailingLabel =
    trailingRole === 'payable' || trailingRole === 'recurring' || trailingRole === 'credit';
  return isTrailingLabel ? trailingRole : (role ?? 'unlabelled');
}

/** Returns every amount of the document with the role that its label gives it. */
export function findAmountMentions(
  segments: Segment[],
  dates: Mention<unknown>[],
  defaultCurrency: string,
): AmountMention[] {
  const mentions = labelMentions(findAmounts(segments, dates, defaultCurrency), 'amount');
  return mentions.map((mention) => ({ ...mention, role: getRole(mention) }));
}
