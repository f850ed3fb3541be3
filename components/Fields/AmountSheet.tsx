import { useState } from 'react';
import { TextSheet } from '@/components/ui/TextSheet';
import { useServices } from '@/context/ServicesContext';
import { parseAmountInput, type AmountInputError } from '@/models/amountInput';
import { toDecimalString, type Money } from '@/models/money';

const ERROR_MESSAGES: Record<AmountInputError, string> = {
  notANumber: 'Enter an amount such as 84.50.',
  ambiguous: 'Does that separator mark thousands or decimals? Type it like 1234 or 1.23.',
  tooManyDecimals: 'That is more decimals than this currency has.',
  tooLarge: 'Amounts can have at most 12 digits.',
};

interface AmountSheetProps {
  value: Money | null;
  onSubmit(amount: Money | null): void;
  onClose(): void;
}

export function AmountSheet({ value, onSubmit, onClose }: AmountSheetProps) {
  const { deviceInfo } = useServices();
  const [error, setError] = useState<string | null>(null);
  const currency = value?.currency ?? deviceInfo.currency;
  const initialText = value ? toDecimalString(value) : '';

  function submitText(text: string) {
    if (text === initialText) return onSubmit(value);
    if (text.trim() === '') return onSubmit(null);
    const result = parseAmountInput(text, currency);
    if ('error' in result) setError(ERROR_MESSAGES[result.error]);
    else onSubmit(result.money);
  }

  return (
    <TextSheet
      title="Amount"
      label={`Amount in ${currency}`}
      hint="For another currency, add its sign or code: €12.50 or 40 CHF."
      error={error}
      initialText={initialText}
      inputProps={{ keyboardType: 'numbers-and-punctuation', autoCorrect: false, selectTextOnFocus: true }}
      onSubmit={submitText}
      onClose={onClose}
    />
  );
}
