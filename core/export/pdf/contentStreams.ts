import {
  arrayAsString,
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFContext,
  type PDFObject,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';

const SAVE_OPERATOR = /(?<![\w/])q(?!\w)/g;
const RESTORE_OPERATOR = /(?<![\w/])Q(?!\w)/g;

/** Returns one character per byte. `content` is a content stream, or an array or dictionary of them. */
export function decodeContent(context: PDFContext, content: PDFObject | undefined): string {
  const object = context.lookup(content);
  if (object instanceof PDFRawStream) return arrayAsString(decodePDFRawStream(object).decode());
  const streams =
    object instanceof PDFArray ? object.asArray() : object instanceof PDFDict ? object.values() : [];
  return streams.map((stream) => decodeContent(context, stream)).join('\n');
}

/**
 * Content that saves and restores the graphics state unequally often would displace whatever is drawn after it.
 * Such content moves into a form, whose graphics state ends with it.
 */
export function isolateUnbalancedContent(page: PDFPageLeaf): void {
  const { context } = page;
  const content = decodeContent(context, page.get(PDFName.Contents));
  if (content.match(SAVE_OPERATOR)?.length === content.match(RESTORE_OPERATOR)?.length) return;
  const form = context.flateStream(content, {
    Subtype: 'Form',
    BBox: page.MediaBox(),
    Resources: page.Resources(),
  });
  page.set(PDFName.Resources, context.obj({ XObject: { Content: context.register(form) } }));
  page.set(PDFName.Contents, context.register(context.stream('/Content Do')));
}
