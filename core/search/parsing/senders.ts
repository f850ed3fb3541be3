import { toSenderKey } from '@/core/extraction/senderKey';
import type { QueryContext } from '../searchQuery';
import { MONTH, TIME_UNIT } from './calendar';
import { isColouredNoun, readColour, readType } from './keywords';
import { ARTICLE, createPattern, readPast, skipOptional, type Reading } from './reading';
import { isStopWord } from './terms';

const MAX_NAME_WORD_COUNT = 8;
const PREPOSITION = createPattern('(?:(?:sent|issued) )?(?:from|by)|at|with');
const MONTH_NAME = createPattern(MONTH);
/** A sender key ignores these, so at the edge of a name they would be lost to the next filter. */
const CONNECTOR_WORD = /^(?:and|[&<>=~≤≥£€$+-]*)$/i;

type SenderIndex = QueryContext['senderIndex'];

export function createSenderIndex(knownSenders: string[]): SenderIndex {
  const entries = knownSenders.map((sender) => [toSenderKey(sender), sender] as const);
  return new Map(entries.filter(([key]) => key.length > 1));
}

function readName(text: string, senderIndex: SenderIndex): Reading<string> | null {
  const words = text.split(' ', MAX_NAME_WORD_COUNT);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    if (CONNECTOR_WORD.test(words[0] ?? '') || CONNECTOR_WORD.test(words[wordCount - 1] ?? '')) continue;
    const name = words.slice(0, wordCount).join(' ');
    const sender =
      senderIndex.get(toSenderKey(name)) ??
      (/'s$/i.test(name) && senderIndex.get(toSenderKey(name.slice(0, -2))));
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
