import { createTestArchive } from '@/test/createTestArchive';

const THUMBNAIL_COUNT = 200;

test('evicts the least recently used thumbnail once it is full', async () => {
  const { attachments, thumbnails } = (await createTestArchive()).archive;
  const writeThumbnail = () => attachments.write([new Uint8Array(1)]);
  const usedPath = await writeThumbnail();
  const unusedPath = await writeThumbnail();
  await thumbnails.load(unusedPath);

  for (let index = 0; index < THUMBNAIL_COUNT; index++) {
    await thumbnails.load(usedPath);
    await thumbnails.load(await writeThumbnail());
  }

  expect(thumbnails.getCached(usedPath)).toBeDefined();
  expect(thumbnails.getCached(unusedPath)).toBeUndefined();
});
