import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldEditor } from '@/components/Fields/FieldEditor';
import { FIELD_LABELS, formatField, type FieldName } from '@/components/Fields/fieldLabels';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DOCUMENT_TYPE_ICONS } from '@/components/ui/documentTypeIcons';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/components/ui/useAction';
import { useFormatters } from '@/context/FormattersContext';
import { useTheme } from '@/context/ThemeContext';
import type { DocumentChanges } from '@/core/documents/updateDocument';
import type { DocumentData } from '@/store/documentStore';
import { toDocumentChanges, toFieldValues } from './fieldValues';

interface FieldTilesProps {
  data: DocumentData;
  onChange(changes: DocumentChanges): Promise<void>;
}

/** Each tile opens the editor of its field and saves at once. */
export function FieldTiles({ data, onChange }: FieldTilesProps) {
  const { colors } = useTheme();
  const formatters = useFormatters();
  const [editedField, setEditedField] = useState<FieldName | null>(null);
  const save = useAction(onChange, 'Couldn’t save that change.');
  const values = toFieldValues(data);
  const tiles = [
    { name: 'sender', icon: Building },
    { name: 'amount', icon: Wallet },
    { name: 'docDate', icon: Calendar },
    { name: 'type', icon: DOCUMENT_TYPE_ICONS[data.document.type] },
  ] as const;

  return (
    <View style={styles.tiles}>
      {tiles.map(({ name, icon: Icon }) => {
        const valueText = formatField(name, values, formatters, 'medium');
        return (
          <Touchable key={name} onPress={() => setEditedField(name)} style={styles.tile}>
            <Card style={styles.card}>
              <Icon size={18} color={colors.accent} />
              <View style={styles.text}>
                <AppText variant="label" color="secondaryText">
                  {FIELD_LABELS[name]}
                </AppText>
                <AppText
                  variant={valueText === null ? 'body' : 'bodyStrong'}
                  color={valueText === null ? 'secondaryText' : 'text'}
                >
                  {valueText ?? 'Add'}
                </AppText>
              </View>
            </Card>
          </Touchable>
        );
      })}
      {editedField && (
        <FieldEditor
          name={editedField}
          values={values}
          onChange={(changes) => save.run(toDocumentChanges(changes))}
          onClose={() => setEditedField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // A tile is as wide as its value needs, so a long value takes a row of its own and does not break.
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 9,
  },
  text: { flexShrink: 1 },
});
