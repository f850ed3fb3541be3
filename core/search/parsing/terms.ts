import { CURRENCY } from './money';

const COLLECTIVE_NOUNS = new Set(
  'all everything anything document documents doc docs paper papers paperwork file files scans stuff things items'.split(
    ' ',
  ),
);

const STOP_WORDS = new Set(
  `a an the my our your me us i i'm i've i'd we you it its it's this that that's these those there any some every each
  something one ones and or but also only just still of for from in on at to by with about regarding concerning
  containing mentioning mentions mention says saying called named titled tagged related relating
  show find search look looking get give list display open see view bring pull fetch need want like
  please thanks thank hey hi ok okay um uh what what's whats which where where's wheres when when's how much many
  is are was were be been do does did have has had got can could would should
  paid pay spend spent bought sent received issued dated saved scanned filed latest recent newest
  over under above below between since before after until during than more less last next`.split(/\s+/),
);

const EDGE_PUNCTUATION = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}\p{M}]+$/gu;
const CURRENCY_WORD = new RegExp(`^${CURRENCY}$`);

/** Returns the lower-case form of `word` without surrounding punctuation. It may be empty. */
function toTerm(word: string): string {
  return word.toLowerCase().replace(EDGE_PUNCTUATION, '');
}

export function isStopWord(word: string): boolean {
  const term = toTerm(word);
  return STOP_WORDS.has(term) || COLLECTIVE_NOUNS.has(term);
}

/** Returns true if `text` has a word such as "everything", which asks for documents without describing them. */
export function hasCollectiveNoun(text: string): boolean {
  return text.split(' ').some((word) => COLLECTIVE_NOUNS.has(toTerm(word)));
}

/**
 * Returns the full-text terms among `words`, each of which is one word or one quoted phrase.
 * A currency beside a number is dropped, because documents write it in other ways.
 */
export function selectTerms(words: string[], { keepsStopWords }: { keepsStopWords: boolean }): string[] {
  const isNumber = (word = '') => /^\d/.test(word);
  const terms = words
    .filter((word) => keepsStopWords || /^".*"$/.test(word) || !isStopWord(word))
    .map((word) => toTerm(word).replace(/'s$/, ''))
    .filter(
      (term, index, all) =>
        term !== '' && !(CURRENCY_WORD.test(term) && (isNumber(all[index - 1]) || isNumber(all[index + 1]))),
    );
  return [...new Set(terms)];
}
