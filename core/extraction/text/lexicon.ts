import { VOCABULARIES } from '../vocabulary';
import type { Vocabulary } from '../vocabulary/vocabulary';
import { foldText, mergeConfusableLetters, tokenizeText } from './tokens';

export interface LexiconEntry {
  group: string;
  kind: string;
  vocabulary: Vocabulary;
}

export interface TrieNode {
  entries: LexiconEntry[];
  children: Map<string, TrieNode>;
}

/** The phrases of all languages, indexed by token key. */
export interface Lexicon {
  root: TrieNode;
  prefixes: Map<string, LexiconEntry[]>;
  suffixes: Map<string, LexiconEntry[]>;
}

const UMLAUT_PATTERN = /[äöü]/g;

function addEntry(entries: LexiconEntry[], entry: LexiconEntry): LexiconEntry[] {
  if (!entries.some(({ group, kind }) => group === entry.group && kind === entry.kind)) entries.push(entry);
  return entries;
}

function addPhrase(lexicon: Lexicon, phrase: string, entry: LexiconEntry): void {
  if (phrase.includes('*')) {
    const affixes = phrase.startsWith('*') ? lexicon.suffixes : lexicon.prefixes;
    const affix = mergeConfusableLetters(foldText(phrase.replace('*', '')));
    affixes.set(affix, addEntry(affixes.get(affix) ?? [], entry));
  }
  let node = lexicon.root;
  for (const { key } of tokenizeText(phrase)) {
    const child = node.children.get(key) ?? { entries: [], children: new Map() };
    node.children.set(key, child);
    node = child;
  }
  addEntry(node.entries, entry);
}

/** An umlaut is also typed as "ue", and OCR reads "ü" as "ii". */
function listSpellings(phrase: string): Set<string> {
  const transliteration = phrase.replace(UMLAUT_PATTERN, (umlaut) => `${foldText(umlaut)}e`);
  return new Set([phrase, transliteration, phrase.replace(/ü/g, 'ii')]);
}

function createLexicon(): Lexicon {
  const root = { entries: [], children: new Map() };
  const lexicon: Lexicon = { root, prefixes: new Map(), suffixes: new Map() };
  for (const vocabulary of VOCABULARIES) {
    const month = Object.fromEntries(vocabulary.months.map((names, index) => [index + 1, names]));
    const groups = { ...vocabulary.keywords, month, number: vocabulary.numbers };
    for (const [group, phrasesByKind] of Object.entries(groups)) {
      for (const [kind, phrases] of Object.entries<string>(phrasesByKind)) {
        const spellings = phrases.split(',').flatMap((phrase) => [...listSpellings(phrase.trim())]);
        for (const spelling of spellings.filter(Boolean))
          addPhrase(lexicon, spelling, { group, kind, vocabulary });
      }
    }
  }
  return lexicon;
}

let cachedLexicon: Lexicon | undefined;

/** Built on first use, to keep it out of the app's start. */
export function getLexicon(): Lexicon {
  return (cachedLexicon ??= createLexicon());
}
