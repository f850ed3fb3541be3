import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useMemo } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { createDeadlineEditorStore, type DeadlineTarget } from '@/store/deadlineEditorStore';
import { DeadlineForm } from './DeadlineForm';

export function DeadlineEditorScreen({ documentId, deadlineId }: DeadlineTarget) {
  const target = useMemo(() => ({ documentId, deadlineId }), [documentId, deadlineId]);
  const editor = useQueryStore(createDeadlineEditorStore, target);
  if (editor.data) return <DeadlineForm editor={editor} data={editor.data} />;
  return (
    <Screen title={deadlineId === undefined ? 'New deadline' : 'Edit deadline'} leading={<CloseButton />}>
      <QueryContent query={editor}>
        {() => <EmptyState icon={CalendarX} tone="neutral" title="This deadline was deleted" />}
      </QueryContent>
    </Screen>
  );
}
