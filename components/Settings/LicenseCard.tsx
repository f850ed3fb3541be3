import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useSharedStore } from '@/context/ArchiveContext';
import { useTheme } from '@/context/ThemeContext';
import { FREE_DOCUMENT_LIMIT } from '@/core/license/license';
import { formatCount } from '@/models/formatters';
import { createPurchaseStore, type LicenseStatus } from '@/store/licenseStore';
import { getToneColors } from '@/styles/colors';

export function LicenseCard({ isLicensed, documentCount }: LicenseStatus) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isPending } = useSharedStore(createPurchaseStore);
  if (isLicensed) {
    return (
      <Card style={styles.licensed}>
        <ListRow
          leading={<IconBox icon={BadgeCheck} size={48} {...getToneColors(colors, 'accent')} />}
          title="Full version"
          subtitle={`${formatCount(documentCount, 'document')}, and no limit`}
        />
      </Card>
    );
  }
  return (
    <Card isPadded>
      <View style={styles.header}>
        <AppText variant="section">Free version</AppText>
        {isPending && <Badge label="Purchase pending" tone="warning" icon={Hourglass} />}
      </View>
      <ProgressBar
        fraction={documentCount / FREE_DOCUMENT_LIMIT}
        label={`${documentCount} of ${FREE_DOCUMENT_LIMIT} documents used`}
      />
      <Button label="Remove the limit" onPress={() => navigation.navigate('Purchase')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  licensed: { paddingVertical: 5 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
