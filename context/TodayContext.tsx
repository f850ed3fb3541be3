import { useEffect, useState, type ReactNode } from 'react';
import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from '@/models/calendarDate';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [TodayContext, useToday] = createRequiredContext<CalendarDate>('TodayContext');

export { useToday };

/** Updates at midnight and on each change of the app state. */
export function TodayProvider({ children }: { children: ReactNode }) {
  const { appLifecycle, clock } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.getNow()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateToday() {
      const now = clock.getNow();
      const nextMidnight = toLocalDate(addCalendarDays(toCalendarDate(now), 1));
      setToday(toCalendarDate(now));
      clearTimeout(timer);
      timer = setTimeout(updateToday, nextMidnight.getTime() - now.getTime());
    }
    updateToday();
    const unsubscribe = appLifecycle.subscribe(updateToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
