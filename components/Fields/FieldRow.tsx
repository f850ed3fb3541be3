import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';

interface FieldRowProps {
  label: string;
  valueText: string | null;
  emptyText?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
}

/** A labelled value that opens its editor when pressed. */
export function FieldRow({ label, valueText, emptyText = 'Add', leading, trailing, onPress }: FieldRowProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        <View style={styles.value}>
          {leading}
          <AppText
            variant={valueText === null ? 'body' : 'bodyStrong'}
            color={valueText === null ? 'secondaryText' : 'text'}
            style={styles.text}
          >
            {valueText ?? emptyText}
          </AppText>
        </View>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  text: { flex: 1, gap: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
