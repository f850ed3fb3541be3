import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { QueryState } from '@/store/queryStore';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/** Shows a skeleton until `query` has data, and an error with a retry if it failed. */
export function QueryContent<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}) {
  if (query.hasError) {
    return (
      <EmptyState icon={CircleAlert} tone="danger" title="Couldn’t load this" message="Nothing was changed.">
        <Button label="Try again" onPress={query.refresh} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <SkeletonList /> : children(query.data);
}
