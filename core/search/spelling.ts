/**
 * Replacements, in order, that give one spelling to a word's variants after the tokenizer has removed its accents.
 * They are part of the database schema: a change needs a migration that rebuilds `search_spellings`.
 */
export const SPELLING_REPLACEMENTS = Object.entries({
  ß: 'ss',
  æ: 'a',
  œ: 'o',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ﬀ: 'ff',
  ﬁ: 'fi',
  ﬂ: 'fl',
  ﬃ: 'ffi',
  '²': '2',
  '³': '3',
  aa: 'a',
  ae: 'a',
  oe: 'o',
  ue: 'u',
});

const REPLACEMENT_TARGET = new RegExp(SPELLING_REPLACEMENTS.map(([target]) => target).join('|'));

/** Folds lower-case `text` as the unicode61 tokenizer does: only Latin letters lose their accents. */
export function removeAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC');
}

/** Returns the spelling that "köhnlein", "koehnlein" and "kohnlein" share. `word` is lower case. */
export function toSpelling(word: string): string {
  const folded = removeAccents(word);
  if (!REPLACEMENT_TARGET.test(folded)) return folded;
  return SPELLING_REPLACEMENTS.reduce(
    (text, [target, replacement]) => text.replaceAll(target, replacement),
    folded,
  );
}
