import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { MAX_QUERY_LENGTH } from '@/core/search/searchQuery';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import { TEXT_STYLES } from '@/styles/typography';

interface SearchFieldProps {
  text: string;
  placeholder: string;
  trailing: ReactNode;
  onChangeText(text: string): void;
}

export function SearchField({ text, placeholder, trailing, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <Card style={styles.card}>
      <Search size={20} color={colors.secondaryText} />
      <TextInput
        aria-label="Search your documents"
        role="searchbox"
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clearButton}>
          <CircleX size={18} color={colors.secondaryText} />
        </Touchable>
      )}
      {trailing}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 8, paddingVertical: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 8,
    paddingRight: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
