import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useEffect } from 'react';
import { AppText } from '@/components/ui/AppText';
import { BinderLabel } from '@/components/ui/BinderMarks';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { useQueryStore } from '@/context/ArchiveContext';
import { useFormatters } from '@/context/FormattersContext';
import { useToday } from '@/context/TodayContext';
import type { CalendarDate } from '@/models/calendarDate';
import { getAmountDue, hasCustomTime, isOverdue, type DeadlineSummary } from '@/models/deadline';
import { createAgendaStore } from '@/store/agendaStore';
import { formatDeadlineDate, getDeadlinePrefix } from './deadlineLabels';
import { DeadlineRow } from './DeadlineRow';
import { NotificationBanner } from './NotificationBanner';

interface DeadlineListProps {
  deadlines: DeadlineSummary[];
  hasDates?: boolean;
  setDone(id: string, done: boolean): Promise<void>;
}

function DeadlineList({ deadlines, hasDates = false, setDone }: DeadlineListProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();

  function renderRow(deadline: DeadlineSummary) {
    const { id, documentId, at, done, binderColour, binderName } = deadline;
    const amount = getAmountDue(deadline);
    const amountColor = isOverdue(deadline, today) ? 'danger' : done ? 'secondaryText' : 'text';
    const words = [
      getDeadlinePrefix(deadline),
      hasDates
        ? formatDeadlineDate(at, today, 'dayMonth', formatters)
        : hasCustomTime(at) && formatters.formatDate(at, 'time'),
    ];
    return (
      <DeadlineRow
        key={id}
        deadline={deadline}
        detail={
          <BinderLabel
            colour={binderColour}
            lineCount={2}
            text={`${words.filter(Boolean).join(' ')} · ${binderName}`}
          />
        }
        trailing={
          amount && (
            <AppText variant="money" color={amountColor}>
              {formatters.formatMoney(amount)}
            </AppText>
          )
        }
        onPress={() => navigation.navigate('Document', { documentId })}
        setDone={setDone}
      />
    );
  }

  return <ListCard>{deadlines.map(renderRow)}</ListCard>;
}

/** The selected day's deadlines, the overdue ones and, if the day has none, the next ones. */
export function Agenda({
  selectedDate,
  onSelectToday,
}: {
  selectedDate: CalendarDate;
  onSelectToday(): void;
}) {
  const { formatDate } = useFormatters();
  const today = useToday();
  const query = useQueryStore(createAgendaStore);
  const { selectDate, loadMoreOverdue, setDone } = query;
  useEffect(() => void selectDate(selectedDate), [selectDate, selectedDate]);

  return (
    <QueryContent query={query}>
      {({ date, dayDeadlines, overdueDeadlines, hasMoreOverdue, upcomingDeadlines }) => (
        <>
          <Section
            title={formatDate(date, 'weekdayDayMonthLong')}
            action={date === today ? undefined : { label: 'Today', onPress: onSelectToday }}
          >
            {dayDeadlines.length > 0 ? (
              <DeadlineList deadlines={dayDeadlines} setDone={setDone} />
            ) : (
              <Card>
                <ListRow
                  icon={CalendarCheck}
                  title={date === today ? 'Nothing due today' : 'Nothing on this day'}
                  subtitle="Open a document to add a deadline."
                />
              </Card>
            )}
          </Section>
          <NotificationBanner />
          {overdueDeadlines.length > 0 && (
            <Section title="Late">
              <DeadlineList deadlines={overdueDeadlines} hasDates setDone={setDone} />
            </Section>
          )}
          {hasMoreOverdue && <Button label="Show more" variant="secondary" onPress={loadMoreOverdue} />}
          {upcomingDeadlines.length > 0 && (
            <Section title="Coming up">
              <DeadlineList deadlines={upcomingDeadlines} hasDates setDone={setDone} />
            </Section>
          )}
        </>
      )}
    </QueryContent>
  );
}
