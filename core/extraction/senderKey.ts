import { foldText } from './text/tokens';
import { VOCABULARIES } from './vocabulary';

function listLegalForms(): string[] {
  const phrases = VOCABULARIES.flatMap(({ keywords: { party } }) =>
    `${party.legalForm},${party.ambiguousLegalForm}`.split(','),
  );
  return phrases.map((phrase) => foldText(phrase).replace(/[^a-z]/g, ''));
}

const IGNORED_WORDS = new Set(['the', 'and', 'und', ...listLegalForms()]);

/** Returns the words that identify a name: no legal form, accents or punctuation, and one spelling of an umlaut. */
export function listNameWords(name: string): string[] {
  const words =
    foldText(name)
      .replace(/[.'’/]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const significantWords = words.filter((word) => !IGNORED_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).map((word) =>
    word.replace(/ii/g, 'u').replace(/([aou])e/g, '$1'),
  );
}

/** Returns the key that spelling variants of a sender's name share. */
export function toSenderKey(sender: string): string {
  return listNameWords(sender).join('');
}
