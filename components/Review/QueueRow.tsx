import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { BinderLabel } from '@/components/ui/BinderMarks';
import { DocumentRow } from '@/components/ui/DocumentRow';
import type { QueueItem } from '@/store/reviewQueueStore';

const CHECK_BADGE = <Badge tone="warning" icon={CircleAlert} label="Check" />;

const STATUS_BADGES = {
  confident: <Badge tone="accent" icon={Check} label="Sure" />,
  uncertain: CHECK_BADGE,
  incomplete: CHECK_BADGE,
  duplicate: <Badge icon={Copy} label="Already saved" />,
};

export function QueueRow({ item: { summary, status }, onPress }: { item: QueueItem; onPress(): void }) {
  const detail = (
    <View style={styles.detail}>
      <View style={styles.binder}>
        <BinderLabel colour={summary.binderColour} text={summary.binderName} />
      </View>
      {STATUS_BADGES[status]}
    </View>
  );
  return <DocumentRow document={summary} detail={detail} onPress={() => onPress()} />;
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  binder: { flex: 1 },
});
