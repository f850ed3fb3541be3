import { Directory } from 'expo-file-system';
import { concatBytes } from '@/core/bytes';
import { directoryPicker } from './directoryPicker';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  FileMode: { WriteOnly: 'w' },
}));

function pickDirectoryWith(file, existingNames = []) {
  const directory = { list: () => existingNames.map((name) => ({ name })), createFile: jest.fn(() => file) };
  Directory.pickDirectoryAsync.mockResolvedValue(directory);
  return directory;
}

test.each(['File picking was cancelled by the user', 'The file picker was cancelled by the user'])(
  'returns null for the rejection "%s"',
  async (message) => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error(message));

    expect(await directoryPicker.pickDirectory()).toBeNull();
  },
);

test('numbers a name that is in use', async () => {
  const directory = pickDirectoryWith({ uri: 'file:///a', open: () => ({}) }, ['a.zip', 'a (2).zip']);

  (await directoryPicker.pickDirectory()).createFile('a.zip', 'application/zip');

  expect(directory.createFile).toHaveBeenCalledWith('a (3).zip', 'application/zip');
});

test('appends every chunk to a content URI in order, in batches', async () => {
  const appendedBatches = [];
  pickDirectoryWith({
    uri: 'content://a',
    write: (bytes, { append }) => append && appendedBatches.push(bytes),
  });
  const writer = (await directoryPicker.pickDirectory()).createFile('a.zip', 'application/zip');
  const chunks = [1, 2, 3].map((value) => new Uint8Array(1024 * 1024).fill(value));

  for (const chunk of chunks) writer.write(chunk);
  writer.close();

  expect(appendedBatches).toHaveLength(2);
  expect(Buffer.compare(concatBytes(appendedBatches), concatBytes(chunks))).toBe(0);
});
