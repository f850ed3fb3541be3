import fc from 'fast-check';
import { encodeUtf8 } from '@/core/bytes';
import { toPathSegment } from './fileNames';

test.each([
  ['Steuer für 税金 🏠', 'Steuer für 税金 🏠'],
  ['../../etc', '_.._etc'],
  ['..', '_'],
  ['C:\\Windows', 'C__Windows'],
  ['Bills. ', 'Bills'],
  ['con', '_con'],
  ['LPT1.old', '_LPT1.old'],
  ['Contracts', 'Contracts'],
  ['a\u202Efdp.exe', 'a fdp.exe'],
])('converts %j to %j', (name, expectedSegment) => {
  expect(toPathSegment(name)).toBe(expectedSegment);
});

test('returns one valid segment for any name', () => {
  const names = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'./\\ :a\n\ud800') }),
  );
  fc.assert(
    fc.property(names, (name) => {
      const segment = toPathSegment(name);

      expect(segment).toMatch(/^(?![. ])[^<>:"/\\|?*\p{Cc}\p{Cs}]+(?<![. ])$/u);
      expect(encodeUtf8(`${segment}.pdf`).length).toBeLessThanOrEqual(255);
    }),
  );
});
