import { FlashList } from '@shopify/flash-list';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenContent, ScreenFrame, useContentPadding } from '@/components/ui/Screen';
import { showErrorToast } from '@/components/ui/toasts';
import { useQueryStore } from '@/context/ArchiveContext';
import { MAX_QUERY_LENGTH } from '@/core/search/searchQuery';
import { createSearchStore } from '@/store/searchStore';
import { DictationHint } from './DictationHint';
import { ExampleQueries } from './ExampleQueries';
import { FilterChips } from './FilterChips';
import { ListeningCard } from './ListeningCard';
import { MicrophoneButton } from './MicrophoneButton';
import { ResultRow } from './ResultRow';
import { ResultSummary } from './ResultSummary';
import { SearchField } from './SearchField';
import { useDictation } from './useDictation';

export function SearchScreen() {
  const search = useQueryStore(createSearchStore);
  const { text, data, hasError, setText, loadNextPage, listResultIds } = search;
  const { isAvailable, isListening, toggleDictation, cancelDictation } = useDictation(setText);
  const contentPadding = useContentPadding();
  const results = data?.kind === 'results' && !hasError ? data.results : [];

  function editText(editedText: string): void {
    cancelDictation();
    void setText(editedText);
  }

  const header = (
    <ScreenContent>
      <SearchField
        text={text}
        placeholder={isListening ? 'Listening…' : 'Search your documents'}
        onChangeText={editText}
        trailing={isAvailable && <MicrophoneButton isListening={isListening} onPress={toggleDictation} />}
      />
      {isListening && <ListeningCard />}
      {text === '' && <DictationHint />}
      {text.length >= MAX_QUERY_LENGTH && (
        <Banner
          icon={TextCursorInput}
          tone="warning"
          message={`A search can have up to ${MAX_QUERY_LENGTH} characters.`}
        />
      )}
      <QueryContent query={search}>
        {(content) =>
          content.kind === 'examples' ? (
            <ExampleQueries
              examples={content.examples}
              isArchiveEmpty={content.documentCount === 0}
              onSelect={editText}
            />
          ) : (
            <View style={styles.resultHeader}>
              <FilterChips
                query={content.matches.query}
                mainCurrency={content.mainCurrency}
                onChangeText={editText}
              />
              <ResultSummary matches={content.matches} listResultIds={listResultIds} />
            </View>
          )
        }
      </QueryContent>
    </ScreenContent>
  );

  return (
    <ScreenFrame title="Search" subtitle="Ask in your own words">
      <FlashList
        data={results}
        keyExtractor={(result) => result.document.id}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} count={results.length}>
            <ResultRow result={item} />
          </ListCardItem>
        )}
        ListHeaderComponent={header}
        onEndReached={() => loadNextPage().catch(showErrorToast)}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ resultHeader: { gap: 6 } });
