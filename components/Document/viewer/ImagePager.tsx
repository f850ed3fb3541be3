import { useImperativeHandle, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ViewerSession } from '@/core/documents/ViewerSession';
import type { Page, Size } from '@/models/page';
import { PageStatus } from './PageStatus';
import type { PagerProps } from './PdfPager';
import { useDecryptedUri } from './useDecryptedUri';
import { ZoomableImage } from './ZoomableImage';

interface PageImageProps {
  session: ViewerSession;
  page: Page;
  viewport: Size;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

function PageImage({ session, page, viewport, isCurrent, isZoomed, onZoomChange }: PageImageProps) {
  const { uri, error, retry } = useDecryptedUri(page.id, (signal) => session.renderPage(page, signal));
  return (
    <View style={viewport} aria-hidden={!isCurrent}>
      {uri === undefined ? (
        <PageStatus error={error} onRetry={retry} />
      ) : (
        <ZoomableImage
          uri={uri}
          label={`Page ${page.index + 1}`}
          imageSize={page}
          viewport={viewport}
          isZoomed={isZoomed}
          onZoomChange={onZoomChange}
        />
      )}
    </View>
  );
}

/** Renders the current page and its neighbours as images, for scans and for edited or signed PDFs. */
export function ImagePager({
  ref,
  session,
  pages,
  initialPageIndex,
  onPageChange,
}: PagerProps & { pages: Page[] }) {
  const listRef = useRef<FlatList<Page>>(null);
  const [viewport, setViewport] = useState<Size | null>(null);
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  function selectPage(index: number) {
    if (index === pageIndex || pages[index] === undefined) return;
    setPageIndex(index);
    setZoomedIndex(null);
    onPageChange(index);
  }

  useImperativeHandle(ref, () => ({
    showPage(index) {
      selectPage(index);
      listRef.current?.scrollToIndex({ index, animated: false });
    },
  }));

  return (
    <View
      testID="image-pager"
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) => setViewport({ width: layout.width, height: layout.height })}
    >
      {viewport && (
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          data={pages}
          scrollEnabled={zoomedIndex === null}
          initialScrollIndex={initialPageIndex}
          initialNumToRender={1}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          getItemLayout={(_, index) => ({ length: viewport.width, offset: viewport.width * index, index })}
          onScroll={({ nativeEvent }) => selectPage(Math.round(nativeEvent.contentOffset.x / viewport.width))}
          renderItem={({ item: page, index }) => (
            <PageImage
              session={session}
              page={page}
              viewport={viewport}
              isCurrent={index === pageIndex}
              isZoomed={index === zoomedIndex}
              onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
