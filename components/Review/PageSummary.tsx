import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import type { DraftPage } from '@/core/capture/draft';
import type { PageRegion } from '@/core/extraction/extraction';
import { fitRectangle } from '@/models/cropFrame';
import { formatCount } from '@/models/formatters';
import { FIXED_COLORS } from '@/styles/colors';
import { RegionHighlight } from './RegionHighlight';

const THUMBNAIL_BOX = { width: 92, height: 130 };
const COMPACT_THUMBNAIL_BOX = { width: 68, height: 96 };
const MIN_REGULAR_WINDOW_WIDTH = 360;

interface PageSummaryProps {
  title: string;
  pages: DraftPage[];
  /** Selects the page that is shown, and is highlighted on it. */
  region: PageRegion | null;
  isRotating: boolean;
  onEditTitle(): void;
  onEnlarge(): void;
  onRotate(page: DraftPage): void;
  onAddPage(): void;
  onArrange(): void;
}

export function PageSummary(props: PageSummaryProps) {
  const { title, pages, region, isRotating, onEditTitle, onEnlarge, onRotate, onAddPage, onArrange } = props;
  const thumbnailBox =
    useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH ? COMPACT_THUMBNAIL_BOX : THUMBNAIL_BOX;
  const page = pages[region?.pageIndex ?? 0];
  if (!page) return null;
  const hasText = pages.some(({ text }) => text.lines.length > 0);
  const { width, height } = fitRectangle(page, thumbnailBox);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label="Enlarge the page"
        onPress={() => onEnlarge()}
        style={[styles.thumbnail, thumbnailBox]}
      >
        <Thumbnail path={page.thumbnailPath} width={width} height={height}>
          {region && <RegionHighlight region={region} pageFrame={{ x: 0, y: 0, width, height }} />}
          {isRotating && <ActivityIndicator color={FIXED_COLORS.white} style={styles.spinner} />}
        </Thumbnail>
      </Touchable>
      <View style={styles.text}>
        <Touchable onPress={() => onEditTitle()} style={styles.title}>
          <AppText variant="label" color="secondaryText">
            Title
          </AppText>
          <AppText variant="section">{title}</AppText>
        </Touchable>
        <AppText variant="secondary" color="secondaryText">
          {formatCount(pages.length, 'page')} · {hasText ? 'read on this phone' : 'no text found'}
        </AppText>
        <ChipRow>
          <Chip icon={RotateCw} label="Rotate" onPress={() => onRotate(page)} />
          <Chip icon={Plus} label="Page" accessibilityLabel="Add pages" onPress={onAddPage} />
          {pages.length > 1 && <Chip icon={Layers} label="Arrange or split" onPress={onArrange} />}
        </ChipRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 12, paddingBottom: 8 },
  thumbnail: { alignItems: 'center', justifyContent: 'center', marginBottom: 4 },
  spinner: { ...StyleSheet.absoluteFill, backgroundColor: FIXED_COLORS.translucentBlack },
  text: { flex: 1, gap: 2 },
  title: { minHeight: 44, gap: 2 },
});
