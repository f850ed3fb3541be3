import {
  concatTransformationMatrix,
  drawObject,
  PDFAcroTerminal,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  type PDFPage,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';
import { retainKeys } from './dictionaries';

/** The entries that determine how an annotation looks. None refers to a page or to another annotation. */
const APPEARANCE_KEYS = (
  'Type Subtype Rect F AP AS Border BS BE C IC CA OC Contents RC DS Name QuadPoints InkList Vertices L LE CL RD ' +
  'IT Rotate MK T'
).split(' ');
/** The entries that a widget inherits from its form field. */
const FIELD_KEYS = ['FT', 'Ff', 'V', 'DA', 'Q', 'Opt', 'MaxLen'];
const HIDDEN_FLAGS = 0b10_0010;

function getEntry(dictionary: PDFDict, key: string) {
  return dictionary.lookup(PDFName.of(key));
}

function listAnnotations(page: PDFPageLeaf): PDFDict[] {
  return (page.Annots()?.asArray() ?? [])
    .map((reference) => page.context.lookup(reference))
    .filter((annotation) => annotation instanceof PDFDict);
}

function setAnnotations(page: PDFPageLeaf, annotations: PDFDict[]): void {
  page.set(
    PDFName.Annots,
    page.context.obj(annotations.map((annotation) => page.context.register(annotation))),
  );
}

function isWidget(annotation: PDFDict): boolean {
  return getEntry(annotation, 'Subtype') === PDFName.of('Widget');
}

function createDetachedCopy(annotation: PDFDict): PDFDict {
  const copy = annotation.clone();
  retainKeys(copy, APPEARANCE_KEYS);
  if (isWidget(annotation)) {
    const field = PDFAcroTerminal.fromDict(annotation, annotation.context.nextRef());
    for (const key of FIELD_KEYS.map(PDFName.of)) {
      const value = annotation.context.lookup(field.getInheritableAttribute(key));
      // A dictionary value is a digital signature, which refers to the catalog and is void in a rebuilt file.
      if (value && !(value instanceof PDFDict)) copy.set(key, value);
    }
  }
  const action = getEntry(annotation, 'A');
  const uri = action instanceof PDFDict && getEntry(action, 'URI');
  if (uri) copy.set(PDFName.of('A'), annotation.context.obj({ S: 'URI', URI: uri }));
  return copy;
}

/** Replaces the annotations of `page` with copies that keep their look and web links, and refer to no page. */
export function detachAnnotations(page: PDFPageLeaf): void {
  const annotations = listAnnotations(page).filter(
    (annotation) => getEntry(annotation, 'Subtype') !== PDFName.of('Popup'),
  );
  setAnnotations(page, annotations.map(createDetachedCopy));
}

function getVisibleAppearance(widget: PDFDict): PDFStream | undefined {
  const flags = getEntry(widget, 'F');
  const appearances = getEntry(widget, 'AP');
  if (flags instanceof PDFNumber && flags.asNumber() & HIDDEN_FLAGS) return undefined;
  const normal = appearances instanceof PDFDict ? getEntry(appearances, 'N') : undefined;
  const state = getEntry(widget, 'AS');
  const appearance = normal instanceof PDFDict && state instanceof PDFName ? normal.lookup(state) : normal;
  return appearance instanceof PDFStream ? appearance : undefined;
}

function getNumbers(dictionary: PDFDict, key: string): number[] {
  const array = getEntry(dictionary, key);
  return array instanceof PDFArray
    ? array.asArray().map((_, index) => array.lookup(index, PDFNumber).asNumber())
    : [];
}

/** Returns the bounding box of the rectangle `corners` after the transformation `matrix`. */
function getBounds(corners: number[], matrix: number[] = []) {
  const [left = 0, bottom = 0, right = 0, top = 0] = corners;
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = matrix;
  const xValues = [left, right].flatMap((x) => [bottom, top].map((y) => a * x + c * y + e));
  const yValues = [left, right].flatMap((x) => [bottom, top].map((y) => b * x + d * y + f));
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Fits the appearance to the widget's rectangle, as ISO 32000-1 section 12.5.5 specifies. */
function drawAppearance(page: PDFPage, widget: PDFDict, appearance: PDFStream): void {
  const target = getBounds(getNumbers(widget, 'Rect'));
  const source = getBounds(getNumbers(appearance.dict, 'BBox'), getNumbers(appearance.dict, 'Matrix'));
  if (source.width * source.height * target.width * target.height === 0) return;
  const [scaleX, scaleY] = [target.width / source.width, target.height / source.height];
  const { context } = page.doc;
  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(
      scaleX,
      0,
      0,
      scaleY,
      target.x - source.x * scaleX,
      target.y - source.y * scaleY,
    ),
    drawObject(
      page.node.newXObject('Widget', context.getObjectRef(appearance) ?? context.register(appearance)),
    ),
    popGraphicsState(),
  );
}

/** Draws form fields into the page content, so that every viewer shows them and none covers a signature. */
export function flattenWidgets(page: PDFPage): void {
  const remainingReferences = (page.node.Annots()?.asArray() ?? []).filter((reference) => {
    const annotation = page.doc.context.lookup(reference, PDFDict);
    const appearance = isWidget(annotation) && getVisibleAppearance(annotation);
    if (appearance) drawAppearance(page, annotation, appearance);
    return !appearance;
  });
  page.node.set(PDFName.Annots, page.doc.context.obj(remainingReferences));
}
