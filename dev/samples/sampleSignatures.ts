import type { Stroke } from '@/models/signature';

/** Returns a line of slanted loops that resembles handwriting. Each value of `loopHeights` is one letter. */
function createLoops(left: number, loopHeights: number[]): Stroke {
  const pointsPerLoop = 12;
  return loopHeights.flatMap((loopHeight, loopIndex) =>
    Array.from({ length: pointsPerLoop }, (_, pointIndex) => {
      const phase = pointIndex / pointsPerLoop;
      const rise = (loopHeight * (1 - Math.cos(2 * Math.PI * phase))) / 2;
      const x = left + 21 * (loopIndex + phase) + 9 * Math.sin(2 * Math.PI * phase) + 0.35 * rise;
      return { x, y: 152 - rise - 1.5 * loopIndex };
    }),
  );
}

export const FULL_SIGNATURE_STROKES: Stroke[] = [
  createLoops(40, [84, 22, 58, 20]),
  createLoops(140, [76, 20, 24, -42, 20]),
  [
    { x: 60, y: 176 },
    { x: 160, y: 160 },
    { x: 262, y: 162 },
  ],
];

export const INITIALS_STROKES: Stroke[] = [createLoops(40, [80, 30]), createLoops(92, [70, -30])];
