import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Files from 'lucide-react-native/icons/files';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatters } from '@/context/FormattersContext';
import { useTheme } from '@/context/ThemeContext';
import { FREE_DOCUMENT_LIMIT } from '@/core/license/license';
import type { HomeData } from '@/store/homeStore';

function FigureTile({ icon: Icon, figure, label }: { icon: LucideIcon; figure: string; label: string }) {
  const { colors } = useTheme();
  return (
    <Card accessible aria-label={`${label}: ${figure}`} style={styles.tile}>
      <View style={styles.figure}>
        <Icon size={16} color={colors.accent} />
        <AppText variant="figure">{figure}</AppText>
      </View>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
    </Card>
  );
}

export function FigureTiles({
  data: { documentCount, isLicensed, deadlines, amountToPay },
}: {
  data: HomeData;
}) {
  const { formatMoney } = useFormatters();
  const total = formatMoney(amountToPay.total, { isRounded: true });
  return (
    <View style={styles.tiles}>
      <FigureTile
        icon={Files}
        label="Documents"
        figure={isLicensed ? `${documentCount}` : `${documentCount}/${FREE_DOCUMENT_LIMIT}`}
      />
      <FigureTile icon={AlarmClock} label="Deadlines" figure={`${deadlines.length}`} />
      <FigureTile
        icon={Wallet}
        label={amountToPay.hasOtherCurrencies ? 'To pay, plus other currencies' : 'To pay'}
        figure={amountToPay.hasOtherCurrencies ? `${total}+` : total}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, gap: 3, padding: 12 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
