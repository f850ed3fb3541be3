import { parseAmountInput } from '@/models/amountInput';
import {
  BELOW_HUNDRED_WORDS,
  parseNumberWords,
  readNumberWords,
  TWO_DIGIT_WORDS,
  UNIT_WORD,
} from './numberWords';
import { createPattern, readByRules, readPast, type Reading, type Rule } from './reading';

export interface QueryMoney {
  hundredths: number;
  currency?: string;
  isSpelledOut: boolean;
}

/** The names of each currency, by the code or symbol that `parseAmountInput` accepts. */
const CURRENCY_NAMES: Record<string, string> = {
  GBP: '£|gbp|pounds?(?: sterling)?|quid',
  EUR: '€|eur|euros?',
  USD: 'usd|us dollars?',
  $: '\\$|dollars?|bucks',
  CHF: 'chf|(?:swiss )?francs?',
  JPY: '¥|jpy|yen',
  INR: '₹|inr|rupees?',
  MYR: 'myr|rm|ringgit',
  CAD: 'cad',
  AUD: 'aud',
  NZD: 'nzd',
};

export const CURRENCY = `(?:${Object.values(CURRENCY_NAMES).join('|')})`;
const DIGITS = `\\d{1,3}(?:[ ']000)+|\\d[\\d.,']*\\d|\\d`;
const CENTS = '(?:cents?|pence|p)';
const CENTS_NAME = createPattern(CENTS);

function resolveCurrency(name: string | undefined, defaultCurrency: string): string | undefined {
  if (name === undefined) return undefined;
  const marker = Object.keys(CURRENCY_NAMES).find((key) =>
    new RegExp(`^(?:${CURRENCY_NAMES[key]})$`).test(name),
  );
  const result = parseAmountInput(`${marker} 1`, defaultCurrency);
  return 'money' in result ? result.money.currency : undefined;
}

/** A two-decimal currency makes `parseAmountInput` read "1,200" and "1.200" as thousands. */
function parseDigits(digits: string): number {
  const result = parseAmountInput(`EUR ${digits}`, 'EUR');
  return 'money' in result ? result.money.amountMinor : NaN;
}

/** Returns the hundredths that `words` state after a decimal point: "five" is 50, "nine nine" is 99. */
function parseDecimalWords(words: string): number {
  const [firstWord = '', secondWord = ''] = words.split(' ');
  const firstValue = parseNumberWords(firstWord);
  return (firstValue < 10 ? firstValue * 10 : firstValue) + parseNumberWords(secondWord);
}

const NUMERAL_RULES: Rule<QueryMoney, string>[] = [
  [createPattern(`(\\d{1,2}) ?${CENTS}`), ([cents]) => ({ hundredths: Number(cents), isSpelledOut: false })],
  [
    createPattern(
      `(?:(${CURRENCY}) ?)?(${DIGITS})(?: ?(k|hundred|thousand|grand|million))?(?: ?(${CURRENCY}))?`,
    ),
    ([prefix, digits = '', multiplier = 'one', suffix], defaultCurrency) => {
      const hundredths = parseDigits(digits) * parseNumberWords(multiplier);
      const currency = resolveCurrency(prefix ?? suffix, defaultCurrency);
      return Number.isSafeInteger(hundredths) ? { hundredths, currency, isSpelledOut: false } : null;
    },
  ],
];

const DECIMAL_RULES: Rule<number, null>[] = [
  [
    createPattern(`point (${BELOW_HUNDRED_WORDS}(?: ${UNIT_WORD})?)`),
    ([words = '']) => parseDecimalWords(words),
  ],
  [
    createPattern(`(?:and )?(\\d{1,2}|${BELOW_HUNDRED_WORDS}) ?${CENTS}`),
    ([cents = '']) => parseNumberWords(cents),
  ],
  [createPattern(`(${TWO_DIGIT_WORDS})`), ([cents = '']) => parseNumberWords(cents)],
];

const CURRENCY_RULES: Rule<string, string>[] = [
  [
    createPattern(`(${CURRENCY})`),
    ([name], defaultCurrency) => resolveCurrency(name, defaultCurrency) ?? null,
  ],
];

/** Reads "fifty", "nineteen ninety-nine euros", "nineteen pounds ninety-nine" and "fifty cents". */
function readSpelledMoney(text: string, defaultCurrency: string): Reading<QueryMoney> | null {
  const units = readNumberWords(text);
  if (!units) return null;
  const afterCents = readPast(CENTS_NAME, units.rest);
  if (afterCents !== null)
    return { value: { hundredths: units.value, isSpelledOut: true }, rest: afterCents };
  const innerCurrency = readByRules(CURRENCY_RULES, units.rest, defaultCurrency);
  const decimals = readByRules(DECIMAL_RULES, (innerCurrency ?? units).rest, null);
  const { rest } = decimals ?? innerCurrency ?? units;
  const finalCurrency = readByRules(CURRENCY_RULES, rest, defaultCurrency);
  const hundredths = units.value * 100 + (decimals?.value ?? 0);
  if (!Number.isSafeInteger(hundredths)) return null;
  return {
    value: { hundredths, currency: (innerCurrency ?? finalCurrency)?.value, isSpelledOut: true },
    rest: finalCurrency?.rest ?? rest,
  };
}

export function readMoney(text: string, defaultCurrency: string): Reading<QueryMoney> | null {
  return readByRules(NUMERAL_RULES, text, defaultCurrency) ?? readSpelledMoney(text, defaultCurrency);
}
