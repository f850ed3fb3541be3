import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { FIELD_LABELS, formatField, type FieldValues } from '@/components/Fields/fieldLabels';
import { FieldRow } from '@/components/Fields/FieldRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BinderDot } from '@/components/ui/BinderMarks';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useFormatters } from '@/context/FormattersContext';
import { getFieldStatus, type ProposedFieldName } from '@/core/capture/fieldStatus';
import type { ReviewData } from '@/store/reviewStore';

const STATUS_BADGES = {
  confident: <Badge tone="accent" icon={Check} label="Sure" />,
  uncertain: <Badge tone="warning" icon={CircleAlert} label="Check" />,
  corrected: <Badge icon={Pencil} label="Edited" />,
  empty: null,
};

interface ReviewFieldProps {
  name: ProposedFieldName;
  data: ReviewData;
  onEdit(): void;
  onChange(changes: Partial<FieldValues>): void;
}

export function ReviewField({ name, data: { draft, proposal }, onEdit, onChange }: ReviewFieldProps) {
  const formatters = useFormatters();
  const { values, extraction } = proposal;
  const status = getFieldStatus(name, proposal, draft.corrections);
  const isSettled = status === 'confident' || status === 'corrected';
  const alternativeCandidates = name === 'binder' || isSettled ? [] : extraction[name].alternativeCandidates;
  const isNewBinder = name === 'binder' && values.binder.id === null;

  return (
    <View>
      <FieldRow
        label={isNewBinder ? 'New binder' : FIELD_LABELS[name]}
        valueText={formatField(name, values, formatters)}
        emptyText={status === 'corrected' ? 'None' : 'Not found'}
        leading={name === 'binder' && <BinderDot colour={values.binder.colour} />}
        trailing={STATUS_BADGES[status]}
        onPress={onEdit}
      />
      {alternativeCandidates.length > 0 && (
        <View style={styles.alternatives}>
          <ChipRow>
            <AppText variant="secondary" color="secondaryText">
              {values[name] === null ? 'Maybe' : 'Or'}
            </AppText>
            {alternativeCandidates.map(({ value }) => {
              const label = formatField(name, { ...values, [name]: value }, formatters, 'medium') ?? '';
              return (
                <Chip
                  key={label}
                  label={label}
                  accessibilityLabel={`Use ${label}`}
                  onPress={() => onChange({ [name]: value })}
                />
              );
            })}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alternatives: { marginTop: -8, paddingHorizontal: 16, paddingBottom: 4 },
});
