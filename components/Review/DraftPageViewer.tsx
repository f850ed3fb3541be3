import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DarkScreen } from '@/components/Capture/DarkScreen';
import { useBackHandler } from '@/components/Capture/useBackHandler';
import { useLayoutSize } from '@/components/Capture/useLayoutSize';
import { PageStatus } from '@/components/Document/viewer/PageStatus';
import { PageStepper } from '@/components/Document/viewer/PageStepper';
import { ZoomableImage } from '@/components/Document/viewer/ZoomableImage';
import { HeaderButton } from '@/components/ui/Header';
import { Portal } from '@/components/ui/Portal';
import type { DraftPage } from '@/core/capture/draft';
import type { PageRegion } from '@/core/extraction/extraction';
import { fitRectangle } from '@/models/cropFrame';
import type { Size } from '@/models/page';
import { RegionHighlight } from './RegionHighlight';
import { usePageImage } from './usePageImage';

function ZoomablePage({
  page,
  viewport,
  region,
}: {
  page: DraftPage;
  viewport: Size;
  region: PageRegion | null;
}) {
  const { uri, error, retry } = usePageImage(page);
  const [isZoomed, setIsZoomed] = useState(false);
  if (uri === undefined) return <PageStatus error={error} onRetry={retry} />;
  return (
    <ZoomableImage
      uri={uri}
      label="Scanned page"
      imageSize={page}
      viewport={viewport}
      isZoomed={isZoomed}
      onZoomChange={setIsZoomed}
    >
      {region && <RegionHighlight region={region} pageFrame={fitRectangle(page, viewport)} />}
    </ZoomableImage>
  );
}

interface DraftPageViewerProps {
  pages: DraftPage[];
  initialPageIndex: number;
  region?: PageRegion | null;
  onClose(): void;
}

/** Shows a draft's pages full screen while it is mounted. */
export function DraftPageViewer({ pages, initialPageIndex, region, onClose }: DraftPageViewerProps) {
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [viewport, onLayout] = useLayoutSize();
  const page = pages[pageIndex];
  useBackHandler(onClose);
  if (!page) return null;

  const footer = pages.length > 1 && (
    <View style={styles.stepper}>
      <PageStepper pageIndex={pageIndex} pageCount={pages.length} onSelect={setPageIndex} />
    </View>
  );

  return (
    <Portal>
      <DarkScreen
        title={`Page ${pageIndex + 1}`}
        subtitle="Pinch or double-tap to zoom"
        leading={<HeaderButton icon={X} label="Close page" onPress={onClose} />}
        footer={footer}
        onBodyLayout={onLayout}
      >
        <ZoomablePage
          key={pageIndex}
          page={page}
          viewport={viewport}
          region={region?.pageIndex === pageIndex ? region : null}
        />
      </DarkScreen>
    </Portal>
  );
}

const styles = StyleSheet.create({ stepper: { flex: 1 } });
