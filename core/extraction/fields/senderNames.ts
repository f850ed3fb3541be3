import type { Mention, Segment } from '../layout/segments';
import { countWords, getKeywords, hasKeyword } from '../text/keywords';
import { containsSpan, overlapsSpan, type Span } from '../text/tokens';
import { findLegalForms } from './legalForms';

export interface NameMention extends Mention<string> {
  hasLegalForm: boolean;
}

interface Word extends Span {
  text: string;
}

const MAX_NAME_WORD_COUNT = 8;
const NAME_WORD_PATTERN = /^\(?(\p{Lu}|\p{Ll}{1,2}['’-]?\p{Lu}|\d{1,3}\p{Lu}\p{L}*$|[&+]$)/u;
const LOWER_CASE_WORD_PATTERN = /^\p{Ll}[\p{L}-]+,?$/u;
const CLAUSE_END_PATTERN = /[,;:!?]$/;

function splitWords({ text }: Segment): Word[] {
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => ({
    text: word,
    start: index,
    end: index + word.length,
  }));
}

/** Decides which words of one segment can be part of a name. */
function createWordTests(segment: Segment) {
  const organisations = getKeywords(segment, 'party', 'organisation');
  const connectors = getKeywords(segment, 'grammar', 'nameConnector');
  const stopWords = [
    ...getKeywords(
      segment,
      'party',
      'notName',
      'issuerLabel',
      'recipientLabel',
      'thirdPartyLabel',
      'greeting',
      'closing',
    ),
    ...getKeywords(segment, 'heading').filter(
      (heading) => !organisations.some((other) => overlapsSpan(other, heading)),
    ),
  ];
  const isConnector = (word: Word) =>
    connectors.some(({ start, end }) => start === word.start && end === word.end);
  const isStopWord = (word: Word) =>
    stopWords.some((stopWord) => overlapsSpan(stopWord, word) && stopWord.start <= word.start + 1) ||
    word.text.includes('@');
  const isNameWord = (word: Word, allowsLowerCase: boolean) =>
    !isStopWord(word) &&
    (NAME_WORD_PATTERN.test(word.text) ||
      isConnector(word) ||
      (allowsLowerCase && LOWER_CASE_WORD_PATTERN.test(word.text))) &&
    !/\d{3}/.test(word.text);
  return { isConnector, isNameWord };
}

function createMention(segment: Segment, start: number, end: number, hasLegalForm: boolean): NameMention {
  const keepsFullStop =
    hasLegalForm &&
    /(\.\p{L}|Inc|Co|Corp)$/u.test(segment.text.slice(start, end)) &&
    segment.text[end] === '.';
  const value = segment.text.slice(start, keepsFullStop ? end + 1 : end);
  return { segment, start, end, hasLegalForm, value: hasLegalForm ? value : value.replace(/[,;:.!]+$/, '') };
}

/** A letterhead can wrap before its last words: "THE COFFEE BEAN" above "& TEA LEAF LTD". */
function prependWrappedLine(name: NameMention, form: Span): NameMention[] {
  const { segment, start } = name;
  const ownWordCount = countWords(segment, start, form.start);
  const isFragment =
    name.value.startsWith('&') ||
    ownWordCount === 0 ||
    (ownWordCount === 1 && hasKeyword(segment, 'party', 'organisation') && /^\p{Lu}+ /u.test(name.value));
  if (!isFragment) return [name];
  const { above } = segment;
  const isContinuation =
    start === 0 && above && segment.rowIndex < 6 && /^[\p{L} '’&.-]{3,50}$/u.test(above.text);
  if (isContinuation) return [{ ...name, value: `${above.text} ${name.value}` }];
  return ownWordCount === 0 ? [] : [name];
}

/** Returns the names that end in a legal form, and those that start the segment or follow an issuer label. */
export function findNames(segment: Segment): NameMention[] {
  const words = splitWords(segment);
  const { isConnector, isNameWord } = createWordTests(segment);
  const isEdgeFiller = (word?: Word) => !!word && isConnector(word) && /^\p{Ll}/u.test(word.text);

  const legalNames = findLegalForms(segment).flatMap((form) => {
    const formIndex = words.findIndex((word) => word.end > form.start);
    let first = formIndex;
    for (
      let word = words[first - 1];
      word && formIndex - first < MAX_NAME_WORD_COUNT;
      word = words[--first - 1]
    ) {
      const endsClause =
        CLAUSE_END_PATTERN.test(word.text) && !(first === formIndex && word.text.endsWith(','));
      if (endsClause || !isNameWord(word, !segment.isProse && formIndex <= 3)) break;
    }
    while (first < formIndex && isEdgeFiller(words[first])) first++;
    return prependWrappedLine(
      createMention(segment, words[first]?.start ?? form.start, form.end, true),
      form,
    );
  });

  const labelEnds = getKeywords(segment, 'party', 'issuerLabel').map(({ end }) => end);
  const plainNames = [0, ...labelEnds].flatMap((offset) => {
    const first = words.findIndex((word) => word.start >= offset && /\p{L}{2}|\p{Lu}\./u.test(word.text));
    const nameWords: Word[] = [];
    for (const word of first < 0 ? [] : words.slice(first, first + MAX_NAME_WORD_COUNT)) {
      if (!isNameWord(word, offset === 0 && !segment.isProse)) break;
      nameWords.push(word);
      if (CLAUSE_END_PATTERN.test(word.text)) break;
    }
    while (isEdgeFiller(nameWords.at(-1))) nameWords.pop();
    const [firstWord, lastWord] = [nameWords[0], nameWords.at(-1)];
    if (!firstWord || !lastWord || lastWord.text.endsWith(':')) return [];
    const name = createMention(segment, firstWord.start, lastWord.end, false);
    return legalNames.some((other) => overlapsSpan(other, name) || containsSpan(name, other)) ? [] : [name];
  });
  return [...legalNames, ...plainNames].filter(({ value }) => /\p{L}{3}|\p{Lu}&\p{Lu}/u.test(value));
}
