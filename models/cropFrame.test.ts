import fc from 'fast-check';
import { CORNERS, mapFrameToPhoto, moveCorner } from './cropFrame';

test('maps the frame into the part of a wider photo that the preview showed', () => {
  const crop = mapFrameToPhoto(
    { x: 50, y: 100, width: 200, height: 400 },
    { width: 300, height: 600 },
    { width: 3000, height: 3000 },
  );

  expect(crop).toEqual({ x: 1000 / 3000, y: 500 / 3000, width: 1000 / 3000, height: 2000 / 3000 });
});

test('turns the frame for a landscape photo from a portrait preview', () => {
  const crop = mapFrameToPhoto(
    { x: 50, y: 100, width: 200, height: 400 },
    { width: 300, height: 600 },
    { width: 3000, height: 2000 },
  );

  expect(crop).toEqual({ x: 500 / 3000, y: 500 / 2000, width: 2000 / 3000, height: 1000 / 2000 });
});

test('moves only the dragged corner', () => {
  const crop = moveCorner({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }, 'topRight', { x: 0.125, y: -0.125 });

  expect(crop).toEqual({ x: 0.25, y: 0.125, width: 0.625, height: 0.625 });
});

test('keeps the crop inside the photo and not empty after any drags', () => {
  const offset = fc.double({ min: -2, max: 2, noNaN: true });
  const drag = fc.record({ corner: fc.constantFrom(...CORNERS), x: offset, y: offset });
  fc.assert(
    fc.property(fc.array(drag), (drags) => {
      const { x, y, width, height } = drags.reduce(
        (crop, { corner, ...dragOffset }) => moveCorner(crop, corner, dragOffset),
        { x: 0.1, y: 0.1, width: 0.8, height: 0.8 },
      );
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(-1e-9);
      expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + 1e-9);
      expect(Math.min(width, height)).toBeGreaterThan(0.09);
    }),
  );
});
