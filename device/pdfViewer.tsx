import { useImperativeHandle, useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { PdfViewer, PdfViewProps } from '@/core/ports/pdfViewer';

const MAX_SCALE = 6;

/** react-native-pdf numbers pages from 1. */
function PdfView({ ref, uri, password, initialPageIndex, onPageChange, onError }: PdfViewProps) {
  const pdfRef = useRef<PdfRef>(null);
  useImperativeHandle(ref, () => ({ showPage: (pageIndex) => pdfRef.current?.setPage(pageIndex + 1) }));
  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      password={password ?? ''}
      page={initialPageIndex + 1}
      horizontal
      enablePaging
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      renderActivityIndicator={() => <ActivityIndicator />}
      onPageChanged={(pageNumber) => onPageChange(pageNumber - 1)}
      onError={onError}
      style={styles.view}
    />
  );
}

export function createPdfViewer(): PdfViewer {
  return { PdfView };
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
