import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PeriodHeaderProps {
  title: string;
  /** Completes the arrows' labels: "Previous month", "Next month". */
  periodName: string;
  onStep(step: -1 | 1): void;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress(): void };
}

/** The title of a month or a year between two arrows. */
export function PeriodHeader({ title, periodName, onStep, titleAction }: PeriodHeaderProps) {
  const { colors } = useTheme();
  const heading = (
    <AppText variant="button" role="heading" aria-live="polite" isCentered style={styles.titleText}>
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      <Touchable aria-label={`Previous ${periodName}`} onPress={() => onStep(-1)} style={styles.control}>
        <ChevronLeft size={20} color={colors.accent} />
      </Touchable>
      {titleAction ? (
        <Touchable
          aria-label={`${title}, ${titleAction.label}`}
          onPress={() => titleAction.onPress()}
          style={[styles.control, styles.titleText]}
        >
          {heading}
          <ChevronDown size={16} color={colors.accent} />
        </Touchable>
      ) : (
        heading
      )}
      <Touchable aria-label={`Next ${periodName}`} onPress={() => onStep(1)} style={styles.control}>
        <ChevronRight size={20} color={colors.accent} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  control: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  titleText: { flexShrink: 1 },
});
