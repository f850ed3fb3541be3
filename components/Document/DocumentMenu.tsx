import { StackActions, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { HeaderButton } from '@/components/ui/Header';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import type { Document } from '@/models/document';

export function DocumentMenu({ document, onDelete }: { document: Document; onDelete(): Promise<void> }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const deletion = useAction(async () => {
    await onDelete();
    showSuccessToast('Document deleted');
    navigation.goBack();
  }, 'Couldn’t delete this document.');
  const items = [
    {
      title: 'Open its binder',
      icon: FolderOpen,
      onPress: () => navigation.dispatch(StackActions.push('Binder', { binderId: document.binderId })),
    },
    {
      title: 'Export',
      icon: FileArchive,
      onPress: () => navigation.navigate('Export', { documentIds: [document.id] }),
    },
    { title: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenSheet('delete') },
  ];

  return (
    <>
      <HeaderButton icon={Ellipsis} label="Document options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title="Document" items={items} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this document?"
          message="Its pages, deadlines and reminders are deleted too. This can’t be undone."
          confirmLabel="Delete document"
          isBusy={deletion.isBusy}
          onConfirm={deletion.run}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
