import {
  colorString,
  concatTransformationMatrix,
  LineCapStyle,
  LineJoinStyle,
  popGraphicsState,
  pushGraphicsState,
  setLineJoin,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Rectangle, Rotation } from '@/models/page';
import { getSignatureSize, INK_COLOUR, STROKE_WIDTH, type Point } from '@/models/signature';
import type { Placement } from '@/models/signaturePlacement';
import { getTotalRotation } from './buildPdf';

/** Viewers show the intersection of the crop box and the media box. The origin is its bottom left corner. */
function getVisibleBox(page: PDFPage): Rectangle {
  const [crop, media] = [page.getCropBox(), page.getMediaBox()];
  const [x, y] = [Math.max(crop.x, media.x), Math.max(crop.y, media.y)];
  const width = Math.min(crop.x + crop.width, media.x + media.width) - x;
  const height = Math.min(crop.y + crop.height, media.y + media.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : media;
}

/** Converts fractions of the page as displayed, from its top left corner, to PDF user space. */
function toUserSpace(page: PDFPage, rotation: Rotation, x: number, y: number): Point {
  const box = getVisibleBox(page);
  const fractions = {
    0: { x, y: 1 - y },
    90: { x: y, y: x },
    180: { x: 1 - x, y },
    270: { x: 1 - y, y: 1 - x },
  }[getTotalRotation(page, rotation)];
  return { x: box.x + fractions.x * box.width, y: box.y + fractions.y * box.height };
}

interface PlacedSignature {
  strokesSvg: string;
  placement: Placement;
  /** The `Page.rotation` with which the page is displayed, in addition to its own. */
  rotation: Rotation;
}

/** Draws the signature as vector strokes that fill `placement`, upright on the page as displayed. */
export function drawSignature(page: PDFPage, { strokesSvg, placement, rotation }: PlacedSignature): void {
  const { width, height } = getSignatureSize(strokesSvg);
  const topLeft = toUserSpace(page, rotation, placement.x, placement.y);
  const topRight = toUserSpace(page, rotation, placement.x + placement.width, placement.y);
  const bottomLeft = toUserSpace(page, rotation, placement.x, placement.y + placement.height);
  page.pushOperators(
    pushGraphicsState(),
    // The vertical axis points up, because drawSvgPath mirrors the path.
    concatTransformationMatrix(
      (topRight.x - topLeft.x) / width,
      (topRight.y - topLeft.y) / width,
      (topLeft.x - bottomLeft.x) / height,
      (topLeft.y - bottomLeft.y) / height,
      topLeft.x,
      topLeft.y,
    ),
    setLineJoin(LineJoinStyle.Round),
  );
  page.drawSvgPath(strokesSvg, {
    x: 0,
    y: 0,
    borderColor: colorString(INK_COLOUR).rgb,
    borderWidth: STROKE_WIDTH,
    borderLineCap: LineCapStyle.Round,
  });
  page.pushOperators(popGraphicsState());
}
