import { MemoryFileSystem } from './MemoryFileSystem';

const URI = 'file:///temporary/a';

function createFileSystem(): MemoryFileSystem {
  const fileSystem = new MemoryFileSystem();
  fileSystem.files.set(URI, new Uint8Array(4));
  return fileSystem;
}

test.each(['/temporary/a', 'file:///temporary/a b', 'file:///temporary/a#b', 'file:///temporary/100%'])(
  'rejects %s, which is not a percent-encoded file URI',
  (uri) => expect(() => createFileSystem().openWriter(uri)).toThrow('percent-encoded'),
);

test('rejects a read after close', () => {
  const reader = createFileSystem().openReader(URI);
  reader.close();

  expect(() => reader.read(0, 1)).toThrow('is closed');
});

test('rejects a write after close', () => {
  const writer = createFileSystem().openWriter(URI);
  writer.close();

  expect(() => writer.write(new Uint8Array(1))).toThrow('is closed');
});

test('rejects a negative offset', () => {
  expect(() => createFileSystem().openReader(URI).read(-1, 1)).toThrow(RangeError);
});

test('does not recreate a file that was deleted before its writer closed', () => {
  const fileSystem = createFileSystem();
  const writer = fileSystem.openWriter(URI);

  fileSystem.delete(URI);
  writer.close();

  expect(fileSystem.exists(URI)).toBe(false);
});
