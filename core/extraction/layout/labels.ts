import { countWords, getKeywords, type Group, type Keyword } from '../text/keywords';
import { containsSpan, type Span } from '../text/tokens';
import { getRegion, type Mention, type Segment } from './segments';

/** The keywords that describe a value, nearest first. */
export interface Label<G extends Group> {
  preceding: Keyword<G>[];
  /** Later in the value's own sentence or cell. */
  following: Keyword<G>[];
  /** The segment that holds `preceding`. */
  source: Segment;
  position: 'inline' | 'left' | 'above';
  /** Words in the text that `preceding` was taken from. */
  wordCount: number;
}

export interface LabelledMention<Value, G extends Group> extends Mention<Value> {
  label: Label<G>;
}

type MentionIndex = Map<Segment, Span[]>;
type PrecedingLabel<G extends Group> = Omit<Label<G>, 'following'>;

/** A currency or a quantity between a label and its value. */
const FILLER_CELL_PATTERN = /^(\W{0,2}[A-Z]{2,3}\W{0,3}|\d{1,5} ?\p{L}{1,5}\.?)$/u;
/** The end of "Bath, " or "Elsterfeld, den " before a date. */
const PLACE_SUFFIX_PATTERN = /, (\p{Ll}{1,3} )?$/u;
const MAX_LEFT_CELL_COUNT = 6;
/** A cell may hold a time or a currency besides its value and still take its label from a neighbour. */
const MAX_OWN_WORD_COUNT = 2;
const MIN_JOINED_HEADER_WORD_COUNT = 3;

/** Kinds that qualify a label but are not one. */
export const PREPOSITION_KINDS = ['on', 'from', 'until', 'within', 'after', 'dated', 'net'];

function hasSubjectKeyword(keywords: { kind: string }[]): boolean {
  return keywords.some(({ kind }) => !PREPOSITION_KINDS.includes(kind));
}

function selectKeywords<G extends Group>(segment: Segment, group: G, span: Span): Keyword<G>[] {
  return getKeywords(segment, group).filter((keyword) => containsSpan(span, keyword));
}

/** Returns the text before `end`, back to the previous value. Values in a run share the first one's label. */
function readBackwards<G extends Group>(source: Segment, group: G, end: number, index: MentionIndex) {
  const span = { start: 0, end };
  for (const mention of (index.get(source) ?? []).filter((other) => other.end <= end).reverse()) {
    if (countWords(source, mention.end, span.end) > 0) {
      span.start = mention.end;
      break;
    }
    span.end = mention.start;
  }
  const preceding = selectKeywords(source, group, span).reverse();
  return { source, preceding, wordCount: countWords(source, span.start, span.end) };
}

/** A label that is only a preposition, such as "from:", continues the line above it. */
function extendWrappedLabel<G extends Group>(label: Omit<PrecedingLabel<G>, 'position'>, group: G) {
  const { above } = label.source;
  if (!above || hasSubjectKeyword(label.preceding) || label.preceding[0]?.start !== 0) return label;
  return { ...label, preceding: [...label.preceding, ...[...getKeywords(above, group)].reverse()] };
}

function findLeftLabel<G extends Group>(
  segment: Segment,
  group: G,
  index: MentionIndex,
): PrecedingLabel<G> | null {
  let source = segment.left;
  for (let count = 0; source && count < MAX_LEFT_CELL_COUNT; count++, source = source.left) {
    const label = readBackwards(source, group, source.text.length, index);
    // Amounts in a row share its label, whereas each date in a row has its own.
    if (group === 'date' && source.text.length - (index.get(source)?.at(-1)?.end ?? -Infinity) < 3)
      return null;
    const isSentence = source.isProse && (source.parts.length > 1 || source.text.endsWith('.'));
    const isCompletePair = /: ?\p{Lu}\p{Ll}/u.test(source.text);
    if (label.preceding.length > 0)
      return isSentence || isCompletePair ? null : { ...extendWrappedLabel(label, group), position: 'left' };
    const isFiller = label.wordCount === 0 || FILLER_CELL_PATTERN.test(source.text);
    if (!isFiller) return null;
  }
  return null;
}

function getCentreX(segment: Segment, { start, end }: Span): number {
  const { x, width } = getRegion({ segment, start, end });
  return x + width / 2;
}

/** Selects the value's own keyword from a header row that arrived as one line. */
function selectColumnKeyword<G extends Group>(
  mention: Mention<unknown>,
  header: Segment,
  group: G,
  values: Span[],
) {
  // In "Invoice date Due date", the phrase "date due" spans two columns.
  const keywords = getKeywords(header, group).reduce<Keyword<G>[]>(
    (kept, keyword) => (keyword.start < (kept.at(-1)?.end ?? 0) ? kept : [...kept, keyword]),
    [],
  );
  const getDistance = (keyword: Span) =>
    Math.abs(getCentreX(header, keyword) - getCentreX(mention.segment, mention));
  const keyword =
    keywords.length === values.length
      ? keywords[values.indexOf(mention)]
      : [...keywords].sort((first, second) => getDistance(first) - getDistance(second))[0];
  return keyword ? [keyword] : [];
}

function findLabelAbove<G extends Group>(
  mention: Mention<unknown>,
  group: G,
  index: MentionIndex,
): PrecedingLabel<G> | null {
  const { segment } = mention;
  const source = segment.above;
  if (!source || index.has(source) || (source.isProse && source.text.endsWith('.'))) return null;
  if (source.right && index.has(source.right) && !segment.right) return null;
  const label = readBackwards(source, group, source.text.length, index);
  const isJoinedRow =
    label.wordCount >= MIN_JOINED_HEADER_WORD_COUNT &&
    segment.text.length > 1.8 * (mention.end - mention.start);
  const preceding = isJoinedRow
    ? selectColumnKeyword(mention, source, group, index.get(segment) ?? [])
    : label.preceding;
  const isLabel = hasSubjectKeyword(preceding) || (preceding.length > 0 && label.wordCount === 1);
  return isLabel ? { ...label, preceding, position: 'above' } : null;
}

/** A long text to the left is more likely another column than a label. */
function findNeighbourLabel<G extends Group>(mention: Mention<unknown>, group: G, index: MentionIndex) {
  const left = findLeftLabel(mention.segment, group, index);
  const isDoubtful = left === null || (group === 'date' && left.wordCount > left.preceding.length + 2);
  return (isDoubtful ? findLabelAbove(mention, group, index) : null) ?? left;
}

/** Pairs each value with the keywords of `group` in its own sentence, to its left, or above it. */
export function labelMentions<M extends Mention<unknown>, G extends Group>(
  mentions: M[],
  group: G,
): (M & { label: Label<G> })[] {
  const index: MentionIndex = new Map();
  for (const mention of mentions)
    index.set(mention.segment, [...(index.get(mention.segment) ?? []), mention]);
  return mentions.map((mention) => {
    const { segment, start, end } = mention;
    const nextStart = index.get(segment)?.find((other) => other.start >= end)?.start ?? segment.text.length;
    const following = selectKeywords(segment, group, { start: end, end: nextStart });
    const inline = { ...readBackwards(segment, group, start, index), position: 'inline' as const };
    const followsPlaceName = PLACE_SUFFIX_PATTERN.test(segment.text.slice(Math.max(0, start - 6), start));
    const isBare = !segment.isProse && !followsPlaceName && inline.wordCount <= MAX_OWN_WORD_COUNT;

    const outer =
      isBare && !hasSubjectKeyword(inline.preceding) ? findNeighbourLabel(mention, group, index) : null;
    const label = outer ? { ...outer, preceding: [...inline.preceding, ...outer.preceding] } : inline;
    return { ...mention, label: { ...label, following } };
  });
}
