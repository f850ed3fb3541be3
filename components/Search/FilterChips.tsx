import X from 'lucide-react-native/icons/x';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DOCUMENT_TYPE_ICONS } from '@/components/ui/documentTypeIcons';
import { useFormatters } from '@/context/FormattersContext';
import { removeFilter, type SearchQuery } from '@/core/search/searchQuery';
import { FILTER_ICONS } from './filterIcons';
import { getFilterLabel } from './filterLabels';

interface FilterChipsProps {
  query: SearchQuery;
  mainCurrency: string;
  onChangeText(text: string): void;
}

export function FilterChips({ query, mainCurrency, onChangeText }: FilterChipsProps) {
  const formatters = useFormatters();
  if (query.filters.length === 0) return null;
  return (
    <ChipRow>
      {query.filters.map((filter) => {
        const label = getFilterLabel(filter, mainCurrency, formatters);
        return (
          <Chip
            key={filter.start}
            label={label}
            accessibilityLabel={`Remove filter: ${label}`}
            icon={filter.kind === 'type' ? DOCUMENT_TYPE_ICONS[filter.type] : FILTER_ICONS[filter.kind]}
            trailingIcon={X}
            isAccented
            onPress={() => onChangeText(removeFilter(query, filter))}
          />
        );
      })}
    </ChipRow>
  );
}
