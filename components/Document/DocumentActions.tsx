import { useNavigation } from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { BinderSheet } from '@/components/Fields/BinderSheet';
import { ActionBar, ActionBarButton } from '@/components/ui/ActionBar';
import { showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import type { Binder } from '@/models/binder';
import type { Document } from '@/models/document';
import type { DocumentState } from '@/store/documentStore';

export function DocumentActions({ document, store }: { document: Document; store: DocumentState }) {
  const navigation = useNavigation();
  const [isMoving, setIsMoving] = useState(false);
  const documentId = document.id;
  const share = useAction(store.shareDocument, 'Couldn’t share this document.');
  const move = useAction(async (binder: Binder) => {
    setIsMoving(false);
    if (binder.id === document.binderId) return;
    await store.updateDocument({ binderId: binder.id });
    showSuccessToast(`Moved to ${binder.name}`);
  }, 'Couldn’t move this document.');

  return (
    <ActionBar>
      <ActionBarButton
        icon={Pencil}
        label="Edit"
        onPress={() => navigation.navigate('DocumentEditor', { documentId })}
      />
      <ActionBarButton icon={FolderInput} label="Move" onPress={() => setIsMoving(true)} />
      <ActionBarButton
        icon={Signature}
        label="Sign"
        onPress={() => navigation.navigate('Sign', { documentId })}
      />
      <ActionBarButton icon={Share} label="Share" isBusy={share.isBusy} onPress={share.run} />
      {isMoving && (
        <BinderSheet
          title="Move to"
          selectedId={document.binderId}
          onSelect={move.run}
          onClose={() => setIsMoving(false)}
        />
      )}
    </ActionBar>
  );
}
