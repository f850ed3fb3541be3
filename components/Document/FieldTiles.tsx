import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DOCUMENT_TYPE_ICONS } from '@/components/ui/documentTypeIcons';
import { useFormatters } from '@/context/FormattersContext';
import { useTheme } from '@/context/ThemeContext';
import { DOCUMENT_TYPE_LABELS, type Document } from '@/models/document';
import { getMoney } from '@/models/money';

function FieldTile({
  icon: Icon,
  label,
  valueText,
}: {
  icon: LucideIcon;
  label: string;
  valueText: string | null;
}) {
  const { colors } = useTheme();
  return (
    <Card accessible style={styles.tile}>
      <Icon size={18} color={colors.accent} />
      <View style={styles.text}>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="bodyStrong" color={valueText === null ? 'secondaryText' : 'text'}>
          {valueText ?? 'None'}
        </AppText>
      </View>
    </Card>
  );
}

export function FieldTiles({ document }: { document: Document }) {
  const { formatDate, formatMoney } = useFormatters();
  const money = getMoney(document);
  return (
    <View style={styles.tiles}>
      <FieldTile icon={Building} label="Sender" valueText={document.sender} />
      <FieldTile icon={Wallet} label="Amount" valueText={money && formatMoney(money)} />
      <FieldTile
        icon={Calendar}
        label="Date"
        valueText={document.docDate && formatDate(document.docDate, 'medium')}
      />
      <FieldTile
        icon={DOCUMENT_TYPE_ICONS[document.type]}
        label="Type"
        valueText={DOCUMENT_TYPE_LABELS[document.type]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});
