import { StackActions, useNavigation } from '@react-navigation/native';
import { Badge } from '@/components/ui/Badge';
import { BinderIcon } from '@/components/ui/BinderMarks';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useFormatters } from '@/context/FormattersContext';
import { useToday } from '@/context/TodayContext';
import type { BinderSummary, NextDeadline } from '@/core/binders/binderSummaries';
import { getCalendarDate } from '@/models/calendarDate';
import { formatCount } from '@/models/formatters';
import { getDeadlineTone } from './deadlineTone';

function DueBadge({ deadline }: { deadline: NextDeadline }) {
  const { formatDate } = useFormatters();
  const today = useToday();
  const tone = getDeadlineTone(deadline, today);
  if (tone === 'danger') return <Badge tone={tone} label="Late" />;
  if (tone === 'neutral') return <Badge label={formatDate(deadline.at, 'dayMonth')} />;
  if (getCalendarDate(deadline.at) === today) return <Badge tone={tone} label="Today" />;
  const weekday = formatDate(deadline.at, 'weekday');
  return <Badge tone={tone} label={deadline.kind === 'due' ? `Due ${weekday}` : weekday} />;
}

function formatContents({ totalDocumentCount, childCount }: BinderSummary): string {
  const documentText = formatCount(totalDocumentCount, 'document');
  return childCount === 0 ? documentText : `${documentText} · ${formatCount(childCount, 'folder')}`;
}

export function BinderList({ binders }: { binders: BinderSummary[] }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  return (
    <ListCard>
      {binders.map((binder) => (
        <ListRow
          key={binder.id}
          leading={<BinderIcon binder={binder} />}
          title={binder.name}
          subtitle={formatContents(binder)}
          trailing={binder.nextDeadline && <DueBadge deadline={binder.nextDeadline} />}
          hasChevron={!(isNarrow && binder.nextDeadline)}
          // `navigate` would replace the parameters of an open Binder screen.
          onPress={() => navigation.dispatch(StackActions.push('Binder', { binderId: binder.id }))}
        />
      ))}
    </ListCard>
  );
}
