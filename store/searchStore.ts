import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { coalesceCalls } from '@/core/async';
import { countDocuments } from '@/core/documents/documentQueries';
import { listExampleQueries, type ExampleQuery } from '@/core/search/exampleQueries';
import { findMatches, type SearchMatches } from '@/core/search/findMatches';
import { loadSearchContext, type SearchContext } from '@/core/search/searchContext';
import { listMatchIds, loadResults, RESULT_PAGE_SIZE, type SearchResult } from '@/core/search/searchResults';
import type { QueryState } from './queryStore';

export type SearchData =
  | { kind: 'examples'; examples: ExampleQuery[]; documentCount: number }
  | { kind: 'results'; matches: SearchMatches; results: SearchResult[]; mainCurrency: string };

interface SearchState extends QueryState<SearchData> {
  text: string;
  setText(text: string): Promise<void>;
  loadNextPage(): Promise<void>;
  listResultIds(): Promise<string[]>;
}

export function createSearchStore(archive: Archive) {
  const { database } = archive;
  let cachedContext: SearchContext | undefined;
  let isContextStale = true;
  let resultLimit = RESULT_PAGE_SIZE;

  async function getContext(): Promise<SearchContext> {
    if (cachedContext && !isContextStale) return cachedContext;
    isContextStale = false;
    cachedContext = undefined;
    return (cachedContext = await loadSearchContext(archive));
  }

  async function loadData(text: string): Promise<SearchData> {
    if (text.trim() === '') {
      const examples = await listExampleQueries(database);
      return { kind: 'examples', examples, documentCount: await countDocuments(database) };
    }
    const context = await getContext();
    const matches = await findMatches(database, text, context);
    const results = await loadResults(database, matches, 0, resultLimit);
    return { kind: 'results', matches, results, mainCurrency: context.currency };
  }

  return createStore<SearchState>((set, get) => {
    // Searches run one at a time on the latest text, so an earlier result cannot arrive after a later one.
    const runSearch = coalesceCalls(() =>
      loadData(get().text).then(
        (data) => set({ data, hasError: false }),
        () => set({ hasError: true }),
      ),
    );

    return {
      text: '',
      data: undefined,
      hasError: false,
      refresh() {
        isContextStale = true;
        return runSearch();
      },
      setText(text) {
        resultLimit = RESULT_PAGE_SIZE;
        set({ text });
        return runSearch();
      },
      loadNextPage: coalesceCalls(async () => {
        const { data } = get();
        if (data?.kind !== 'results') return;
        const page = await loadResults(database, data.matches, data.results.length);
        if (get().data !== data || page.length === 0) return;
        resultLimit = data.results.length + page.length;
        set({ data: { ...data, results: [...data.results, ...page] } });
      }),
      async listResultIds() {
        const { data } = get();
        return data?.kind === 'results' ? listMatchIds(database, data.matches) : [];
      },
    };
  });
}
