import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { CloseButton, Screen } from '@/components/ui/Screen';
import { useQueryStore } from '@/context/ArchiveContext';
import { getUneditedPdf } from '@/core/documents/uneditedPdf';
import type { PdfViewHandle } from '@/core/ports/pdfViewer';
import { createDocumentStore, type DocumentData } from '@/store/documentStore';
import { DARK_COLORS, FIXED_COLORS } from '@/styles/colors';
import { SCREEN_MARGIN } from '@/styles/metrics';
import { DocumentContent } from './DocumentContent';
import { ImagePager } from './viewer/ImagePager';
import { PageStepper } from './viewer/PageStepper';
import { PdfPager } from './viewer/PdfPager';
import { useViewerSession } from './viewer/useViewerSession';

function PageViewer({ data, initialPageIndex }: { data: DocumentData; initialPageIndex: number }) {
  const { document, pages } = data;
  const insets = useSafeAreaInsets();
  const session = useViewerSession();
  const pagerRef = useRef<PdfViewHandle>(null);
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const pdf = getUneditedPdf(pages);
  const pagerProps = { initialPageIndex, onPageChange: setPageIndex };
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 8) }]}>
      <View style={styles.header}>
        <CloseButton />
        <AppText variant="bodyStrong" role="heading" numberOfLines={2} style={styles.title}>
          {document.title}
        </AppText>
      </View>
      <View style={styles.pager}>
        {pdf ? (
          <PdfPager ref={pagerRef} {...pagerProps} session={session} pdf={pdf} />
        ) : (
          <ImagePager ref={pagerRef} {...pagerProps} session={session} pages={pages} />
        )}
      </View>
      {pages.length > 1 && (
        <PageStepper
          pageIndex={pageIndex}
          pageCount={pages.length}
          onSelect={(index) => pagerRef.current?.showPage(index)}
        />
      )}
    </View>
  );
}

export function PageViewerScreen({ documentId, pageIndex }: { documentId: string; pageIndex: number }) {
  const store = useQueryStore(createDocumentStore, documentId);
  if (store.data) return <PageViewer data={store.data} initialPageIndex={pageIndex} />;
  if (store.data === undefined && !store.hasError) return <View style={styles.screen} />;
  return (
    <Screen title="Document" leading={<CloseButton />}>
      <DocumentContent store={store} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  title: { flex: 1, color: FIXED_COLORS.white },
  pager: { flex: 1, overflow: 'hidden' },
});
