import type { Segment } from '../layout/segments';

const ISO_CODES =
  'EUR USD GBP CHF CAD AUD NZD SGD HKD MXN JPY CNY INR MYR SEK NOK DKK PLN CZK HUF RON BRL ZAR AED TRY ILS KRW THB ARS CLP COP';

/** A bare "$" is resolved per document. */
const DOLLAR = '$';
const DOLLAR_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'ARS', 'CLP', 'COP'];

// prettier-ignore
const CURRENCY_BY_MARKER: Record<string, string> = {
  ...Object.fromEntries(ISO_CODES.split(' ').map((code) => [code, code])),
  US$: 'USD', CA$: 'CAD', C$: 'CAD', AU$: 'AUD', A$: 'AUD', NZ$: 'NZD', S$: 'SGD', HK$: 'HKD', MX$: 'MXN', R$: 'BRL',
  $: DOLLAR, '€': 'EUR', Euro: 'EUR', EURO: 'EUR', euro: 'EUR', euros: 'EUR', Euros: 'EUR', Eur: 'EUR', eur: 'EUR',
  '£': 'GBP', '¥': 'JPY', '₹': 'INR', 'Fr.': 'CHF', 'SFr.': 'CHF', RM: 'MYR', zł: 'PLN', Kč: 'CZK',
};

const MARKERS = Object.keys(CURRENCY_BY_MARKER)
  .sort((first, second) => second.length - first.length)
  .map((marker) => marker.replace(/[$.]/g, '\\$&'))
  .join('|');

/** The source of a pattern that captures one currency marker. */
export const MARKER_SOURCE = `((?<![A-Za-z])(?:${MARKERS})(?![A-Za-z])|[€£$])`;
const MARKER_PATTERN = new RegExp(MARKER_SOURCE, 'g');

function findMostFrequent(values: string[]): string | undefined {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

/** Returns a function that gives the ISO 4217 code of a marker, or the document's currency for no marker. */
export function createCurrencyResolver(segments: Segment[], defaultCurrency: string) {
  const currencies = segments.flatMap(({ text }) =>
    (text.match(MARKER_PATTERN) ?? []).flatMap((marker) => CURRENCY_BY_MARKER[marker] ?? []),
  );
  const dollarCurrency =
    findMostFrequent(currencies.filter((currency) => DOLLAR_CURRENCIES.includes(currency))) ??
    (DOLLAR_CURRENCIES.includes(defaultCurrency) ? defaultCurrency : 'USD');
  const documentCurrency = findMostFrequent(currencies) ?? defaultCurrency;
  return (marker: string | undefined): string => {
    const currency = CURRENCY_BY_MARKER[marker ?? ''] ?? documentCurrency;
    return currency === DOLLAR ? dollarCurrency : currency;
  };
}
