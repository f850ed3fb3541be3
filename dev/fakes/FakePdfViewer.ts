import { fromByteArray } from 'base64-js';
import { createElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { readFileBytes } from '@/core/files/fileChunks';
import type { PdfViewer, PdfViewProps } from '@/core/ports/pdfViewer';
import type { RuntimeServices } from './createFakeServices';

const RENDER_EDGE = 1200;

async function renderDataUri(
  { fileSystem, pdfReader }: RuntimeServices,
  uri: string,
  password: string | null,
  pageIndex: number,
): Promise<string> {
  const pdf = await pdfReader.open(uri, password);
  if (typeof pdf === 'string') throw new Error(`${uri} did not open: ${pdf}`);
  const image = await pdf.renderPage(pageIndex, RENDER_EDGE).finally(() => pdf.close());
  const bytes = readFileBytes(fileSystem, image.uri);
  fileSystem.delete(image.uri);
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

/** Renders an `img` element, because Node scripts load this module and cannot import React Native. */
function FakePdfView({ runtime, ref, ...props }: PdfViewProps & { runtime: RuntimeServices }) {
  const { uri, password, initialPageIndex, onPageChange, onError } = props;
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [image, setImage] = useState<{ src: string; 'aria-label': string } | null>(null);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({
    showPage(index) {
      setPageIndex(index);
      onPageChange(index);
    },
  }));
  useEffect(() => {
    let isCurrent = true;
    renderDataUri(runtime, uri, password, pageIndex).then(
      (src) => isCurrent && setImage({ src, 'aria-label': `PDF page ${pageIndex + 1}` }),
      (error: unknown) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [runtime, uri, password, pageIndex]);
  return image && createElement('img', { ...image, style: { flex: 1, minHeight: 0, objectFit: 'contain' } });
}

/** Shows one page at a time through `runtime.pdfReader`, without swiping or zoom. */
export class FakePdfViewer implements PdfViewer {
  constructor(private readonly runtime: RuntimeServices) {}

  readonly PdfView = (props: PdfViewProps) => createElement(FakePdfView, { ...props, runtime: this.runtime });
}
