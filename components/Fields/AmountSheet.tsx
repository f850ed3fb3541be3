import { useState } from 'react';
import { TextSheet } from '@/components/ui/TextSheet';
import { useServices } from '@/context/ServicesContext';
import type { Money } from '@/models/money';
import { AMOUNT_HINT, AMOUNT_INPUT_PROPS, parseAmountText, toAmountText } from './amountText';

interface AmountSheetProps {
  value: Money | null;
  onSubmit(amount: Money | null): void;
  onClose(): void;
}

export function AmountSheet({ value, onSubmit, onClose }: AmountSheetProps) {
  const { deviceInfo } = useServices();
  const [error, setError] = useState<string | null>(null);
  const currency = value?.currency ?? deviceInfo.currency;

  function submitText(text: string) {
    const result = parseAmountText(text, value, currency);
    if (result.error === null) onSubmit(result.amount);
    else setError(result.error);
  }

  return (
    <TextSheet
      title="Amount"
      label={`Amount in ${currency}`}
      hint={AMOUNT_HINT}
      error={error}
      initialText={toAmountText(value)}
      inputProps={AMOUNT_INPUT_PROPS}
      onSubmit={submitText}
      onClose={onClose}
    />
  );
}
