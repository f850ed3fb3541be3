import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { TextField } from './TextField';

interface TextSheetProps {
  title: string;
  label: string;
  message?: string;
  hint?: string;
  error?: string | null;
  initialText?: string;
  submitLabel?: string;
  inputProps?: TextInputProps;
  isBusy?: boolean;
  /** Shown below the buttons. */
  children?: ReactNode;
  onSubmit(text: string): void;
  onClose(): void;
}

export function TextSheet(props: TextSheetProps) {
  const {
    title,
    label,
    message,
    hint,
    error,
    initialText = '',
    submitLabel = 'Done',
    inputProps,
    isBusy = false,
    children,
    onSubmit,
    onClose,
  } = props;
  const [text, setText] = useState(initialText);
  return (
    <BottomSheet
      title={title}
      message={message}
      onClose={onClose}
      isDismissible={text === initialText && !isBusy}
    >
      <TextField
        autoFocus
        {...inputProps}
        label={label}
        hint={hint}
        error={error}
        defaultValue={initialText}
        onChangeText={setText}
        onSubmitEditing={() => onSubmit(text)}
      />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" isDisabled={isBusy} onPress={onClose} />
        <Button label={submitLabel} isBusy={isBusy} onPress={() => onSubmit(text)} />
      </ButtonRow>
      {children}
    </BottomSheet>
  );
}
