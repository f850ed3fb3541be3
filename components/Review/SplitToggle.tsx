import Scissors from 'lucide-react-native/icons/scissors';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';

interface SplitToggleProps {
  pageNumber: number;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** Marks the page below it as the first of a new document. */
export function SplitToggle({ pageNumber, isChecked, onChange }: SplitToggleProps) {
  const { colors } = useTheme();
  const foreground = isChecked ? 'onAccent' : 'secondaryText';
  const line = <View style={[styles.line, { backgroundColor: isChecked ? colors.accent : colors.border }]} />;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`Start a new document at page ${pageNumber}`}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      {line}
      <View style={[styles.label, isChecked && { backgroundColor: colors.accent }]}>
        <Scissors size={14} color={colors[foreground]} />
        <AppText variant="secondaryStrong" color={foreground}>
          {isChecked ? 'New document' : 'Split here'}
        </AppText>
      </View>
      {line}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 12 },
  line: { flex: 1, height: 2, borderRadius: 1 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
});
