import FileArchive from 'lucide-react-native/icons/file-archive';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { createExportDefaultsStore } from '@/store/exportPreviewStore';
import { ExportForm } from './ExportForm';

export function ExportScreen({ binderId, documentIds }: { binderId?: string; documentIds?: string[] }) {
  const query = useQueryStore(createExportDefaultsStore);
  if (query.data && query.data.documentCount > 0)
    return <ExportForm defaults={query.data} initialBinderId={binderId} documentIds={documentIds} />;
  return (
    <Screen title="Export" leading={<BackButton />}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon={FileArchive}
            title="Nothing to export yet"
            message="Add a document first. Then you can send your papers to your accountant as a table, with the files."
          />
        )}
      </QueryContent>
    </Screen>
  );
}
