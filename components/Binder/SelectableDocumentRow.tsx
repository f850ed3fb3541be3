import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckboxMark } from '@/components/ui/CheckboxMark';
import { DocumentRow } from '@/components/ui/DocumentRow';
import { DOCUMENT_TYPE_ICONS } from '@/components/ui/documentTypeIcons';
import { useFormatters } from '@/context/FormattersContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { toCalendarDate } from '@/models/calendarDate';
import { DOCUMENT_TYPE_LABELS, type DocumentSummary } from '@/models/document';

interface SelectableDocumentRowProps {
  document: DocumentSummary;
  isBinderShown: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle(documentId: string): void;
}

/** Names the type, unless the line above does, and the day that an undated document is sorted by. */
function TypeDetail({ document: { type, sender, docDate, createdAt } }: { document: DocumentSummary }) {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const Icon = DOCUMENT_TYPE_ICONS[type];
  const parts = [
    ...(sender === null ? [] : [DOCUMENT_TYPE_LABELS[type]]),
    ...(docDate === null ? [`Added ${formatDate(toCalendarDate(new Date(createdAt)), 'medium')}`] : []),
  ];
  return (
    <View style={styles.detail}>
      {sender !== null && <Icon size={13} color={colors.secondaryText} />}
      <AppText variant="secondary" color="secondaryText" numberOfLines={1} style={styles.detailText}>
        {parts.join(' · ')}
      </AppText>
    </View>
  );
}

export function SelectableDocumentRow(props: SelectableDocumentRowProps) {
  const { document, isBinderShown, isSelected, onToggle } = props;
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isSelecting = isSelected !== undefined;

  function toggleSelection() {
    haptics.playSelection();
    onToggle(document.id);
  }

  return (
    <DocumentRow
      document={document}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      detail={isBinderShown ? undefined : <TypeDetail document={document} />}
      leading={isSelecting && <CheckboxMark isChecked={isSelected} />}
      onPress={
        isSelecting ? toggleSelection : () => navigation.navigate('Document', { documentId: document.id })
      }
      onLongPress={toggleSelection}
    />
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  detailText: { flexShrink: 1 },
});
