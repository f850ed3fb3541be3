import fc from 'fast-check';
import { createInitialPlacement, movePlacement, scalePlacement } from './signaturePlacement';

const EPSILON = 1e-9;
const sizes = fc.record({
  width: fc.integer({ min: 6, max: 3000 }),
  height: fc.integer({ min: 6, max: 3000 }),
});
const offsets = fc.double({ min: -2, max: 2, noNaN: true });
const edits = fc.array(
  fc.record({ deltaX: offsets, deltaY: offsets, scale: fc.double({ min: -1, max: 9, noNaN: true }) }),
);

function applyEdits(signatureSize, pageSize, editList) {
  return editList.reduce(
    (placement, { deltaX, deltaY, scale }) =>
      scalePlacement(movePlacement(placement, deltaX, deltaY), scale, 0.5),
    createInitialPlacement(signatureSize, pageSize),
  );
}

test('stays on the page after any moves and resizes', () => {
  fc.assert(
    fc.property(sizes, sizes, edits, (signatureSize, pageSize, editList) => {
      const { x, y, width, height } = applyEdits(signatureSize, pageSize, editList);

      expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(-EPSILON);
    }),
  );
});

test('keeps the proportions of the signature after any moves and resizes', () => {
  fc.assert(
    fc.property(sizes, sizes, edits, (signatureSize, pageSize, editList) => {
      const { width, height } = applyEdits(signatureSize, pageSize, editList);

      expect((width * pageSize.width) / (height * pageSize.height)).toBeCloseTo(
        signatureSize.width / signatureSize.height,
      );
    }),
  );
});
