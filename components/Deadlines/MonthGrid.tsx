import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { WeekdayRow } from '@/components/ui/WeekdayRow';
import { useFormatters } from '@/context/FormattersContext';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import type { DaySummaries, DaySummary } from '@/core/deadlines/daySummaries';
import type { CalendarDate } from '@/models/calendarDate';
import { getCalendarMonth, getDayOfMonth, getMonthWeeks } from '@/models/calendarMonth';
import { formatCount } from '@/models/formatters';
import { getBinderDotColor } from '@/styles/binderColors';
import { RADII } from '@/styles/metrics';

interface DayCellProps {
  date: CalendarDate;
  summary: DaySummary | undefined;
  isSelected: boolean;
  onSelect(date: CalendarDate): void;
}

/** A done deadline's dot is hollow. */
function DayCell({ date, summary, isSelected, onSelect }: DayCellProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { formatDate } = useFormatters();
  const today = useToday();
  const labelParts = [
    date === today && 'Today',
    formatDate(date, 'weekdayDayMonthLong'),
    summary && formatCount(summary.deadlineCount, 'deadline'),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={[styles.day, date === today && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isSelected ? 'bodyStrong' : date < today ? 'body' : 'bodyMedium'}
          color={isSelected ? 'accent' : date < today ? 'secondaryText' : 'text'}
          maxFontSizeMultiplier={1.6}
        >
          {getDayOfMonth(date)}
        </AppText>
        <View style={styles.dots}>
          {summary?.markers.map(({ colour, done }, index) => {
            const dotColor = getBinderDotColor(colour, isDark);
            const colorStyle = done
              ? { borderWidth: 1, borderColor: dotColor }
              : { backgroundColor: dotColor };
            return <View key={index} testID="deadline-dot" style={[styles.dot, colorStyle]} />;
          })}
        </View>
      </View>
    </Touchable>
  );
}

interface MonthGridProps {
  selectedDate: CalendarDate;
  summaries: DaySummaries;
  onSelect(date: CalendarDate): void;
}

/** Shows the month of `selectedDate`. */
export function MonthGrid({ selectedDate, summaries, onSelect }: MonthGridProps) {
  const styles = useStyles();
  const { firstWeekday } = useServices().deviceInfo;
  return (
    <>
      <WeekdayRow />
      {getMonthWeeks(getCalendarMonth(selectedDate), firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) =>
            date === null ? (
              <View key={columnIndex} style={styles.cell} />
            ) : (
              <DayCell
                key={columnIndex}
                date={date}
                summary={summaries.get(date)}
                isSelected={date === selectedDate}
                onSelect={onSelect}
              />
            ),
          )}
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row' },
  cell: { flex: 1, minHeight: 48, padding: 2 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 4,
    borderRadius: RADII.iconBox,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accentTint },
  dots: { height: 6, flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: 3 },
}));
