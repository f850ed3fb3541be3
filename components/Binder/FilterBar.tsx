import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Files from 'lucide-react-native/icons/files';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DOCUMENT_TYPE_ICONS } from '@/components/ui/documentTypeIcons';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { showErrorToast } from '@/components/ui/toasts';
import { Touchable } from '@/components/ui/Touchable';
import type { FilterOptions } from '@/core/documents/documentList';
import { DOCUMENT_TYPE_LABELS } from '@/models/document';
import type { DocumentListState } from '@/store/documentListStore';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';

interface FilterChipProps<Value> {
  name: string;
  label: string;
  /** The option with the value null removes the filter. */
  options: Option<Value | null>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterChip<Value extends string>({ name, label, options, value, onChange }: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${name}: ${label}`}
        trailingIcon={ChevronDown}
        isAccented={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={name}
          options={options}
          value={value ?? null}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue ?? undefined);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FilterBar({ list, options }: { list: DocumentListState; options: FilterOptions }) {
  const { filter, setFilter, selectedIds } = list;
  const typeOptions = options.types.map((type) => ({
    value: type,
    title: DOCUMENT_TYPE_LABELS[type],
    icon: DOCUMENT_TYPE_ICONS[type],
  }));
  const yearOptions = options.years.map((year) => ({ value: year, title: year }));
  return (
    <Card style={styles.card}>
      <View style={styles.filters}>
        <ChipRow>
          <FilterChip
            name="Type"
            label={filter.type ? DOCUMENT_TYPE_LABELS[filter.type] : 'All types'}
            options={[{ value: null, title: 'All types', icon: Files }, ...typeOptions]}
            value={filter.type}
            onChange={(type) => setFilter({ type })}
          />
          <FilterChip
            name="Year"
            label={filter.year ?? 'All years'}
            options={[{ value: null, title: 'All years' }, ...yearOptions]}
            value={filter.year}
            onChange={(year) => setFilter({ year })}
          />
        </ChipRow>
      </View>
      <Touchable
        aria-label={selectedIds ? 'Select all' : 'Select'}
        onPress={() => (selectedIds ? list.selectAll().catch(showErrorToast) : list.startSelection())}
        style={styles.selectButton}
      >
        <AppText variant="bodyMedium" color="accent">
          {selectedIds ? 'All' : 'Select'}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10, paddingRight: 12, paddingVertical: 4 },
  filters: { flex: 1 },
  selectButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
