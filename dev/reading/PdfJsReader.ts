import type * as PdfJs from 'pdfjs-dist';
import { readFileBytes } from '@/core/files/fileChunks';
import type { PdfFile, PdfOpenFailure, PdfReader } from '@/core/ports/pdfReader';
import type { PageText } from '@/models/pageText';
import { drawToJpeg, type CanvasRuntime } from './canvasRuntime';
import { joinFragments } from './joinFragments';

export interface PdfJsRuntime extends CanvasRuntime {
  loadPdfJs(): typeof PdfJs;
  /** Directory or URL, with a trailing slash, that holds standard_fonts/, cmaps/ and wasm/. */
  pdfJsAssetBase: string;
}

export class PdfJsReader implements PdfReader {
  constructor(private readonly runtime: PdfJsRuntime) {}

  async open(uri: string, password: string | null): Promise<PdfFile | PdfOpenFailure> {
    const { fileSystem, pdfJsAssetBase } = this.runtime;
    const loadingTask = this.runtime.loadPdfJs().getDocument({
      data: readFileBytes(fileSystem, uri),
      password: password ?? undefined,
      standardFontDataUrl: `${pdfJsAssetBase}standard_fonts/`,
      cMapUrl: `${pdfJsAssetBase}cmaps/`,
      wasmUrl: `${pdfJsAssetBase}wasm/`,
      verbosity: 0,
    });
    try {
      const pdf = await loadingTask.promise;
      return {
        pageCount: pdf.numPages,
        renderPage: async (pageIndex, maxEdge) => this.renderPage(await pdf.getPage(pageIndex + 1), maxEdge),
        // As on the phone, a damaged content stream has no text layer and the page goes to OCR.
        getTextLayer: async (pageIndex) =>
          this.getTextLayer(await pdf.getPage(pageIndex + 1)).catch(() => null),
        close: () => loadingTask.destroy(),
      };
    } catch (error) {
      await loadingTask.destroy();
      return (error as Error).name === 'PasswordException' ? 'passwordRequired' : 'damaged';
    }
  }

  private renderPage(page: PdfJs.PDFPageProxy, maxEdge: number) {
    const pageSize = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: maxEdge / Math.max(pageSize.width, pageSize.height) });
    const size = { width: Math.round(viewport.width), height: Math.round(viewport.height) };
    return drawToJpeg(
      this.runtime,
      size,
      (context) => page.render({ canvas: context.canvas, viewport }).promise,
    );
  }

  private async getTextLayer(page: PdfJs.PDFPageProxy): Promise<PageText> {
    const viewport = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    const fragments = items.flatMap((item) => {
      if (!('str' in item) || item.str.trim() === '') return [];
      const [, , skewX, scaleY, x, baseline] = this.runtime
        .loadPdfJs()
        .Util.transform(viewport.transform, item.transform);
      const height = Math.hypot(skewX, scaleY);
      return [{ text: item.str, x, y: baseline - height * 0.8, width: item.width, height }];
    });
    return { width: viewport.width, height: viewport.height, lines: joinFragments(fragments) };
  }
}
