import { clampOffset, IDENTITY_TRANSFORM, MAX_SCALE, scaleAroundPoint } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const TOP_LEFT = { x: 0, y: 0 };

test('keeps the content under the focal point in position', () => {
  expect(scaleAroundPoint(IDENTITY_TRANSFORM, 2, TOP_LEFT, VIEWPORT)).toEqual({ scale: 2, x: 200, y: 400 });
});

test.each([
  [100, MAX_SCALE],
  [0.1, 1],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleAroundPoint(IDENTITY_TRANSFORM, factor, TOP_LEFT, VIEWPORT).scale).toBe(expectedScale);
});

test('stops a pan at the edge of the image and centres an axis that fits', () => {
  const squareImage = { width: 1000, height: 1000 };

  expect(clampOffset({ scale: 2, x: 900, y: 900 }, squareImage, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});
