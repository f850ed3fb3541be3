import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { createSignStore } from '@/store/signatureStore';
import { SignForm } from './SignForm';

export function SignScreen({ documentId }: { documentId: string }) {
  const query = useQueryStore(createSignStore, documentId);
  const [pageIndex, setPageIndex] = useState(0);
  const page = query.data?.pages[pageIndex] ?? query.data?.pages.at(-1);
  if (query.data && page) {
    return (
      <SignForm
        {...query.data}
        page={page}
        onSelectPage={setPageIndex}
        onSign={query.signPage}
        onRestore={query.restoreOriginalPage}
      />
    );
  }
  return (
    <Screen title="Sign" leading={<CloseButton />}>
      <QueryContent query={query}>
        {() => <EmptyState icon={FileX} tone="neutral" title="This document was deleted" />}
      </QueryContent>
    </Screen>
  );
}
