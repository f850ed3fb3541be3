import { useNavigation } from '@react-navigation/native';
import { DocumentDeadlines } from '@/components/Deadlines/DocumentDeadlines';
import { DocumentSyncStatus } from '@/components/Sync/DocumentSyncStatus';
import { BackButton, Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { formatBinderPath } from '@/models/binderTree';
import { createDocumentStore } from '@/store/documentStore';
import { DocumentActions } from './DocumentActions';
import { DocumentContent } from './DocumentContent';
import { DocumentMenu } from './DocumentMenu';
import { DocumentOrigin } from './DocumentOrigin';
import { FieldTiles } from './FieldTiles';
import { PageCarousel } from './PageCarousel';
import { TagsAndNotes } from './TagsAndNotes';

export function DocumentScreen({ documentId }: { documentId: string }) {
  const navigation = useNavigation();
  const store = useQueryStore(createDocumentStore, documentId);
  const { data } = store;
  return (
    <Screen
      title={data?.document.title ?? 'Document'}
      subtitle={data ? formatBinderPath(data.binderPath) : undefined}
      binderColour={data?.binder.colour}
      leading={<BackButton />}
      actions={data && <DocumentMenu document={data.document} onDelete={store.deleteDocument} />}
      footer={data && <DocumentActions document={data.document} store={store} />}
    >
      <DocumentContent store={store}>
        {(loadedData) => (
          <>
            <PageCarousel
              pages={loadedData.pages}
              onOpen={(pageIndex) => navigation.navigate('PageViewer', { documentId, pageIndex })}
            />
            <FieldTiles data={loadedData} onChange={store.updateDocument} />
            <DocumentDeadlines documentId={documentId} />
            <TagsAndNotes document={loadedData.document} store={store} />
            <DocumentOrigin document={loadedData.document} />
            <DocumentSyncStatus documentId={documentId} />
          </>
        )}
      </DocumentContent>
    </Screen>
  );
}
