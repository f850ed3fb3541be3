import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/context/FormattersContext';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { countDeadlinesIn, type DaySummaries } from '@/core/deadlines/daySummaries';
import {
  DAYS_PER_WEEK,
  getCalendarMonth,
  getDateInMonth,
  getMonthWeeks,
  listMonthsOfYear,
  type CalendarMonth,
} from '@/models/calendarMonth';
import { formatCount } from '@/models/formatters';
import { getBinderDotColor } from '@/styles/binderColors';
import { RADII } from '@/styles/metrics';

const CELL_SIZE = 13;
const GRID_WIDTH = DAYS_PER_WEEK * CELL_SIZE;
const GRID_HEIGHT = 6 * CELL_SIZE;

interface MiniMonthProps {
  month: CalendarMonth;
  summaries: DaySummaries;
  onSelect(month: CalendarMonth): void;
}

function MiniMonth({ month, summaries, onSelect }: MiniMonthProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { formatDate } = useFormatters();
  const { firstWeekday } = useServices().deviceInfo;
  const isCurrent = month === getCalendarMonth(useToday());
  const deadlineCount = countDeadlinesIn(summaries, month);

  function renderDay(date: string | null, cellIndex: number) {
    if (date === null) return null;
    const cx = ((cellIndex % DAYS_PER_WEEK) + 0.5) * CELL_SIZE;
    const cy = (Math.floor(cellIndex / DAYS_PER_WEEK) + 0.5) * CELL_SIZE;
    const marker = summaries.get(date)?.markers[0];
    if (!marker)
      return <Circle key={date} cx={cx} cy={cy} r={1.6} fill={colors.controlBorder} opacity={0.55} />;
    const color = getBinderDotColor(marker.colour, isDark);
    return (
      <Circle
        key={date}
        cx={cx}
        cy={cy}
        r={3.8}
        stroke={color}
        strokeWidth={1.4}
        fill={marker.done ? 'none' : color}
      />
    );
  }

  return (
    <Touchable
      aria-label={`${formatDate(getDateInMonth(month), 'monthLong')}, ${formatCount(deadlineCount, 'deadline')}`}
      onPress={() => onSelect(month)}
      style={[styles.month, isCurrent && styles.current]}
    >
      <View style={styles.header}>
        <AppText variant="bodyStrong">{formatDate(getDateInMonth(month), 'month')}</AppText>
        {deadlineCount > 0 && <Badge tone="accent" label={String(deadlineCount)} />}
      </View>
      <View style={styles.days}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
          {getMonthWeeks(month, firstWeekday).flat().map(renderDay)}
        </Svg>
      </View>
    </Touchable>
  );
}

export function YearGrid({ year, ...props }: Omit<MiniMonthProps, 'month'> & { year: string }) {
  return (
    <View style={useStyles().grid}>
      {listMonthsOfYear(year).map((month) => (
        <MiniMonth key={month} month={month} {...props} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, paddingHorizontal: 4 },
  month: { width: '33.33%', gap: 5, padding: 9, borderRadius: RADII.button },
  current: { backgroundColor: colors.inset },
  header: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  days: { aspectRatio: GRID_WIDTH / GRID_HEIGHT, pointerEvents: 'none' },
}));
