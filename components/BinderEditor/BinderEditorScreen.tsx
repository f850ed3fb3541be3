import FolderX from 'lucide-react-native/icons/folder-x';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { createBinderInput } from '@/models/binder';
import { createBinderStore } from '@/store/binderStore';
import { BinderForm } from './BinderForm';

export function BinderEditorScreen({ binderId, parentId }: { binderId?: string; parentId?: string }) {
  const store = useQueryStore(createBinderStore);
  const binders = store.data;
  const binder = binders?.find(({ id }) => id === binderId);

  if (!binders || (binderId !== undefined && !binder)) {
    return (
      <Screen title="Binder" leading={<CloseButton />}>
        <QueryContent query={store}>
          {() => <EmptyState icon={FolderX} tone="neutral" title="This binder was deleted" />}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <BinderForm
      binders={binders}
      binder={binder}
      initialInput={binder ?? createBinderInput(binders, parentId)}
      onSave={(input) => (binder ? store.updateBinder(binder.id, input) : store.createBinder(input))}
    />
  );
}
