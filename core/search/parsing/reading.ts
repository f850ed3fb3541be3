/** A value read from the start of a text, and the text after it. */
export interface Reading<Value> {
  value: Value;
  rest: string;
}

/** `createValue` receives the lower-case capture groups, and returns null to reject the match. */
export type Rule<Value, Context> = [
  pattern: RegExp,
  createValue: (groups: (string | undefined)[], context: Context) => Value | null,
];

const WORD_END = `(?:'s)?[,.;:!?)"]*(?: |$)`;

/** Compiles `source` to match whole words at the start of a text, with the punctuation and space after them. */
export function createPattern(source: string): RegExp {
  return new RegExp(`^(?:${source})${WORD_END}`, 'i');
}

export const ARTICLE = createPattern('the');

/** Returns the text after `pattern`, or null if `text` does not start with it. */
export function readPast(pattern: RegExp, text: string): string | null {
  const match = pattern.exec(text);
  return match && text.slice(match[0].length);
}

export function skipOptional(pattern: RegExp, text: string): string {
  return readPast(pattern, text) ?? text;
}

/** Applies the first rule that matches the start of `text` and yields a value. */
export function readByRules<Value, Context>(
  rules: Rule<Value, Context>[],
  text: string,
  context: Context,
): Reading<Value> | null {
  for (const [pattern, createValue] of rules) {
    const match = pattern.exec(text);
    if (!match) continue;
    const groups = match.slice(1).map((group: string | undefined) => group?.toLowerCase());
    const value = createValue(groups, context);
    if (value !== null) return { value, rest: text.slice(match[0].length) };
  }
  return null;
}

/** Returns a reader of the first key of `phrases` whose regular expression source matches. */
export function createKeywordReader<Key extends string>(phrases: Record<Key, string>) {
  const rules = (Object.keys(phrases) as Key[]).map((key): Rule<Key, null> => [
    createPattern(phrases[key]),
    () => key,
  ]);
  return (text: string) => readByRules(rules, text, null);
}
