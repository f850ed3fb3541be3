import type { Size } from '@/models/page';

export const MAX_SCALE = 6;

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Limits the offset so that no edge of the image moves inside the viewport. */
export function clampOffset({ scale, x, y }: ZoomTransform, imageSize: Size, viewport: Size): ZoomTransform {
  'worklet';
  const fitScale = Math.min(viewport.width / imageSize.width, viewport.height / imageSize.height);
  const maxX = Math.max(0, (imageSize.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (imageSize.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}

/** Scales by `factor` and keeps the content under `focalPoint`, given in viewport coordinates, in position. */
export function scaleAroundPoint(
  transform: ZoomTransform,
  factor: number,
  focalPoint: { x: number; y: number },
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor));
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return { scale, x: focalX + (transform.x - focalX) * ratio, y: focalY + (transform.y - focalY) * ratio };
}
