import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import type { DocumentData, DocumentState } from '@/store/documentStore';

/** Shows the loading, error and deleted states, or `children` once the document is loaded. */
export function DocumentContent(props: { store: DocumentState; children?(data: DocumentData): ReactNode }) {
  return (
    <QueryContent query={props.store}>
      {(data) =>
        data === null ? (
          <EmptyState icon={FileX} tone="neutral" title="This document was deleted" />
        ) : (
          props.children?.(data)
        )
      }
    </QueryContent>
  );
}
