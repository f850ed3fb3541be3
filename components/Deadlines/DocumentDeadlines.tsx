import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useQueryStore } from '@/context/ArchiveContext';
import { useFormatters } from '@/context/FormattersContext';
import { createDocumentDeadlinesStore } from '@/store/documentDeadlinesStore';
import { CountdownBadge } from './CountdownBadge';
import { DEADLINE_DATE_PREFIXES } from './deadlineLabels';

export function DocumentDeadlines({ documentId }: { documentId: string }) {
  const { formatDate } = useFormatters();
  const { data: deadlines = [] } = useQueryStore(createDocumentDeadlinesStore, documentId);
  if (deadlines.length === 0) return null;
  return (
    <Section title="Deadlines">
      <ListCard>
        {deadlines.map((deadline) => (
          <ListRow
            key={deadline.id}
            icon={AlarmClock}
            title={deadline.title}
            subtitle={`${DEADLINE_DATE_PREFIXES[deadline.kind]} ${formatDate(deadline.at, 'medium')}`}
            trailing={<CountdownBadge deadline={deadline} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
