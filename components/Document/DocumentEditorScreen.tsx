import { CloseButton, Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { createDocumentStore } from '@/store/documentStore';
import { DocumentContent } from './DocumentContent';
import { DocumentForm } from './DocumentForm';

export function DocumentEditorScreen({ documentId }: { documentId: string }) {
  const store = useQueryStore(createDocumentStore, documentId);
  if (store.data) return <DocumentForm data={store.data} onSave={store.updateDocument} />;
  return (
    <Screen title="Edit document" leading={<CloseButton />}>
      <DocumentContent store={store} />
    </Screen>
  );
}
