import type { TextLine } from '@/models/pageText';

/** About 3.4 degrees. */
const MAX_SLOPE = 0.06;
const SLOPE_STEP = 0.003;
/** In line heights. */
const ALIGNMENT_TOLERANCE = 0.3;
/** The share of its score that `MAX_SLOPE` loses. A steep slope can align each label with the next row. */
const SLOPE_PENALTY = 0.2;

export function getMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
}

/** Scores how many of `positions` coincide. */
function scoreAlignment(positions: Float64Array, tolerance: number): number {
  let score = 0;
  let previous = -Infinity;
  for (const position of positions.sort()) {
    if (position - previous < tolerance) score += 1 - (position - previous) / tolerance;
    previous = position;
  }
  return score;
}

/** Returns the slope (dy/dx) of the page's rows: the one that best aligns line centres and left edges. */
export function estimateSlope(lines: TextLine[]): number {
  const tolerance = getMedian(lines.map(({ height }) => height)) * ALIGNMENT_TOLERANCE;
  const centres = new Float64Array(lines.length);
  const leftEdges = new Float64Array(lines.length);
  let best = { slope: 0, score: 0 };
  const stepCount = Math.round(MAX_SLOPE / SLOPE_STEP);
  for (let step = -stepCount; step <= stepCount; step++) {
    const slope = step * SLOPE_STEP;
    lines.forEach(({ x, y, width, height }, index) => {
      centres[index] = y + height / 2 - slope * (x + width / 2);
      leftEdges[index] = x + slope * y;
    });
    const alignment = scoreAlignment(centres, tolerance) + scoreAlignment(leftEdges, tolerance);
    const score = alignment * (1 - (SLOPE_PENALTY * Math.abs(step)) / stepCount);
    if (score > best.score) best = { slope, score };
  }
  return best.slope;
}
