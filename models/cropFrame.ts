import { clampNumber } from './numbers';
import type { Rectangle, Size } from './page';

export const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
export type Corner = (typeof CORNERS)[number];

const MIN_CROP_FRACTION = 0.1;

/** Returns the largest rectangle with the aspect ratio of `content` that is centred in `container`, inside `margin`. */
export function fitRectangle(content: Size, container: Size, margin = 0): Rectangle {
  const scale = Math.min(
    (container.width - 2 * margin) / content.width,
    (container.height - 2 * margin) / content.height,
  );
  const width = content.width * scale;
  const height = content.height * scale;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

/** Converts `frame`, in the preview's points, to fractions of a photo that covers the preview and shares its centre. */
export function mapFrameToPhoto(frame: Rectangle, preview: Size, photo: Size): Rectangle {
  // The camera orients the photo by how the phone is held, while the preview stays in portrait.
  if (photo.width > photo.height && preview.width < preview.height) {
    const transposedFrame = { x: frame.y, y: frame.x, width: frame.height, height: frame.width };
    return mapFrameToPhoto(transposedFrame, { width: preview.height, height: preview.width }, photo);
  }
  const visibleArea = fitRectangle(preview, photo);
  const scale = visibleArea.width / preview.width;
  return {
    x: (visibleArea.x + frame.x * scale) / photo.width,
    y: (visibleArea.y + frame.y * scale) / photo.height,
    width: (frame.width * scale) / photo.width,
    height: (frame.height * scale) / photo.height,
  };
}

/** Returns -1 for the left or top side and 1 for the right or bottom side. */
export function getCornerDirection(corner: Corner): { x: number; y: number } {
  return { x: corner.endsWith('Left') ? -1 : 1, y: corner.startsWith('top') ? -1 : 1 };
}

function moveEdge(start: number, length: number, direction: number, offset: number): [number, number] {
  const end = start + length;
  if (direction > 0) return [start, clampNumber(end + offset, start + MIN_CROP_FRACTION, 1) - start];
  const movedStart = clampNumber(start + offset, 0, end - MIN_CROP_FRACTION);
  return [movedStart, end - movedStart];
}

/** Moves one corner of `crop` by `offset`, both in fractions, keeping it in the photo and above the minimum size. */
export function moveCorner(crop: Rectangle, corner: Corner, offset: { x: number; y: number }): Rectangle {
  const direction = getCornerDirection(corner);
  const [x, width] = moveEdge(crop.x, crop.width, direction.x, offset.x);
  const [y, height] = moveEdge(crop.y, crop.height, direction.y, offset.y);
  return { x, y, width, height };
}
