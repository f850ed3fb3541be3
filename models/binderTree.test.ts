import fc from 'fast-check';
import { getBinderPath, getContentTargetError, getParentError, MAX_BINDER_DEPTH } from './binderTree';

const BINDERS = [
  { id: 'root', parentId: null },
  { id: 'child', parentId: 'root' },
  { id: 'grandchild', parentId: 'child' },
  { id: 'otherRoot', parentId: null },
  { id: 'otherChild', parentId: 'otherRoot' },
];

test.each([
  [null, 'child', null],
  [null, 'grandchild', 'tooDeep'],
  [null, 'deleted', 'unknownParent'],
  ['child', null, null],
  ['child', 'otherRoot', null],
  ['child', 'otherChild', 'tooDeep'],
  ['root', 'otherRoot', 'tooDeep'],
  ['root', 'root', 'cycle'],
  ['root', 'grandchild', 'cycle'],
])('binder %s under parent %s gives %s', (binderId, parentId, expectedError) => {
  expect(getParentError(BINDERS, binderId, parentId)).toBe(expectedError);
});

test.each([
  ['root', 'otherRoot', null],
  ['root', 'otherChild', 'tooDeep'],
  ['root', 'child', 'cycle'],
  ['otherChild', 'grandchild', null],
  ['otherChild', 'otherChild', 'cycle'],
])('the contents of %s moved into %s give %s', (binderId, targetId, expectedError) => {
  expect(getContentTargetError(BINDERS, binderId, targetId)).toBe(expectedError);
});

test('no sequence of permitted moves creates a cycle or exceeds the maximum depth', () => {
  const binderIds = BINDERS.map(({ id }) => id);
  const move = fc.tuple(fc.constantFrom(...binderIds), fc.constantFrom(null, ...binderIds));
  fc.assert(
    fc.property(fc.array(move, { maxLength: 30 }), (moves) => {
      let binders: { id: string; parentId: string | null }[] = BINDERS;
      for (const [binderId, parentId] of moves) {
        if (getParentError(binders, binderId, parentId) !== null) continue;
        binders = binders.map((binder) => (binder.id === binderId ? { ...binder, parentId } : binder));
      }

      const depths = binderIds.map((id) => getBinderPath(binders, id).length);
      expect(Math.max(...depths)).toBeLessThanOrEqual(MAX_BINDER_DEPTH);
    }),
  );
});
