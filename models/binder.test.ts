import { BINDER_COLOURS, getSpineSize, getUnusedColour } from './binder';

test.each([
  [0, 24, 120],
  [1, 26, 128],
  [30, 84, 360],
  [40, 104, 360],
  [10_000, 104, 360],
])('a spine with %i documents is %i by %i points', (documentCount, width, height) => {
  expect(getSpineSize(documentCount)).toEqual({ width, height });
});

test('the palette has 12 distinct colours', () => {
  expect(new Set(Object.values(BINDER_COLOURS)).size).toBe(12);
});

test('a new binder gets a colour that no other binder has', () => {
  const binders = Object.values(BINDER_COLOURS)
    .filter((colour) => colour !== BINDER_COLOURS.navy)
    .map((colour) => ({ colour }));

  expect(getUnusedColour(binders)).toBe(BINDER_COLOURS.navy);
});
