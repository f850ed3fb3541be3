import { StyleSheet, View } from 'react-native';
import { FIELD_LABELS, formatField, type FieldValues } from '@/components/Fields/fieldLabels';
import { FieldRow } from '@/components/Fields/FieldRow';
import { AppText } from '@/components/ui/AppText';
import { BinderDot } from '@/components/ui/BinderMarks';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useFormatters } from '@/context/FormattersContext';
import type { DraftReview } from '@/core/capture/draftReview';
import { getFieldRegion, listAlternativeValues } from '@/core/capture/fieldCandidates';
import { getFieldStatus, type ProposedFieldName } from '@/core/capture/fieldStatus';
import { FieldStatusMark } from './FieldStatusMark';
import { PageExcerpt } from './PageExcerpt';

function getDueDateNote({ draft, proposal: { values, extraction } }: DraftReview): string | null {
  if (values.dueDate !== null)
    return extraction.isDirectDebit ? 'Paid by direct debit. It is marked done after this day.' : null;
  return extraction.isDueDateMissing && !('dueDate' in draft.corrections)
    ? 'Add the date to get a reminder.'
    : null;
}

interface ReviewFieldProps {
  name: ProposedFieldName;
  review: DraftReview;
  /** A focused field shows where its value was read, and the other values that were found. */
  isFocused: boolean;
  onFocusChange(isFocused: boolean): void;
  onEdit(): void;
  onEnlarge(): void;
  onChange(changes: Partial<FieldValues>): void;
}

export function ReviewField({
  name,
  review,
  isFocused,
  onFocusChange,
  onEdit,
  onEnlarge,
  onChange,
}: ReviewFieldProps) {
  const formatters = useFormatters();
  const { draft, proposal } = review;
  const { values } = proposal;
  const label = name === 'binder' && values.binder.id === null ? 'New binder' : FIELD_LABELS[name];
  const status = getFieldStatus(name, proposal, draft.corrections);
  const region = getFieldRegion(name, proposal);
  const page = region && draft.pages[region.pageIndex];
  const alternativeValues = listAlternativeValues(name, proposal);
  const isSettled = status === 'confident' || status === 'corrected';
  const hasDetails = region !== null || (isSettled && alternativeValues.length > 0);
  const note = name === 'dueDate' ? getDueDateNote(review) : null;

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.value}>
          <FieldRow
            label={label}
            valueText={formatField(name, values, formatters)}
            emptyText={status === 'corrected' ? 'None' : 'Not found'}
            leading={name === 'binder' && <BinderDot colour={values.binder.colour} />}
            onPress={onEdit}
          />
        </View>
        <FieldStatusMark
          fieldLabel={label}
          status={status}
          isExpanded={isFocused}
          onToggle={hasDetails ? () => onFocusChange(!isFocused) : undefined}
        />
      </View>
      {note && (
        <AppText variant="secondary" color="secondaryText" style={styles.note}>
          {note}
        </AppText>
      )}
      {(isFocused || !isSettled) && alternativeValues.length > 0 && (
        <View style={styles.alternatives}>
          <ChipRow>
            <AppText variant="secondary" color="secondaryText">
              {values[name] === null ? 'Maybe' : 'Or'}
            </AppText>
            {alternativeValues.map((value) => {
              const valueText = formatField(name, { ...values, [name]: value }, formatters, 'medium') ?? '';
              return (
                <Chip
                  key={valueText}
                  label={valueText}
                  accessibilityLabel={`Use ${valueText}`}
                  onPress={() => onChange({ [name]: value })}
                />
              );
            })}
          </ChipRow>
        </View>
      )}
      {isFocused && page && (
        <View style={styles.excerpt}>
          <PageExcerpt page={page} region={region} onPress={onEnlarge} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  value: { flex: 1 },
  note: { marginTop: -6, paddingHorizontal: 16, paddingBottom: 10 },
  alternatives: { marginTop: -8, paddingHorizontal: 16, paddingBottom: 4 },
  excerpt: { paddingHorizontal: 12, paddingBottom: 12 },
});
