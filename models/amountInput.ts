import { getDecimalCount, type Money } from './money';

export type AmountInputError =
  'notANumber' | 'unknownCurrency' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';
export type AmountInputResult = { money: Money } | { error: AmountInputError };

const MAX_INTEGER_DIGITS = 12;
const CURRENCY_BY_SYMBOL: Record<string, string> = { '£': 'GBP', '€': 'EUR', '¥': 'JPY', '₹': 'INR' };
const DOLLAR_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN'];
const CURRENCY_CODES = `
  AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF
  CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG
  HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA
  MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD
  RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX
  USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);
/** A space or apostrophe between digits that does not start a group of three, as in "84 50". */
const MISPLACED_GROUP_SEPARATOR = /\d[\s'’]+(?!\d{3}(?!\d))\d/;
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
  if (MISPLACED_GROUP_SEPARATOR.test(normalizedText)) return { error: 'notANumber' };
  if (currency !== defaultCurrency && !CURRENCY_CODES.includes(currency)) return { error: 'unknownCurrency' };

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
