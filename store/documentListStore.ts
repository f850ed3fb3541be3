import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { coalesceCalls, createTaskQueue } from '@/core/async';
import { deleteDocuments } from '@/core/documents/deleteDocuments';
import {
  listDocumentIds,
  listDocuments,
  listFilterOptions,
  type DocumentFilter,
  type FilterOptions,
} from '@/core/documents/documentList';
import { moveDocuments } from '@/core/documents/moveDocuments';
import type { DocumentSummary } from '@/models/document';
import type { QueryState } from './queryStore';

export const DOCUMENT_PAGE_SIZE = 40;

interface DocumentListData {
  documents: DocumentSummary[];
  hasMore: boolean;
  filterOptions: FilterOptions;
}

export interface DocumentListState extends QueryState<DocumentListData> {
  filter: DocumentFilter;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  loadMore(): Promise<void>;
  setFilter(changes: Pick<DocumentFilter, 'type' | 'year'>): Promise<void>;
  startSelection(): void;
  endSelection(): void;
  toggleSelection(documentId: string): void;
  /** Includes matching documents that are not loaded yet. */
  selectAll(): Promise<void>;
  moveSelection(binderId: string): Promise<void>;
  deleteSelection(): Promise<void>;
}

/** Holds the loaded pages of a binder's documents, or of all documents. */
export function createDocumentListStore(archive: Archive, binderId: string | undefined) {
  const { database } = archive;
  const enqueue = createTaskQueue();
  return createStore<DocumentListState>((set, get) => {
    const enqueueLoad = (load: () => Promise<void>) => enqueue(load).catch(() => set({ hasError: true }));
    const getSelectedIds = () => [...(get().selectedIds ?? [])];

    async function loadFirstRows(limit: number) {
      const documents = await listDocuments(database, get().filter, { limit });
      const filterOptions = await listFilterOptions(database, binderId);
      set({ data: { documents, hasMore: documents.length === limit, filterOptions }, hasError: false });
    }

    /** Loads as many rows as are shown, so that the scroll position survives a database write. */
    function reloadRows() {
      const loadedCount = get().data?.documents.length ?? 0;
      return loadFirstRows(Math.max(1, Math.ceil(loadedCount / DOCUMENT_PAGE_SIZE)) * DOCUMENT_PAGE_SIZE);
    }

    async function loadNextPage() {
      const { data, filter } = get();
      if (!data?.hasMore) return;
      const afterId = data.documents.at(-1)?.id;
      const page = await listDocuments(database, filter, { limit: DOCUMENT_PAGE_SIZE, afterId });
      const documents = [...data.documents, ...page];
      set({ data: { ...data, documents, hasMore: page.length === DOCUMENT_PAGE_SIZE } });
    }

    return {
      data: undefined,
      hasError: false,
      filter: { binderId },
      selectedIds: null,
      refresh: coalesceCalls(() => enqueueLoad(reloadRows)),
      loadMore: coalesceCalls(() => enqueueLoad(loadNextPage)),
      setFilter: (changes) =>
        enqueueLoad(() => {
          // A document that the filter hides must not stay selected.
          set(({ filter, selectedIds }) => ({
            filter: { ...filter, ...changes },
            selectedIds: selectedIds && new Set(),
          }));
          return loadFirstRows(DOCUMENT_PAGE_SIZE);
        }),
      startSelection: () => set({ selectedIds: new Set() }),
      endSelection: () => set({ selectedIds: null }),
      toggleSelection(documentId) {
        const selectedIds = new Set(get().selectedIds);
        if (!selectedIds.delete(documentId)) selectedIds.add(documentId);
        set({ selectedIds });
      },
      selectAll: async () => set({ selectedIds: new Set(await listDocumentIds(database, get().filter)) }),
      async moveSelection(targetId) {
        await moveDocuments(archive, getSelectedIds(), targetId);
        set({ selectedIds: null });
      },
      async deleteSelection() {
        await deleteDocuments(archive, getSelectedIds());
        set({ selectedIds: null });
      },
    };
  });
}
