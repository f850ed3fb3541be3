import type { Archive } from '@/core/archive/Archive';

const storesByArchive = new WeakMap<Archive, Map<unknown, unknown>>();

/** Returns the one store that `createStore` makes for `archive`, for state that outlives a screen. */
export function getSharedStore<Store>(archive: Archive, createStore: (archive: Archive) => Store): Store {
  const stores = storesByArchive.get(archive) ?? new Map<unknown, unknown>();
  storesByArchive.set(archive, stores);
  if (!stores.has(createStore)) stores.set(createStore, createStore(archive));
  return stores.get(createStore) as Store;
}
