import { parseAmountInput } from '@/models/amountInput';
import { BELOW_HUNDRED_WORDS, NUMBER_WORDS, parseNumberWords, TWO_DIGIT_WORDS } from './numberWords';
import { createPattern, readByRules, type Reading, type Rule } from './reading';

export interface QueryMoney {
  hundredths: number;
  currency?: string;
  isSpelledOut: boolean;
}

/** The symbol or code, as `parseAmountInput` accepts it, of each way to name a currency. */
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

function resolveCurrency(name: string | undefined, defaultCurrency: string): string | undefined {
  const marker = Object.keys(CURRENCY_NAMES).find((key) =>
    new RegExp(`^(?:${CURRENCY_NAMES[key]})$`).test(name ?? ''),
  );
  const result = parseAmountInput(`${marker} 1`, defaultCurrency);
  return marker && 'money' in result ? result.money.currency : undefined;
}

/** A two-decimal currency makes `parseAmountInput` read "1,200" and "1.200" as thousands. */
function parseDigits(digits: string): number {
  const result = parseAmountInput(`EUR ${digits}`, 'EUR');
  return 'money' in result ? result.money.amountMinor : NaN;
}

function createMoney(hundredths: number, currency: string | undefined, isSpelledOut: boolean) {
  return Number.isSafeInteger(hundredths) ? { hundredths, currency, isSpelledOut } : null;
}

const MONEY_RULES: Rule<QueryMoney, string>[] = [
  [
    createPattern(`(\\d{1,2}|${BELOW_HUNDRED_WORDS}) ?${CENTS}`),
    ([cents = '']) => createMoney(parseNumberWords(cents), undefined, false),
  ],
  [
    createPattern(
      `(\\d+|${NUMBER_WORDS}) (${CURRENCY}) (?:(?:and )?(\\d{1,2}|${BELOW_HUNDRED_WORDS}) ?${CENTS}|(${TWO_DIGIT_WORDS}))`,
    ),
    ([units = '', name, namedCents, cents = namedCents], currency) =>
      createMoney(
        parseNumberWords(units) * 100 + parseNumberWords(cents ?? ''),
        resolveCurrency(name, currency),
        true,
      ),
  ],
  [
    createPattern(
      `(?:(${CURRENCY}) ?)?(${DIGITS})(?: ?(k|hundred|thousand|grand|million))?(?: ?(${CURRENCY}))?`,
    ),
    ([prefix, digits = '', multiplier = 'one', suffix], currency) =>
      createMoney(
        parseDigits(digits) * parseNumberWords(multiplier),
        resolveCurrency(prefix ?? suffix, currency),
        false,
      ),
  ],
  [
    createPattern(
      `(${NUMBER_WORDS})(?: point (${BELOW_HUNDRED_WORDS}(?: ${BELOW_HUNDRED_WORDS})?)| (${TWO_DIGIT_WORDS}))?(?: (${CURRENCY}))?`,
    ),
    ([units = '', decimals, cents, name], currency) =>
      createMoney(
        parseNumberWords(units) * 100 + parseDecimalWords(decimals ?? cents ?? ''),
        resolveCurrency(name, currency),
        true,
      ),
  ],
];

/** Returns the hundredths that `words` state after a decimal point: "five" is 50, "nine nine" is 99. */
function parseDecimalWords(words: string): number {
  const [firstWord = '', secondWord = ''] = words.split(' ');
  const firstValue = parseNumberWords(firstWord);
  return (firstValue < 10 ? firstValue * 10 : firstValue) + parseNumberWords(secondWord);
}

export function readMoney(text: string, defaultCurrency: string): Reading<QueryMoney> | null {
  return readByRules(MONEY_RULES, text, defaultCurrency);
}
