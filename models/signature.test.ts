import fc from 'fast-check';
import { extendLastStroke, getSignatureSize, STROKE_WIDTH, toSmoothPath, toStrokesSvg } from './signature';

test('rounds a corner with a curve between the midpoints of its segments', () => {
  const path = toSmoothPath([
    { x: 0, y: 0 },
    { x: 60, y: 0 },
    { x: 60, y: 60 },
  ]);

  expect(path).toContain('30 0C50 0 60 10 60 30');
});

test('ignores a touch point next to the previous one', () => {
  const strokes = [[{ x: 10, y: 10 }]];

  expect(extendLastStroke(strokes, { x: 11, y: 10 })).toBe(strokes);
});

test('keeps every coordinate and the stroke width inside the size of the signature', () => {
  const coordinates = fc.double({ min: 0, max: 400, noNaN: true });
  const strokes = fc.array(fc.array(fc.record({ x: coordinates, y: coordinates }), { minLength: 1 }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(strokes, (drawnStrokes) => {
      const strokesSvg = toStrokesSvg(drawnStrokes);
      const { width, height } = getSignatureSize(strokesSvg);
      const values = strokesSvg.split(/[MC ]/).slice(1).map(Number);
      const margins = values.flatMap((value, index) => [value, (index % 2 === 0 ? width : height) - value]);

      expect(Math.min(...margins)).toBeGreaterThan(STROKE_WIDTH / 2);
    }),
  );
});
