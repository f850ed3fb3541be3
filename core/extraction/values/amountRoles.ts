import { labelMentions, type Label } from '../layout/labels';
import type { Mention, Segment } from '../layout/segments';
import { includesKind, type Keyword, type Kind } from '../text/keywords';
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

function getKeywordRole(keywords: Keyword<'amount'>[]): AmountRole | undefined {
  const isInclusive = includesKind(keywords, 'inclusive');
  const kinds = keywords
    .map(({ kind }) => kind)
    .filter((kind) => !isInclusive || (kind !== 'tax' && kind !== 'subtotal'));
  const role = ROLE_PRECEDENCE.find((kind) => kinds.includes(kind));
  if (!isInclusive || !includesKind(keywords, 'tax')) return role;
  if (role === 'total' || (role === undefined && includesKind(keywords, 'subtotal'))) return 'grossTotal';
  return role ?? 'tax';
}

function getRole({ label, segment, start, end }: Omit<AmountMention, 'role'>): AmountRole {
  const preceding = label.preceding.filter(
    (keyword) => !segment.isProse || start - keyword.end <= MAX_PROSE_DISTANCE,
  );
  const role = getKeywordRole(preceding);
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
