import { useState } from 'react';
import { View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';
import { useFormatters } from '@/context/FormattersContext';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { toCalendarDate, toLocalDate, type CalendarDate } from '@/models/calendarDate';
import { addCalendarMonths, getCalendarMonth, getDateInMonth, getDayOfMonth } from '@/models/calendarMonth';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { MonthPicker } from './MonthPicker';
import { PeriodHeader } from './PeriodHeader';
import { WeekdayRow } from './WeekdayRow';

const MAX_WEEK_COUNT = 6;

interface DateSheetProps {
  title: string;
  value: CalendarDate | null;
  onSelect(date: CalendarDate): void;
  /** Adds a "No date" button. */
  onClear?(): void;
  onClose(): void;
}

function Day({ date, isSelected }: { date: CalendarDate; isSelected: boolean }) {
  const styles = useStyles();
  const isToday = date === useToday();
  return (
    <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
      <AppText variant="bodyMedium" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.6}>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

/** The library's header has fixed labels and knows few locales, so the library draws the days only. */
export function DateSheet({ title, value, onSelect, onClear, onClose }: DateSheetProps) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { firstWeekday } = useServices().deviceInfo;
  const today = useToday();
  const [month, setMonth] = useState(getCalendarMonth(value ?? today));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function renderDay({ number }: { number: number }) {
    const date = getDateInMonth(month, number);
    return <Day date={date} isSelected={date === value} />;
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {isChoosingMonth ? (
        <MonthPicker
          value={month}
          onSelect={(selectedMonth) => {
            setMonth(selectedMonth);
            setIsChoosingMonth(false);
          }}
        />
      ) : (
        <View style={styles.calendar}>
          <PeriodHeader
            title={formatDate(getDateInMonth(month), 'monthYear')}
            periodName="month"
            onStep={(step) => setMonth(addCalendarMonths(month, step))}
            titleAction={{ label: 'choose month and year', onPress: () => setIsChoosingMonth(true) }}
          />
          <WeekdayRow />
          <DateTimePicker
            key={month}
            mode="single"
            // Selects the visible month only; `Day` marks the value.
            date={toLocalDate(getDateInMonth(month, 15))}
            firstDayOfWeek={firstWeekday}
            hideHeader
            hideWeekdays
            weekdaysHeight={0}
            containerHeight={MAX_WEEK_COUNT * MIN_TOUCH_SIZE}
            components={{ Day: renderDay }}
            onChange={({ date }) => onSelect(toCalendarDate(new Date(Number(date))))}
          />
        </View>
      )}
      {onClear && <Button label="No date" variant="secondary" onPress={onClear} />}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Seven day cells of 44 pt need 308 pt of a 320 pt screen.
  calendar: { marginHorizontal: -14 },
  day: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    borderRadius: RADII.iconBox,
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
}));
