import { Image } from 'expo-image';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '@/components/Capture/useLayoutSize';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/context/ThemeContext';
import type { DraftPage } from '@/core/capture/draft';
import { clampNumber } from '@/models/numbers';
import type { Rectangle } from '@/models/page';
import { FIXED_COLORS } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { RegionHighlight } from './RegionHighlight';
import { usePageImage } from './usePageImage';

const EXCERPT_HEIGHT = 104;

interface PageExcerptProps {
  page: DraftPage;
  region: Rectangle;
  onPress(): void;
}

/** A strip across the page around `region`, so that a value is seen beside its label. */
export function PageExcerpt({ page, region, onPress }: PageExcerptProps) {
  const styles = useStyles();
  const { uri } = usePageImage(page);
  const [{ width }, onLayout] = useLayoutSize();
  const height = (width * page.height) / page.width;
  const regionCentre = (region.y + region.height / 2) * height;
  const top = -clampNumber(regionCentre - EXCERPT_HEIGHT / 2, 0, Math.max(0, height - EXCERPT_HEIGHT));
  return (
    <Touchable
      aria-label="Enlarge this part of the page"
      onLayout={onLayout}
      onPress={() => onPress()}
      style={styles.excerpt}
    >
      <View style={[styles.page, { top }]}>
        <Thumbnail path={page.thumbnailPath} width={width} height={height}>
          {uri && (
            <Image source={{ uri }} cachePolicy="none" accessible={false} style={StyleSheet.absoluteFill} />
          )}
        </Thumbnail>
        <RegionHighlight region={region} pageFrame={{ x: 0, y: 0, width, height }} />
      </View>
      <View style={styles.enlargeIcon}>
        <Maximize2 size={13} color={FIXED_COLORS.white} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  excerpt: {
    height: EXCERPT_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.iconBox,
    borderWidth: 1,
    borderColor: colors.border,
  },
  page: { position: 'absolute', left: -1 },
  enlargeIcon: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
}));
