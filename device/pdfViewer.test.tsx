import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { PdfProps, PdfRef } from 'react-native-pdf';
import type { PdfViewHandle } from '@/core/ports/pdfViewer';
import { createPdfViewer } from './pdfViewer';

const mockSetPage = jest.fn();
const mockPdf = jest.fn((props: PdfProps & { ref: { current: PdfRef } }) => {
  props.ref.current = { setPage: mockSetPage };
  return null;
});
jest.mock('react-native-pdf', () => ({ __esModule: true, default: (props: never) => mockPdf(props) }));

function renderPdfView() {
  const { PdfView } = createPdfViewer();
  const ref = createRef<PdfViewHandle>();
  const onPageChange = jest.fn();
  const props = { uri: 'file:///a.pdf', password: 'secret', initialPageIndex: 2, onError: jest.fn() };
  render(<PdfView {...props} ref={ref} onPageChange={onPageChange} />);
  return { ref, onPageChange, pdfProps: mockPdf.mock.lastCall?.[0] };
}

test('opens the file with its password at a 1-based page number', () => {
  expect(renderPdfView().pdfProps).toMatchObject({
    source: { uri: 'file:///a.pdf' },
    password: 'secret',
    page: 3,
  });
});

test('reports a page change as an index', () => {
  const { pdfProps, onPageChange } = renderPdfView();

  pdfProps?.onPageChanged?.(4, 9);

  expect(onPageChange).toHaveBeenCalledWith(3);
});

test('converts the index of showPage to a page number', () => {
  const { ref } = renderPdfView();

  act(() => ref.current?.showPage(0));

  expect(mockSetPage).toHaveBeenCalledWith(1);
});
