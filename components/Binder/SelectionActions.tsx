import { useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { BinderSheet } from '@/components/Fields/BinderSheet';
import { ActionBar, ActionBarButton } from '@/components/ui/ActionBar';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import type { Binder } from '@/models/binder';
import { formatCount } from '@/models/formatters';
import type { DocumentListState } from '@/store/documentListStore';

export function SelectionActions(props: { list: DocumentListState; selectedIds: ReadonlySet<string> }) {
  const { list, selectedIds } = props;
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'move' | 'delete' | null>(null);
  const countText = formatCount(selectedIds.size, 'document');
  const isEmpty = selectedIds.size === 0;

  const move = useAction(async (binder: Binder) => {
    setOpenSheet(null);
    await list.moveSelection(binder.id);
    showSuccessToast(`Moved ${countText} to ${binder.name}`);
  }, 'Couldn’t move the documents. Nothing was changed.');
  const deletion = useAction(async () => {
    await list.deleteSelection();
    showSuccessToast(`Deleted ${countText}`);
  }, 'Couldn’t delete the documents.');

  return (
    <ActionBar>
      <ActionBarButton
        icon={FolderInput}
        label="Move"
        isBusy={move.isBusy}
        isDisabled={isEmpty}
        onPress={() => setOpenSheet('move')}
      />
      <ActionBarButton
        icon={FileArchive}
        label="Export"
        isDisabled={isEmpty}
        onPress={() => navigation.navigate('Export', { documentIds: [...selectedIds] })}
      />
      <ActionBarButton
        icon={Trash}
        label="Delete"
        isDestructive
        isDisabled={isEmpty}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'move' && (
        <BinderSheet
          title={`Move ${countText} to`}
          isSelectable={({ id }) => id !== list.filter.binderId}
          onSelect={move.run}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${countText}?`}
          message="Pages, deadlines and reminders are deleted too. This can’t be undone."
          confirmLabel={`Delete ${countText}`}
          isBusy={deletion.isBusy}
          onConfirm={deletion.run}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ActionBar>
  );
}
