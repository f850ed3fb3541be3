import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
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
    onSubmit,
    onClose,
  } = props;
  const [text, setText] = useState(initialText);
  return (
    <BottomSheet title={title} message={message} onClose={onClose} isDismissible={text === initialText}>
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
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </View>
        <View style={styles.button}>
          <Button label={submitLabel} onPress={() => onSubmit(text)} />
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10, marginTop: 6 },
  button: { flex: 1 },
});
