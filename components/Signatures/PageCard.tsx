import { Image } from 'expo-image';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import type { PageImage } from '@/core/documents/pageImage';
import type { Page, Size } from '@/models/page';
import type { QueryState } from '@/store/queryStore';
import { SCREEN_MARGIN } from '@/styles/metrics';
import { PageSelector } from './PageSelector';

const CARD_PADDING = 12;
/** The header, the page selector, the hint and the footer. */
const RESERVED_HEIGHT = 308;
const BANNER_HEIGHT = 74;
/** On a short screen the page scrolls instead of shrinking further. */
const MIN_AVAILABLE_HEIGHT = 260;

interface PageCardProps {
  page: Page;
  pages: Page[];
  imageQuery: QueryState<PageImage | null>;
  banner?: ReactNode;
  hint?: string;
  onSelectPage(index: number): void;
  /** Drawn over the page, whose size in points it receives. */
  children(pageSize: Size): ReactNode;
}

function useFittedSize({ width, height }: Size, reservedHeight: number): Size {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableWidth = windowSize.width - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const availableHeight = windowSize.height - insets.top - insets.bottom - reservedHeight;
  const scale = Math.min(availableWidth / width, Math.max(MIN_AVAILABLE_HEIGHT, availableHeight) / height);
  return { width: width * scale, height: height * scale };
}

export function PageCard({ page, pages, imageQuery, banner, hint, onSelectPage, children }: PageCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: image, hasError, refresh } = imageQuery;
  const pageSize = useFittedSize(image ?? page, RESERVED_HEIGHT + (banner ? BANNER_HEIGHT : 0));
  return (
    <Card style={styles.card}>
      {pages.length > 1 && (
        <PageSelector pages={pages} selectedIndex={pages.indexOf(page)} onSelect={onSelectPage} />
      )}
      {hint !== undefined && (
        <AppText variant="secondary" color="secondaryText" isCentered>
          {hint}
        </AppText>
      )}
      {hasError ? (
        <View style={styles.error}>
          <FileX size={32} color={colors.danger} />
          <AppText isCentered>Couldn’t open this page. Its file may be damaged.</AppText>
          <Button label="Try again" variant="secondary" onPress={refresh} />
        </View>
      ) : (
        <View style={[styles.page, pageSize]}>
          {image ? (
            <Image
              source={{ uri: image.dataUri }}
              cachePolicy="none"
              contentFit="fill"
              accessibilityLabel={`Page ${page.index + 1}`}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <ActivityIndicator aria-label="Loading" color={colors.accent} />
          )}
          {children(pageSize)}
        </View>
      )}
      {banner && <View style={styles.banner}>{banner}</View>}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', gap: 8, padding: CARD_PADDING },
  banner: { alignSelf: 'stretch' },
  page: { justifyContent: 'center', backgroundColor: colors.inset, boxShadow: `0 0 0 1px ${colors.border}` },
  error: { alignItems: 'center', gap: 16, padding: 24 },
}));
