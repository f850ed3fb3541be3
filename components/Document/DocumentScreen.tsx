import FileX from 'lucide-react-native/icons/file-x';
import { DocumentDeadlines } from '@/components/Deadlines/DocumentDeadlines';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { createDocumentStore } from '@/store/documentStore';
import { FieldTiles } from './FieldTiles';
import { PageCarousel } from './PageCarousel';

export function DocumentScreen({ documentId }: { documentId: string }) {
  const query = useQueryStore(createDocumentStore, documentId);
  const binderPath = query.data?.binderPath;
  return (
    <Screen
      title={query.data?.document.title ?? 'Document'}
      subtitle={binderPath?.map(({ name }) => name).join(' › ')}
      binderColour={binderPath?.at(-1)?.colour}
      leading={<BackButton />}
    >
      <QueryContent query={query}>
        {(data) =>
          data === null ? (
            <EmptyState icon={FileX} tone="neutral" title="This document was deleted" />
          ) : (
            <>
              <PageCarousel pages={data.pages} />
              <FieldTiles document={data.document} />
              <DocumentDeadlines documentId={documentId} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
