import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import type { DocumentData, DocumentState } from '@/store/documentStore';

/** Shows the loading, error and deleted states, or `children` once the document is loaded. */
export function DocumentContent(props: { store: DocumentState; children?(data: DocumentData): ReactNode }) {
  const navigation = useNavigation();
  return (
    <QueryContent query={props.store}>
      {(data) =>
        data === null ? (
          <EmptyState icon={FileX} tone="neutral" title="This document was deleted">
            <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          props.children?.(data)
        )
      }
    </QueryContent>
  );
}
