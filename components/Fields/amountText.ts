import { parseAmountInput, type AmountInputError } from '@/models/amountInput';
import { toDecimalString, type Money } from '@/models/money';

const ERROR_MESSAGES: Record<AmountInputError, string> = {
  notANumber: 'Enter an amount such as 84.50.',
  unknownCurrency: 'That isn’t a currency code. Try EUR, GBP or USD.',
  ambiguous: 'Does that separator mark thousands or decimals? Type it like 1234 or 1.23.',
  tooManyDecimals: 'That is more decimals than this currency has.',
  tooLarge: 'Amounts can have at most 12 digits.',
};

export const AMOUNT_HINT = 'For another currency, add its sign or code: €12.50 or 40 CHF.';
export const AMOUNT_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
  selectTextOnFocus: true,
} as const;

export function toAmountText(amount: Money | null): string {
  return amount ? toDecimalString(amount) : '';
}

/** Unedited text gives `initialAmount`, and blank text gives no amount. `error` is the message to show. */
export function parseAmountText(
  text: string,
  initialAmount: Money | null,
  currency: string,
): { amount: Money | null; error: null } | { error: string } {
  if (text === toAmountText(initialAmount)) return { amount: initialAmount, error: null };
  if (text.trim() === '') return { amount: null, error: null };
  const result = parseAmountInput(text, currency);
  return 'error' in result ? { error: ERROR_MESSAGES[result.error] } : { amount: result.money, error: null };
}
