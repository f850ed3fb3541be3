import type { QueryContext } from '../searchQuery';
import { toSpelling } from '../spelling';
import { MONTH, TIME_UNIT } from './calendar';
import { isColouredNoun, readColour, readType } from './keywords';
import { ARTICLE, createPattern, readPast, skipOptional, type Reading } from './reading';
import { isStopWord } from './terms';

const MAX_NAME_WORD_COUNT = 8;
const PREPOSITION = createPattern('(?:(?:sent|issued) )?(?:from|by)|at|with');
const MONTH_NAME = createPattern(MONTH);
const OMITTED_WORDS =
  /^the |'s\b|\b(?:and|gmbh|mbh|ag|kg|ug|se|e\.? ?v|inc|ltd|limited|llc|llp|plc|b\.?v|n\.?v|s\.?a|sas|sarl|s\.?l|s\.?r\.?l|s\.?p\.?a|sdn|bhd|co|corp)\b/g;

/** A name's key ignores case, accents, punctuation, spacing, "and" and the legal form. */
function toNameKeys(name: string): string[] {
  const lowerCaseName = name.toLowerCase().replaceAll('’', "'");
  const variants = new Set([lowerCaseName, lowerCaseName.replaceAll("'", '')]);
  return [...variants].map((variant) =>
    toSpelling(variant.replace(OMITTED_WORDS, '').replace(/[^\p{L}\p{N}]/gu, '')),
  );
}

type SenderIndex = QueryContext['senderIndex'];

export function createSenderIndex(knownSenders: string[]): SenderIndex {
  const index: SenderIndex = new Map();
  for (const sender of knownSenders) {
    for (const key of toNameKeys(sender)) if (key.length > 1) index.set(key, sender);
  }
  return index;
}

function readName(text: string, senderIndex: SenderIndex): Reading<string> | null {
  const words = text.split(' ', MAX_NAME_WORD_COUNT);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const name = words.slice(0, wordCount).join(' ');
    if (/^(?:and|&) | (?:and|&)$/i.test(name)) continue;
    const sender = toNameKeys(name)
      .map((key) => senderIndex.get(key))
      .find(Boolean);
    if (sender) return { value: sender, rest: text.slice(name.length + 1) };
  }
  return null;
}

/**
 * A one-word name can also be an ordinary word. It is read as that in "orange letter", "from May", "next month" and
 * "show me", and as the sender in "Orange bills", "from Next" and "Next receipts".
 */
function isOrdinaryWord(text: string, name: Reading<string>, hasPreposition: boolean): boolean {
  const phrase = skipOptional(ARTICLE, text);
  const word = phrase.slice(0, phrase.length - name.rest.length).trim();
  if (word.includes(' ')) return false;
  if (readColour(word)) return !hasPreposition && isColouredNoun(phrase);
  if (MONTH_NAME.test(word) || readType(word) || TIME_UNIT.test(name.rest)) return true;
  return isStopWord(word) && (MONTH_NAME.test(name.rest) || !(hasPreposition || readType(name.rest)));
}

export function readSender(text: string, senderIndex: SenderIndex): Reading<string> | null {
  const name = readName(text, senderIndex);
  if (name) return isOrdinaryWord(text, name, false) ? null : name;
  const nameText = readPast(PREPOSITION, text);
  const introducedName = nameText === null ? null : readName(nameText, senderIndex);
  return nameText && introducedName && !isOrdinaryWord(nameText, introducedName, true)
    ? introducedName
    : null;
}
