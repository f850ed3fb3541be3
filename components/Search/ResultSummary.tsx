import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/components/ui/useAction';
import { useFormatters } from '@/context/FormattersContext';
import type { SearchMatches } from '@/core/search/findMatches';
import { formatCount } from '@/models/formatters';

interface ResultSummaryProps {
  matches: SearchMatches;
  listResultIds(): Promise<string[]>;
}

export function ResultSummary({ matches: { query, rowNumbers, totals }, listResultIds }: ResultSummaryProps) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const exportResults = useAction(async () =>
    navigation.navigate('Export', { documentIds: await listResultIds() }),
  );
  return (
    <View aria-live="polite">
      {rowNumbers.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="Nothing matches — remove a filter."
          message={
            query.filters.length > 0
              ? 'Tap a filter above to remove it, or put a word in quotes to look for it as written.'
              : 'Try fewer words, or just the start of one.'
          }
        />
      ) : (
        <Section
          title={formatCount(rowNumbers.length, 'document')}
          detail={totals.map((total) => formatMoney(total)).join(' + ') || undefined}
          action={{ label: 'Export', accessibilityLabel: 'Export these results', onPress: exportResults.run }}
        />
      )}
    </View>
  );
}
