import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DateTimePicker from 'react-native-ui-datepicker';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { toCalendarDate, toLocalDate, type CalendarDate } from '@/models/calendarDate';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { TEXT_STYLES } from '@/styles/typography';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface DateSheetProps {
  title: string;
  value: CalendarDate | null;
  onSelect(date: CalendarDate): void;
  /** Adds a "No date" button. */
  onClear?(): void;
  onClose(): void;
}

export function DateSheet({ title, value, onSelect, onClear, onClose }: DateSheetProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { firstWeekday } = useServices().deviceInfo;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DateTimePicker
        mode="single"
        date={value === null ? undefined : toLocalDate(value)}
        firstDayOfWeek={firstWeekday}
        weekdaysFormat="short"
        styles={styles}
        components={{
          IconPrev: <ChevronLeft size={20} color={colors.accent} />,
          IconNext: <ChevronRight size={20} color={colors.accent} />,
        }}
        onChange={({ date }) => onSelect(toCalendarDate(new Date(Number(date))))}
      />
      {onClear && <Button label="No date" variant="secondary" onPress={onClear} />}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => {
  const label = { ...TEXT_STYLES.bodyMedium, color: colors.text };
  const selectorLabel = { ...TEXT_STYLES.button, color: colors.text };
  const selected = { borderRadius: RADII.iconBox, backgroundColor: colors.accent };
  const button = {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    day_label: label,
    month_label: label,
    year_label: label,
    weekday_label: { ...TEXT_STYLES.labelStrong, color: colors.secondaryText },
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    today: { borderRadius: RADII.iconBox, borderWidth: 1.5, borderColor: colors.accent },
    selected,
    selected_month: selected,
    selected_year: selected,
    selected_label: { color: colors.onAccent },
    selected_month_label: { color: colors.onAccent },
    selected_year_label: { color: colors.onAccent },
    button_prev: button,
    button_next: button,
  };
});
