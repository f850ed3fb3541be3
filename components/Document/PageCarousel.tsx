import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import type { Page, Size } from '@/models/page';
import { FIXED_COLORS } from '@/styles/colors';
import { RADII, SCREEN_MARGIN } from '@/styles/metrics';

const MAX_PAGE_HEIGHT = 276;
const MIN_PAGE_WIDTH = 110;
const MIN_SIDE_PADDING = 32;
const GAP = 12;

/** A narrow receipt is cropped at the bottom rather than shrunk to a strip. */
function getThumbnailSize({ width, height }: Size, maxWidth: number): Size {
  const scale = Math.min(maxWidth / width, MAX_PAGE_HEIGHT / height);
  return { width: Math.max(MIN_PAGE_WIDTH, width * scale), height: height * scale };
}

export function PageCarousel({ pages, onOpen }: { pages: Page[]; onOpen(pageIndex: number): void }) {
  const cardWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const sizes = pages.map((page) => getThumbnailSize(page, cardWidth - 2 * MIN_SIDE_PADDING));
  const slotSize = {
    width: Math.max(...sizes.map(({ width }) => width)) + GAP,
    height: Math.max(...sizes.map(({ height }) => height)),
  };
  const sidePadding = (cardWidth - slotSize.width) / 2;
  return (
    <Card style={styles.card}>
      <FlatList
        horizontal
        data={pages}
        initialNumToRender={2}
        windowSize={3}
        snapToInterval={slotSize.width}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.pages, { paddingHorizontal: sidePadding }]}
        renderItem={({ item: page, index }) => (
          <Touchable
            aria-label={`Open page ${index + 1} of ${pages.length}`}
            onPress={() => onOpen(index)}
            style={[styles.slot, slotSize]}
          >
            <Thumbnail path={page.thumbnailPath} {...(sizes[index] ?? slotSize)}>
              {pages.length > 1 && (
                <View style={styles.counter}>
                  <AppText variant="labelStrong" style={styles.counterText}>
                    {`${index + 1} of ${pages.length}`}
                  </AppText>
                </View>
              )}
            </Thumbnail>
          </Touchable>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  pages: { paddingVertical: 14 },
  slot: { alignItems: 'center', justifyContent: 'center' },
  counter: {
    position: 'absolute',
    bottom: 8,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.badge,
    backgroundColor: FIXED_COLORS.scrim,
  },
  counterText: { color: FIXED_COLORS.white },
});
