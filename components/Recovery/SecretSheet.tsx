import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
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
export function SecretSheet(props: SecretSheetProps) {
  const { title, message, label, submitLabel, inputProps, onSubmit, onClose, children } = props;
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const submit = useAction(async () => {
    setError(null);
    await onSubmit(text).catch((cause: unknown) => setError(getUserMessage(cause)));
  });
  const close = () => !submit.isBusy && onClose();
  return (
    <BottomSheet title={title} message={message} onClose={close} isDismissible={text === ''}>
      <TextField
        autoFocus
        autoCorrect={false}
        {...inputProps}
        label={label}
        error={error}
        onChangeText={setText}
        onSubmitEditing={() => submit.run()}
      />
      <Button label={submitLabel} isBusy={submit.isBusy} onPress={submit.run} />
      {children}
      <Button label="Cancel" variant="secondary" isDisabled={submit.isBusy} onPress={close} />
    </BottomSheet>
  );
}
