import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { Page } from '@/models/page';

const PAGE_HEIGHT = 276;

export function PageCarousel({ pages }: { pages: Page[] }) {
  return (
    <Card style={styles.card}>
      <FlatList
        horizontal
        data={pages}
        initialNumToRender={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pages}
        renderItem={({ item: page }) => (
          <View accessible role="img" aria-label={`Page ${page.index + 1} of ${pages.length}`}>
            <Thumbnail
              path={page.thumbnailPath}
              width={(PAGE_HEIGHT * page.width) / page.height}
              height={PAGE_HEIGHT}
            />
          </View>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  pages: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: 14 },
});
