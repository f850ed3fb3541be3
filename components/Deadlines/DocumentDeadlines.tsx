import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { useQueryStore } from '@/context/ArchiveContext';
import { useFormatters } from '@/context/FormattersContext';
import { useToday } from '@/context/TodayContext';
import type { CalendarDate } from '@/models/calendarDate';
import { getAmountDue, hasCustomTime, isOverdue, type DeadlineSummary } from '@/models/deadline';
import type { Formatters } from '@/models/formatters';
import { createDocumentDeadlinesStore } from '@/store/documentDeadlinesStore';
import { CountdownBadge } from './CountdownBadge';
import { formatDeadlineDate, getDeadlinePrefix } from './deadlineLabels';
import { DeadlineRow } from './DeadlineRow';
import { NotificationBanner } from './NotificationBanner';

/** The screen's header already shows the document's title, so a deadline with that title says what happens. */
function formatTitle(deadline: DeadlineSummary, { formatMoney }: Formatters): string {
  if (deadline.title !== deadline.documentTitle) return deadline.title;
  const amount = getAmountDue(deadline);
  const prefix = getDeadlinePrefix(deadline);
  return amount ? `${deadline.isDirectDebit ? prefix : 'Pay'} ${formatMoney(amount)}` : prefix;
}

function formatDetail(deadline: DeadlineSummary, today: CalendarDate, formatters: Formatters): string {
  const { at, done, notify } = deadline;
  const parts = [
    formatDeadlineDate(at, today, 'weekdayDayMonth', formatters),
    hasCustomTime(at) && formatters.formatDate(at, 'time'),
    !done && !isOverdue(deadline, today) && `reminder\u00a0${notify ? 'on' : 'off'}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function DocumentDeadlines({ documentId }: { documentId: string }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();
  const query = useQueryStore(createDocumentDeadlinesStore, documentId);
  const openEditor = (deadlineId?: string) =>
    navigation.navigate('DeadlineEditor', { documentId, deadlineId });
  return (
    <>
      <Section
        title="Deadlines"
        action={{ label: 'Add', accessibilityLabel: 'Add a deadline', onPress: openEditor }}
      >
        <QueryContent query={query}>
          {(deadlines) => (
            <ListCard>
              {deadlines.length === 0 && (
                <ListRow icon={AlarmClock} title="No deadlines" subtitle="Add one to be reminded in time." />
              )}
              {deadlines.map((deadline) => (
                <DeadlineRow
                  key={deadline.id}
                  deadline={deadline}
                  title={formatTitle(deadline, formatters)}
                  detail={
                    <AppText variant="secondary" color="secondaryText">
                      {formatDetail(deadline, today, formatters)}
                    </AppText>
                  }
                  trailing={<CountdownBadge deadline={deadline} />}
                  onPress={() => openEditor(deadline.id)}
                  setDone={query.setDone}
                />
              ))}
            </ListCard>
          )}
        </QueryContent>
      </Section>
      {query.data?.some(({ notify, done }) => notify && !done) && <NotificationBanner />}
    </>
  );
}
