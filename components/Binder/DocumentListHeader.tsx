import FilePlus from 'lucide-react-native/icons/file-plus';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useSharedStore } from '@/context/ArchiveContext';
import type { Binder } from '@/models/binder';
import { createCaptureStore } from '@/store/captureStore';
import type { DocumentListState } from '@/store/documentListStore';
import { FilterBar } from './FilterBar';

function NoDocuments({ binder }: { binder?: Binder }) {
  const { chooseSourceForBinder } = useSharedStore(createCaptureStore);
  return (
    <EmptyState
      icon={FilePlus}
      title="No documents here yet"
      message="Scan or import one, or move one here from another binder."
    >
      <Button label="Scan or import" icon={ScanLine} onPress={() => chooseSourceForBinder(binder)} />
    </EmptyState>
  );
}

/** The filters above the documents, or the state that replaces them. */
export function DocumentListHeader(props: {
  list: DocumentListState;
  binder?: Binder;
  hasChildBinders: boolean;
}) {
  const { list, binder, hasChildBinders } = props;
  return (
    <QueryContent query={list}>
      {({ documents, filterOptions }) => {
        if (filterOptions.types.length === 0) return hasChildBinders ? null : <NoDocuments binder={binder} />;
        return (
          <>
            <FilterBar list={list} options={filterOptions} />
            {documents.length === 0 && (
              <EmptyState icon={ListFilter} tone="neutral" title="Nothing matches these filters">
                <Button
                  label="Clear filters"
                  variant="secondary"
                  onPress={() => list.setFilter({ type: undefined, year: undefined })}
                />
              </EmptyState>
            )}
          </>
        );
      }}
    </QueryContent>
  );
}
