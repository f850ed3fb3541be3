import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Files from 'lucide-react-native/icons/files';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useFormatters } from '@/context/FormattersContext';
import { useTheme } from '@/context/ThemeContext';
import { FREE_DOCUMENT_LIMIT } from '@/core/license/license';
import type { HomeData } from '@/store/homeStore';

interface FigureTileProps {
  icon: LucideIcon;
  figure: string;
  label: string;
  onPress(): void;
}

function FigureTile({ icon: Icon, figure, label, onPress }: FigureTileProps) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card style={styles.tile}>
      <Touchable aria-label={`${label}: ${figure}`} onPress={() => onPress()} style={styles.content}>
        <View style={styles.figure}>
          {!isNarrow && <Icon size={16} color={colors.accent} />}
          <AppText variant="figure">{figure}</AppText>
        </View>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      </Touchable>
    </Card>
  );
}

export function FigureTiles({ data }: { data: HomeData }) {
  const { documentCount, isLicensed, deadlines, amountToPay } = data;
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const total = formatMoney(amountToPay.total, { isRounded: true });
  const openDeadlines = () => navigation.navigate('Tabs', { screen: 'Deadlines' });
  return (
    <View style={styles.tiles}>
      <FigureTile
        icon={Files}
        label="Documents"
        figure={isLicensed ? `${documentCount}` : `${documentCount}/${FREE_DOCUMENT_LIMIT}`}
        onPress={() => (isLicensed ? navigation.navigate('Binder', {}) : navigation.navigate('Purchase'))}
      />
      <FigureTile
        icon={AlarmClock}
        label="Deadlines"
        figure={`${deadlines.length}`}
        onPress={openDeadlines}
      />
      <FigureTile
        icon={Wallet}
        label={amountToPay.hasOtherCurrencies ? 'To pay, plus other currencies' : 'To pay'}
        figure={amountToPay.hasOtherCurrencies ? `${total}+` : total}
        onPress={openDeadlines}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, minWidth: '28%' },
  content: { gap: 3, paddingHorizontal: 11, paddingVertical: 12 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
