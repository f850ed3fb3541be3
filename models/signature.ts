import type { Size } from './page';

export const MAX_SIGNATURE_COUNT = 2;
export const MAX_SIGNATURE_NAME_LENGTH = 40;
export const SIGNATURE_LIMIT_MESSAGE = `You can save up to ${MAX_SIGNATURE_COUNT} signatures. Delete one to add another.`;

/** In the units of the path, which are points on the pad. */
export const STROKE_WIDTH = 3;
export const INK_COLOUR = '#16265C';
const MIN_POINT_DISTANCE = 2;

export interface Signature {
  id: string;
  name: string;
  /** SVG path data with absolute M and C commands, with a margin of `STROKE_WIDTH` to the origin. */
  strokesSvg: string;
  createdAt: string;
}

export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];

/** Appends `point` to the last stroke, unless it is so close to the previous point that it is mostly noise. */
export function extendLastStroke(strokes: Stroke[], point: Point): Stroke[] {
  const stroke = strokes.at(-1) ?? [];
  const lastPoint = stroke.at(-1);
  if (lastPoint && Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MIN_POINT_DISTANCE)
    return strokes;
  return [...strokes.slice(0, -1), [...stroke, point]];
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/**
 * Joins the midpoints of `stroke` with quadratic curves that have the touch points as control points. They are
 * written as the equal cubic curves, because PDF has no quadratic curve.
 */
export function toSmoothPath(stroke: Stroke): string {
  const [firstPoint] = stroke;
  if (!firstPoint) return '';
  // Some renderers omit a path of zero length, so a tap becomes a very short line.
  const points = stroke.length === 1 ? [firstPoint, { ...firstPoint, x: firstPoint.x + 0.2 }] : stroke;
  const curves = points.map((point, index) => {
    const start = interpolatePoint(points[index - 1] ?? point, point, 1 / 2);
    const end = interpolatePoint(point, points[index + 1] ?? point, 1 / 2);
    const curvePoints = [interpolatePoint(start, point, 2 / 3), interpolatePoint(end, point, 2 / 3), end];
    return `C${curvePoints.map(formatPoint).join(' ')}`;
  });
  return `M${formatPoint(firstPoint)}${curves.join('')}`;
}

/** Returns `Signature.strokesSvg` for strokes drawn anywhere on the pad. */
export function toStrokesSvg(strokes: Stroke[]): string {
  const points = strokes.flat();
  const left = points.reduce((min, { x }) => Math.min(min, x), Infinity) - STROKE_WIDTH;
  const top = points.reduce((min, { y }) => Math.min(min, y), Infinity) - STROKE_WIDTH;
  return strokes
    .map((stroke) => toSmoothPath(stroke.map(({ x, y }) => ({ x: x - left, y: y - top }))))
    .join('');
}

/** Returns the size of the box from the origin that holds the strokes and their margin. */
export function getSignatureSize(strokesSvg: string): Size {
  let [right, bottom] = [STROKE_WIDTH, STROKE_WIDTH];
  for (const [, x, y] of strokesSvg.matchAll(/([\d.]+) ([\d.]+)/g)) {
    right = Math.max(right, Number(x));
    bottom = Math.max(bottom, Number(y));
  }
  return { width: right + STROKE_WIDTH, height: bottom + STROKE_WIDTH };
}
