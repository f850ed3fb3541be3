import type { Rectangle, Size } from './page';

/** A signature's box in fractions of the page as displayed. It lies within the page. */
export type Placement = Rectangle;

const INITIAL_MAX_SIZE = { width: 0.32, height: 0.11 };
const INITIAL_CENTRE = { x: 0.5, y: 0.72 };
const MIN_LONG_EDGE = 0.06;

export function movePlacement(placement: Placement, deltaX: number, deltaY: number): Placement {
  'worklet';
  return {
    ...placement,
    x: Math.max(0, Math.min(1 - placement.width, placement.x + deltaX)),
    y: Math.max(0, Math.min(1 - placement.height, placement.y + deltaY)),
  };
}

/** `anchor` is the point of the box that stays fixed: 0 for its top left corner, 0.5 for its centre. */
export function scalePlacement(placement: Placement, scale: number, anchor: number): Placement {
  'worklet';
  const { width, height } = placement;
  const longEdge = Math.max(width, height);
  const limitedScale = Math.max(MIN_LONG_EDGE, Math.min(1, longEdge * scale)) / longEdge;
  return movePlacement(
    { ...placement, width: width * limitedScale, height: height * limitedScale },
    width * (1 - limitedScale) * anchor,
    height * (1 - limitedScale) * anchor,
  );
}

/** Returns a box in the lower part of the page that shows the signature undistorted. */
export function createInitialPlacement(signatureSize: Size, pageSize: Size): Placement {
  const relativeWidth = signatureSize.width / pageSize.width;
  const relativeHeight = signatureSize.height / pageSize.height;
  const scale = Math.min(INITIAL_MAX_SIZE.width / relativeWidth, INITIAL_MAX_SIZE.height / relativeHeight);
  const [width, height] = [relativeWidth * scale, relativeHeight * scale];
  return { x: INITIAL_CENTRE.x - width / 2, y: INITIAL_CENTRE.y - height / 2, width, height };
}
