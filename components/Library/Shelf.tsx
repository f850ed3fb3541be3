import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { CountedBinder } from '@/core/binders/binderQueries';
import { getSpineSize } from '@/models/binder';
import { formatCount } from '@/models/formatters';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import { ShelfBoard } from './ShelfBoard';
import { Spine } from './Spine';

export function Shelf({ binders }: { binders: CountedBinder[] }) {
  return (
    <Card style={styles.card}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.spines}>
        {binders.map((binder) => (
          <View
            key={binder.id}
            accessible
            aria-label={`${binder.name}, ${formatCount(binder.totalDocumentCount, 'document')}`}
            style={styles.slot}
          >
            <Spine
              binder={binder}
              documentCount={binder.totalDocumentCount}
              {...getSpineSize(binder.totalDocumentCount)}
            />
          </View>
        ))}
      </ScrollView>
      <ShelfBoard />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 22, paddingBottom: 24 },
  spines: { alignItems: 'flex-end', paddingHorizontal: 12 },
  slot: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', paddingHorizontal: 3 },
});
