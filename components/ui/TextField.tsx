import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { RADII } from '@/styles/metrics';
import { TEXT_STYLES } from '@/styles/typography';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      {note !== undefined && (
        <AppText
          variant="secondary"
          color={error ? 'danger' : 'secondaryText'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
