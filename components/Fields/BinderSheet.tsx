import { BinderIcon } from '@/components/ui/BinderMarks';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { useQueryStore } from '@/context/ArchiveContext';
import type { Binder } from '@/models/binder';
import { getBinderPath, getDescendantBinders } from '@/models/binderTree';
import { createBinderStore } from '@/store/binderStore';

interface BinderSheetProps {
  title?: string;
  selectedId?: string | null;
  onSelect(binder: Binder): void;
  onClose(): void;
}

export function BinderSheet({ title = 'Binder', selectedId, onSelect, onClose }: BinderSheetProps) {
  const { data: binders = [] } = useQueryStore(createBinderStore);
  const options = getDescendantBinders(binders, null).map((binder): Option<string | null> => ({
    value: binder.id,
    title: binder.name,
    subtitle:
      getBinderPath(binders, binder.parentId)
        .map(({ name }) => name)
        .join(' › ') || undefined,
    leading: <BinderIcon binder={binder} />,
  }));

  function selectBinder(binderId: string | null) {
    const binder = binders.find(({ id }) => id === binderId);
    if (binder) onSelect(binder);
  }

  return (
    <OptionSheet
      title={title}
      options={options}
      value={selectedId}
      onSelect={selectBinder}
      onClose={onClose}
    />
  );
}
