import { useEffect, useMemo } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Archive } from '@/core/archive/Archive';
import type { QueryState } from '@/store/queryStore';
import { getSharedStore } from '@/store/sharedStores';
import { createRequiredContext } from './createRequiredContext';
import { useToday } from './TodayContext';

export const [ArchiveContext, useArchive] = createRequiredContext<Archive>('ArchiveContext');

/** Subscribes to the archive's single instance of a store. */
export function useSharedStore<State>(createStore: (archive: Archive) => StoreApi<State>): State {
  return useStore(getSharedStore(useArchive(), createStore));
}

/**
 * Creates a query store for this component, and refreshes it on mount, after each database write and when the
 * date changes. `createStore` and `argument` must keep their identity between renders.
 */
export function useQueryStore<State extends QueryState, Argument = undefined>(
  createStore: (archive: Archive, argument: Argument) => StoreApi<State>,
  argument?: Argument,
): State {
  const archive = useArchive();
  const today = useToday();
  const store = useMemo(() => createStore(archive, argument as Argument), [archive, createStore, argument]);
  useEffect(() => {
    const { refresh } = store.getState();
    void refresh();
    return archive.database.subscribe(() => void refresh());
  }, [archive, store, today]);
  return useStore(store);
}
