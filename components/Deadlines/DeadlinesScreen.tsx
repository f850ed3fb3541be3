import { useState } from 'react';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { useFormatters } from '@/context/FormattersContext';
import { useToday } from '@/context/TodayContext';
import { countDeadlinesIn, type DaySummaries } from '@/core/deadlines/daySummaries';
import type { CalendarDate } from '@/models/calendarDate';
import {
  addCalendarMonths,
  getCalendarMonth,
  getDateInMonth,
  getYear,
  MONTHS_PER_YEAR,
  type CalendarMonth,
} from '@/models/calendarMonth';
import { createDeadlineCalendarStore } from '@/store/deadlineCalendarStore';
import { Agenda } from './Agenda';
import { CalendarViewToggle, type CalendarView } from './CalendarViewToggle';
import { MonthGrid } from './MonthGrid';
import { PeriodCard } from './PeriodCard';
import { YearGrid } from './YearGrid';

const NO_SUMMARIES: DaySummaries = new Map();

export function DeadlinesScreen() {
  const { formatDate } = useFormatters();
  const today = useToday();
  const [view, setView] = useState<CalendarView>('month');
  // While null, the selection follows the current date across midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const month = getCalendarMonth(selectedDate);
  const year = getYear(selectedDate);
  const query = useQueryStore(createDeadlineCalendarStore, year);
  // The grid needs no data, so it stays in place while a year loads.
  const summaries = query.data ?? NO_SUMMARIES;
  const [period, periodName] =
    view === 'month' ? [month, formatDate(selectedDate, 'monthLong')] : [year, year];

  function selectMonth(selectedMonth: CalendarMonth) {
    setChosenDate(selectedMonth === getCalendarMonth(today) ? null : getDateInMonth(selectedMonth));
  }

  function openMonth(selectedMonth: CalendarMonth) {
    selectMonth(selectedMonth);
    setView('month');
  }

  return (
    <Screen
      // Each view starts at the top.
      key={view}
      title="Deadlines"
      subtitle={query.data ? `${countDeadlinesIn(summaries, period) || 'None'} in ${periodName}` : periodName}
      actions={<CalendarViewToggle value={view} onChange={setView} />}
    >
      <QueryContent query={{ ...query, data: summaries }}>
        {() => (
          <>
            <PeriodCard
              title={view === 'month' ? formatDate(selectedDate, 'monthYear') : year}
              periodName={view}
              onStep={(step) =>
                selectMonth(addCalendarMonths(month, view === 'month' ? step : step * MONTHS_PER_YEAR))
              }
            >
              {view === 'month' ? (
                <MonthGrid selectedDate={selectedDate} summaries={summaries} onSelect={setChosenDate} />
              ) : (
                <YearGrid year={year} summaries={summaries} onSelect={openMonth} />
              )}
            </PeriodCard>
            {view === 'month' && (
              <Agenda selectedDate={selectedDate} onSelectToday={() => setChosenDate(null)} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
