import { getDecimalCount, type Money } from './money';

export type AmountInputError = 'notANumber' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';
export type AmountInputResult = { money: Money } | { error: AmountInputError };

const MAX_INTEGER_DIGITS = 12;
const CURRENCY_BY_SYMBOL: Record<string, string> = { '£': 'GBP', '€': 'EUR', '¥': 'JPY', '₹': 'INR' };
const DOLLAR_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN'];
const CURRENCY_MARKER = /[£€¥₹$]|(?<![A-Z])[A-Z]{3}(?![A-Z])/;
const UNGROUPED_OR_GROUPED_INTEGER = /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3}|[1-9]\d{0,2}(\.\d{3})+)$/;

function resolveCurrency(marker: string | undefined, defaultCurrency: string): string {
  if (marker === undefined) return defaultCurrency;
  if (marker === '$') return DOLLAR_CURRENCIES.includes(defaultCurrency) ? defaultCurrency : 'USD';
  return CURRENCY_BY_SYMBOL[marker] ?? marker;
}

/**
 * Parses a typed amount with either decimal separator, optional grouping and an optional currency.
 * One separator before three digits ("1,200") is ambiguous, unless the currency has no decimals or
 * `text` names a currency with two.
 */
export function parseAmountInput(text: string, defaultCurrency: string): AmountInputResult {
  const normalizedText = text.normalize('NFKC').toUpperCase().replace(/[−–]/g, '-');
  const marker = CURRENCY_MARKER.exec(normalizedText)?.[0];
  const currency = resolveCurrency(marker, defaultCurrency);
  const decimalCount = getDecimalCount(currency);
  const numberText = normalizedText
    .replace(CURRENCY_MARKER, '')
    .replace(/[\s'’]/g, '')
    .replace(/[.,]-$/, '');
  if (!/^-?[\d.,]+$/.test(numberText) || !/\d/.test(numberText)) return { error: 'notANumber' };

  const digits = numberText.replace('-', '');
  const separatorIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const hasSingleGroup = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  const isSingleGroupCertain = decimalCount === 0 || (decimalCount === 2 && marker !== undefined);
  if (hasSingleGroup && !isSingleGroupCertain) return { error: 'ambiguous' };

  const isSeparatorRepeated = digits.indexOf(digits.charAt(separatorIndex)) !== separatorIndex;
  const isInteger = separatorIndex === -1 || hasSingleGroup || isSeparatorRepeated;
  const integerText = isInteger ? digits : digits.slice(0, separatorIndex);
  const fractionDigits = isInteger ? '' : digits.slice(separatorIndex + 1).replace(/0+$/, '');
  if (!UNGROUPED_OR_GROUPED_INTEGER.test(integerText)) return { error: 'notANumber' };
  if (fractionDigits.length > decimalCount) return { error: 'tooManyDecimals' };

  const integerDigits = integerText.replace(/[.,]/g, '');
  if (integerDigits.length > MAX_INTEGER_DIGITS) return { error: 'tooLarge' };
  const magnitude = Number(integerDigits + fractionDigits.padEnd(decimalCount, '0'));
  const isNegative = numberText.startsWith('-') && magnitude > 0;
  return { money: { amountMinor: isNegative ? -magnitude : magnitude, currency } };
}
