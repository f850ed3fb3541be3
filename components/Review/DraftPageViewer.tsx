import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DarkScreen } from '@/components/Capture/DarkScreen';
import { useBackHandler } from '@/components/Capture/useBackHandler';
import { useLayoutSize } from '@/components/Capture/useLayoutSize';
import { HeaderButton } from '@/components/ui/Header';
import { Portal } from '@/components/ui/Portal';
import type { DraftPage } from '@/core/capture/draft';
import type { PageRegion } from '@/core/extraction/extraction';
import { fitRectangle } from '@/models/cropFrame';
import { PageImage } from './PageImage';
import { ZoomArea } from './ZoomArea';

const PAGE_MARGIN = 8;

interface DraftPageViewerProps {
  pages: DraftPage[];
  initialPageIndex: number;
  region?: PageRegion | null;
  onClose(): void;
}

/** Shows a draft's pages full screen while it is mounted. */
export function DraftPageViewer({ pages, initialPageIndex, region, onClose }: DraftPageViewerProps) {
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [size, onLayout] = useLayoutSize();
  const page = pages[pageIndex];
  useBackHandler(onClose);
  if (!page) return null;
  const pageSize = fitRectangle(page, size, PAGE_MARGIN);

  const footer = pages.length > 1 && (
    <>
      {pageIndex > 0 && (
        <HeaderButton icon={ChevronLeft} label="Previous page" onPress={() => setPageIndex(pageIndex - 1)} />
      )}
      <View style={styles.spacer} />
      {pageIndex < pages.length - 1 && (
        <HeaderButton icon={ChevronRight} label="Next page" onPress={() => setPageIndex(pageIndex + 1)} />
      )}
    </>
  );

  return (
    <Portal>
      <DarkScreen
        title={`Page ${pageIndex + 1} of ${pages.length}`}
        subtitle="Pinch or double-tap to zoom"
        leading={<HeaderButton icon={X} label="Close page" onPress={onClose} />}
        footer={footer}
        onBodyLayout={onLayout}
      >
        <ZoomArea key={pageIndex} size={size} contentSize={pageSize}>
          <PageImage page={page} size={pageSize} region={region?.pageIndex === pageIndex ? region : null} />
        </ZoomArea>
      </DarkScreen>
    </Portal>
  );
}

const styles = StyleSheet.create({ spacer: { flex: 1 } });
