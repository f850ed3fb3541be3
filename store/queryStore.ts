import { createStore, type StoreApi } from 'zustand/vanilla';
import { coalesceCalls } from '@/core/async';

export interface QueryState<Data = unknown> {
  /** Undefined until the first load completes. */
  data: Data | undefined;
  hasError: boolean;
  refresh(): Promise<void>;
}

/** Creates a store that holds the result of `loadData`, with a feature's `actions` beside it. */
export function createQueryStore<Data, Actions extends object = object>(
  loadData: () => Promise<Data>,
  actions?: Actions,
): StoreApi<QueryState<Data> & Actions> {
  type State = QueryState<Data> & Actions;
  return createStore<State>((set) => ({
    ...(actions as Actions),
    data: undefined,
    hasError: false,
    refresh: coalesceCalls(async () => {
      try {
        set({ data: await loadData(), hasError: false } as Partial<State>);
      } catch {
        set({ hasError: true } as Partial<State>);
      }
    }),
  }));
}
