export interface Money {
  amountMinor: number;
  /** ISO 4217 code. */
  currency: string;
}

const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Returns the ISO 4217 minor unit exponent of `currency`. */
export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function toMajorUnits({ amountMinor, currency }: Money): number {
  return amountMinor / 10 ** getDecimalCount(currency);
}

/** Returns the amount with a decimal point and no grouping, such as `-1234.50`. */
export function toDecimalString(money: Money): string {
  return toMajorUnits(money).toFixed(getDecimalCount(money.currency));
}

export function getMoney(record: { amountMinor: number | null; currency: string | null }): Money | null {
  const { amountMinor, currency } = record;
  return amountMinor === null || currency === null ? null : { amountMinor, currency };
}
