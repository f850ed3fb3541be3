import {
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  PDFPage,
} from '@cantoo/pdf-lib';
import { detachAnnotations, flattenWidgets } from './annotations';
import { isolateUnbalancedContent } from './contentStreams';
import { retainKeys } from './dictionaries';
import { pruneResources } from './pruneResources';

/** The page entries that affect rendering. Parent supplies inherited values and is not copied. */
const PAGE_KEYS = 'Type Parent MediaBox CropBox Rotate UserUnit Group Contents Resources Annots'.split(' ');

interface PdfSource {
  bytes: Uint8Array;
  password: string | null;
  pageIndices: number[];
}

/** Without these catalog entries, a layer that is hidden in `source` would be visible in `target`. */
function copyLayerStates(source: PDFDocument, target: PDFDocument, copier: PDFObjectCopier): void {
  const key = PDFName.of('OCProperties');
  const sourceProperties = source.catalog.lookupMaybe(key, PDFDict);
  if (!sourceProperties) return;
  const listLayers = (properties: PDFDict | undefined) => ({
    all: properties?.lookupMaybe(PDFName.of('OCGs'), PDFArray)?.asArray() ?? [],
    hidden:
      properties
        ?.lookupMaybe(PDFName.of('D'), PDFDict)
        ?.lookupMaybe(PDFName.of('OFF'), PDFArray)
        ?.asArray() ?? [],
  });
  const existing = listLayers(target.catalog.lookupMaybe(key, PDFDict));
  const added = listLayers(sourceProperties);
  target.catalog.set(
    key,
    target.context.obj({
      OCGs: [...existing.all, ...added.all.map(copier.copy)],
      D: { OFF: [...existing.hidden, ...added.hidden.map(copier.copy)] },
    }),
  );
}

/**
 * Copies pages into `target` without any object of the other pages. A plain copy follows links, form fields and
 * shared resource dictionaries, and so carries the content of other pages along as unused objects.
 */
export async function copyIsolatedPages(
  target: PDFDocument,
  { bytes, password, pageIndices }: PdfSource,
): Promise<PDFPage[]> {
  // The empty password opens a PDF that has only an owner password.
  const source = await PDFDocument.load(bytes, {
    password: password ?? '',
    parseSpeed: ParseSpeeds.Fast,
    updateMetadata: false,
  });
  const copier = PDFObjectCopier.for(source.context, target.context);
  copyLayerStates(source, target, copier);
  return pageIndices.map((pageIndex) => {
    const { node } = source.getPage(pageIndex);
    retainKeys(node, PAGE_KEYS);
    detachAnnotations(node);
    pruneResources(node);
    isolateUnbalancedContent(node);
    const copy = copier.copy(node);
    const pdfPage = PDFPage.of(copy, target.context.register(copy), target);
    flattenWidgets(pdfPage);
    return pdfPage;
  });
}
