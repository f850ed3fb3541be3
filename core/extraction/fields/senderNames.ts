import type { Mention, Segment } from '../layout/segments';
import { countWords, getKeywords, hasKeyword, type Kind } from '../text/keywords';
import { overlapsSpan, type Span } from '../text/tokens';
import { findLegalForms } from './legalForms';

export interface NameMention extends Mention<string> {
  hasLegalForm: boolean;
}

interface Word extends Span {
  text: string;
  /** A label or a heading is never part of a name. A common word, such as "Web", can be inside a legal name. */
  kind: 'capitalised' | 'lowerCase' | 'connector' | 'common' | 'boundary';
}

const MAX_NAME_WORD_COUNT = 8;
const CAPITALISED_PATTERN = /^[("“‘']?(\p{Lu}|\p{Ll}{1,2}['’-]?\p{Lu}|\d{1,3}\p{Lu}\p{L}*$)/u;
const LOWER_CASE_PATTERN = /^\p{Ll}[\p{L}'’-]+,?$/u;
/** An abbreviation this early belongs to a title, as in "Dr. med. dent." */
const MAX_TITLE_OFFSET = 16;
const CLAUSE_END_PATTERN = /[,;:!?]$/;
const LABEL_KINDS: Kind<'party'>[] = [
  'issuerLabel',
  'recipientLabel',
  'thirdPartyLabel',
  'greeting',
  'closing',
];

function splitWords(segment: Segment): Word[] {
  const organisations = getKeywords(segment, 'party', 'organisation');
  const headings = getKeywords(segment, 'heading').filter(
    (heading) => !organisations.some((other) => overlapsSpan(other, heading)),
  );
  const labels = [...getKeywords(segment, 'party', ...LABEL_KINDS), ...headings];
  const connectors = getKeywords(segment, 'grammar', 'nameConnector');
  const commonWords = getKeywords(segment, 'party', 'notName');

  function getKind(text: string, span: Span): Word['kind'] {
    const startsWith = (keyword: Span) => overlapsSpan(keyword, span) && keyword.start <= span.start + 1;
    if (labels.some(startsWith) || /@|\d{3}|:/.test(text)) return 'boundary';
    if (/^[&+]$/.test(text) || connectors.some(({ start, end }) => start === span.start && end === span.end))
      return 'connector';
    if (
      /^\p{Ll}+\.$/u.test(text) &&
      getKeywords(segment, 'grammar', 'abbreviation').some(startsWith) &&
      span.start < MAX_TITLE_OFFSET
    )
      return 'connector';
    const isCapitalised = CAPITALISED_PATTERN.test(text);
    if (commonWords.some(startsWith)) return isCapitalised && !text.endsWith('.') ? 'common' : 'boundary';
    if (isCapitalised) return 'capitalised';
    return LOWER_CASE_PATTERN.test(text) && !segment.isProse ? 'lowerCase' : 'boundary';
  }

  return Array.from(segment.text.matchAll(/\S+/g), ({ 0: text, index }) => {
    const span = { start: index, end: index + text.length };
    return { ...span, text, kind: getKind(text, span) };
  });
}

/** "The" and "La" can start a name; "and" and "de" cannot. */
function canStartName({ kind, text }: Word): boolean {
  return kind === 'capitalised' || kind === 'lowerCase' || (kind === 'connector' && /^[\p{Lu}&]/u.test(text));
}

/** Reads backwards from a legal form to the first word of the name. */
function readLegalName(segment: Segment, words: Word[], form: Span): NameMention[] {
  const formIndex = words.findIndex((word) => word.end > form.start);
  const precedingWords = words.slice(Math.max(0, formIndex - MAX_NAME_WORD_COUNT), formIndex);
  const boundaryIndex = precedingWords.findLastIndex(
    (word, index) =>
      word.kind === 'boundary' ||
      (word.kind === 'lowerCase' && formIndex > 3) ||
      (CLAUSE_END_PATTERN.test(word.text) && index < precedingWords.length - 1),
  );
  const nameWords = precedingWords.slice(boundaryIndex + 1);
  const start = nameWords.find(canStartName)?.start ?? form.start;
  const hasFullStop =
    segment.text[form.end] === '.' &&
    /(\.\p{L}|Inc|Co|Corp)$/u.test(segment.text.slice(form.start, form.end));
  const value = segment.text.slice(start, hasFullStop ? form.end + 1 : form.end);
  const name = { segment, start, end: form.end, value, hasLegalForm: true };

  // A letterhead can wrap before its last words: "THE COFFEE HOUSE" above "& BAKERY LTD".
  const ownWordCount = nameWords.filter((word) => word.start >= start && word.kind !== 'connector').length;
  const isGenericWord =
    ownWordCount === 1 && hasKeyword(segment, 'party', 'organisation') && value === value.toUpperCase();
  const { above } = segment;
  const isLogoText =
    ownWordCount === 1 && [segment, above].every((line) => line && line.cell.fontScale > 1.3);
  const isBelowName =
    start === 0 && above && segment.rowIndex < 6 && /^[\p{L} '’&.-]{3,50}$/u.test(above.text);
  if (isBelowName && (value.startsWith('&') || ownWordCount === 0 || isGenericWord || isLogoText))
    return [{ ...name, value: `${above.text} ${value}` }];
  return ownWordCount === 0 ? [] : [name];
}

/** Splits `words` into runs that could be a name. */
function listWordRuns(words: Word[]): Word[][] {
  const runs: Word[][] = [[]];
  for (const word of words) {
    // A heading in capitals can follow a name in the same line.
    if (/^\p{Lu}{5,}$/u.test(word.text) && /\p{Ll}$/u.test(runs.at(-1)?.at(-1)?.text ?? '')) runs.push([]);
    const run = runs.at(-1) ?? [];
    const isNameWord = word.kind !== 'boundary' && word.kind !== 'common';
    if (isNameWord && (run.length > 0 || canStartName(word))) run.push(word);
    if (!isNameWord || CLAUSE_END_PATTERN.test(word.text)) runs.push([]);
  }
  return runs.filter((run) => run.length > 0 && run.length <= MAX_NAME_WORD_COUNT);
}

/** Returns the runs of words that start the segment, follow an issuer label or name a kind of organisation. */
function readPlainNames(segment: Segment, words: Word[]): NameMention[] {
  const labels = getKeywords(segment, 'party', 'issuerLabel');
  const organisations = getKeywords(segment, 'party', 'organisation');
  return listWordRuns(words).flatMap((run) => {
    const [firstWord] = run;
    const lastWord = run.findLast(({ kind, text }) => kind !== 'connector' || /^\p{Lu}{2}$/u.test(text));
    if (!firstWord || !lastWord) return [];
    const span = { start: firstWord.start, end: lastWord.end };
    const isCandidate =
      countWords(segment, 0, span.start) === 0 ||
      labels.some(({ end }) => end <= span.start && span.start - end <= 3) ||
      (run.length > 1 && organisations.some((organisation) => overlapsSpan(organisation, span)));
    const value = segment.text.slice(span.start, span.end).replace(/^["“‘']|[,;.!]$/g, '');
    // In French and Italian the legal form can come first: "SARL Toitures Morel".
    const hasLegalForm =
      run.length > 1 && getKeywords(segment, 'party', 'legalForm').some(({ start }) => start === span.start);
    return isCandidate || hasLegalForm ? [{ ...span, segment, value, hasLegalForm }] : [];
  });
}

/** Returns every name in `segment` that could be the issuer's. */
export function findNames(segment: Segment): NameMention[] {
  const words = splitWords(segment);
  const legalNames = findLegalForms(segment).flatMap((form) => readLegalName(segment, words, form));
  const plainNames = readPlainNames(segment, words).filter(
    (name) => !legalNames.some((other) => overlapsSpan(other, name)),
  );
  return [...legalNames, ...plainNames].filter(({ value }) => /\p{L}{3}|\p{Lu}&\p{Lu}/u.test(value));
}
