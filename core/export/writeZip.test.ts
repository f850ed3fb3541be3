import { concatBytes } from '@/core/bytes';
import { extractZip } from '@/test/zipInspection';
import { writeZip } from './writeZip';

const ENTRY_BYTE_COUNT = 600_000;
const DATE = new Date(2027, 0, 10);

test('reads an entry only after the previous entry is written', async () => {
  let writtenByteCount = 0;
  const writtenEntryCounts = [];
  async function readBytes() {
    writtenEntryCounts.push(Math.floor(writtenByteCount / ENTRY_BYTE_COUNT));
    return new Uint8Array(ENTRY_BYTE_COUNT);
  }
  const entries = ['a', 'b', 'c'].map((path) => ({ path, readBytes }));

  await writeZip(entries, DATE, (chunk) => (writtenByteCount += chunk.length));

  expect(writtenEntryCounts).toEqual([0, 1, 2]);
});

test('writes entries of any size, including an empty one', async () => {
  const contents = {
    'empty.txt': new Uint8Array(0),
    'ä/large.bin': new Uint8Array(ENTRY_BYTE_COUNT).fill(7),
  };
  const entries = Object.entries(contents).map(([path, bytes]) => ({ path, readBytes: async () => bytes }));
  const chunks = [];

  await writeZip(entries, DATE, (chunk) => chunks.push(chunk));

  expect(extractZip(concatBytes(chunks))).toEqual(contents);
});

test('rejects if an entry cannot be read', async () => {
  const entries = [{ path: 'a', readBytes: () => Promise.reject(new Error('EIO')) }];

  await expect(writeZip(entries, DATE, () => undefined)).rejects.toThrow('EIO');
});
