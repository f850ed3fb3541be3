import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_COLORS, LIGHT_COLORS } from '@/styles/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';

const OPTIONS = [
  { view: 'month', label: 'Month' },
  { view: 'year', label: 'Year' },
] as const;

export type CalendarView = (typeof OPTIONS)[number]['view'];

/** Sits on the header's gradient, so its colours are the same in both themes. */
export function CalendarViewToggle({
  value,
  onChange,
}: {
  value: CalendarView;
  onChange(view: CalendarView): void;
}) {
  return (
    <View role="radiogroup" style={styles.group}>
      {OPTIONS.map(({ view, label }) => (
        <Touchable
          key={view}
          role="radio"
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={styles.touchArea}
        >
          <View style={[styles.option, view === value && styles.selected]}>
            <AppText
              variant="secondaryStrong"
              maxFontSizeMultiplier={1.2}
              style={{ color: view === value ? LIGHT_COLORS.accent : FIXED_COLORS.white }}
            >
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.translucentBlack,
  },
  touchArea: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
  option: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 13, borderRadius: RADII.pill },
  selected: { backgroundColor: FIXED_COLORS.white },
});
