import { StackActions, useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { FieldEditor } from '@/components/Fields/FieldEditor';
import type { FieldName } from '@/components/Fields/fieldLabels';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Footnote } from '@/components/ui/Footnote';
import { QueryContent } from '@/components/ui/QueryContent';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showErrorToast } from '@/components/ui/toasts';
import { useQueryStore } from '@/context/ArchiveContext';
import { useFormatters } from '@/context/FormattersContext';
import { useServices } from '@/context/ServicesContext';
import type { Draft } from '@/core/capture/draft';
import { listUncertainFields, PROPOSED_FIELD_NAMES } from '@/core/capture/fieldStatus';
import type { LocalDateTime } from '@/models/calendarDate';
import { createReviewStore, type ReviewData } from '@/store/reviewStore';
import { PageSummary } from './PageSummary';
import { ReviewField } from './ReviewField';
import { useSaveAction } from './useSaveAction';

function getSubtitle({ draft, proposal }: ReviewData): string {
  const uncertainCount = listUncertainFields(proposal, draft.corrections).length;
  return ['Ready to save', 'One thing to check'][uncertainCount] ?? `${uncertainCount} things to check`;
}

function ReminderNote({ reminderTimes }: { reminderTimes: LocalDateTime[] }) {
  const { formatDate } = useFormatters();
  const [firstTime] = reminderTimes;
  if (!firstTime) return null;
  const dates = reminderTimes.slice(0, 2).map((time) => formatDate(time, 'dayMonth'));
  return (
    <Footnote
      icon={Bell}
      text={`${dates.length > 1 ? 'Reminders' : 'Reminder'} on ${dates.join(' and ')} at ${formatDate(firstTime, 'time')}`}
    />
  );
}

function ReviewForm({
  data,
  onChange,
}: {
  data: ReviewData;
  onChange(corrections: Draft['corrections']): void;
}) {
  const [editedField, setEditedField] = useState<FieldName | null>(null);
  const { values } = data.proposal;
  return (
    <>
      <PageSummary
        title={values.title}
        pages={data.draft.pages}
        onEditTitle={() => setEditedField('title')}
      />
      <ListCard>
        {PROPOSED_FIELD_NAMES.map((name) => (
          <ReviewField
            key={name}
            name={name}
            data={data}
            onEdit={() => setEditedField(name)}
            onChange={onChange}
          />
        ))}
        {values.dueDate !== null && (
          <SwitchRow title="Already paid" value={values.isPaid} onChange={(isPaid) => onChange({ isPaid })} />
        )}
      </ListCard>
      {editedField && (
        <FieldEditor
          name={editedField}
          values={values}
          onChange={onChange}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}

export function ReviewScreen({ draftId }: { draftId: string }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const store = useQueryStore(createReviewStore, draftId);
  const { data } = store;
  const save = useSaveAction(async () => {
    await store.save();
    haptics.playSuccess();
    navigation.dispatch(StackActions.replace('Document', { documentId: draftId }));
  }, 'Couldn’t save. Your document is still here.');

  const footer = data && (
    <>
      <ReminderNote reminderTimes={data.reminderTimes} />
      <Button label={`Save to ${data.proposal.values.binder.name}`} isBusy={save.isBusy} onPress={save.run} />
    </>
  );

  return (
    <Screen
      title="Review"
      subtitle={data ? getSubtitle(data) : undefined}
      leading={<CloseButton />}
      footer={footer}
    >
      <QueryContent query={store}>
        {(loadedData) =>
          loadedData && (
            <ReviewForm
              data={loadedData}
              onChange={(corrections) => store.correctValues(corrections).catch(showErrorToast)}
            />
          )
        }
      </QueryContent>
      <DiscardGuard
        isEnabled
        title="Discard this document?"
        message="It hasn’t been saved yet."
        onDiscard={store.discard}
      />
    </Screen>
  );
}
