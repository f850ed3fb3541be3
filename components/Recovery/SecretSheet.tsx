import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { TextSheet } from '@/components/ui/TextSheet';
import { useAction } from '@/components/ui/useAction';
import { getUserMessage } from '@/core/errors';

export interface SecretSheetProps {
  title: string;
  message: string;
  label: string;
  submitLabel: string;
  inputProps: TextInputProps;
  /** A rejection is shown beside the field, and the typed text stays. */
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
  /** Further buttons. */
  children?: ReactNode;
}

/** Asks for a passphrase or a recovery code. */
export function SecretSheet({ inputProps, onSubmit, onClose, ...sheetProps }: SecretSheetProps) {
  const [error, setError] = useState<string | null>(null);
  const submit = useAction(async (text: string) => {
    setError(null);
    await onSubmit(text).catch((cause: unknown) => setError(getUserMessage(cause)));
  });
  return (
    <TextSheet
      {...sheetProps}
      inputProps={{ autoCorrect: false, ...inputProps }}
      error={error}
      isBusy={submit.isBusy}
      onSubmit={submit.run}
      onClose={() => !submit.isBusy && onClose()}
    />
  );
}
