import FolderInput from 'lucide-react-native/icons/folder-input';
import { useState } from 'react';
import { BinderSheet } from '@/components/Fields/BinderSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore } from '@/context/ArchiveContext';
import type { CountedBinder } from '@/core/binders/binderQueries';
import type { Binder } from '@/models/binder';
import { getChildBinders, getContentTargetError } from '@/models/binderTree';
import { formatCount } from '@/models/formatters';
import { createBinderStore } from '@/store/binderStore';

interface DeleteBinderSheetProps {
  binders: CountedBinder[];
  binder: CountedBinder;
  onDeleted(): void;
  onClose(): void;
}

/** Confirms the deletion of an empty binder, or asks where the contents of another go. */
export function DeleteBinderSheet({ binders, binder, onDeleted, onClose }: DeleteBinderSheetProps) {
  const { deleteEmptyBinder, moveContentsAndDeleteBinder } = useQueryStore(createBinderStore);
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const childCount = getChildBinders(binders, binder.id).length;
  const contents = [
    ...(binder.documentCount > 0 ? [formatCount(binder.documentCount, 'document')] : []),
    ...(childCount > 0 ? [formatCount(childCount, 'folder')] : []),
  ].join(' and ');
  const title = `Delete “${binder.name}”?`;

  const deletion = useAction(async (target: Binder | null) => {
    await (target ? moveContentsAndDeleteBinder(binder.id, target.id) : deleteEmptyBinder(binder.id));
    showSuccessToast(target ? `Moved ${contents} to ${target.name}` : `Deleted ${binder.name}`);
    onDeleted();
  }, 'Couldn’t delete the binder. Nothing was changed.');

  if (contents === '') {
    return (
      <ConfirmSheet
        title={title}
        message="It is empty, so no document is lost."
        confirmLabel="Delete"
        isBusy={deletion.isBusy}
        onConfirm={() => deletion.run(null)}
        onClose={onClose}
      />
    );
  }
  if (isChoosingTarget) {
    return (
      <BinderSheet
        title={`Move ${contents} to`}
        isSelectable={({ id }) => getContentTargetError(binders, binder.id, id) === null}
        onSelect={deletion.run}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      message={`It holds ${contents}. Choose another binder for everything in it, and this one is then deleted.`}
      onClose={onClose}
    >
      <Button label="Move contents first" icon={FolderInput} onPress={() => setIsChoosingTarget(true)} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
