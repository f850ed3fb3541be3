import { INITIALS_STROKES } from '@/dev/samples/sampleSignatures';
import { SIGNATURE_LIMIT_MESSAGE } from '@/models/signature';
import { createTestArchive } from '@/test/createTestArchive';
import { addSignature, deleteSignature, listSignatures } from './signatures';

let archive;

beforeEach(async () => {
  ({ archive } = await createTestArchive());
});

async function listNames() {
  return (await listSignatures(archive.database)).map(({ name }) => name);
}

test('saves two of three concurrent signatures and states the limit', async () => {
  const results = await Promise.allSettled(
    ['A', 'B', 'C'].map((name) => addSignature(archive, name, INITIALS_STROKES)),
  );

  expect(await listNames()).toEqual(['A', 'B']);
  expect(results[2].reason.userMessage).toBe(SIGNATURE_LIMIT_MESSAGE);
});

test('gives a signature without a name the default name that is free', async () => {
  await addSignature(archive, '', INITIALS_STROKES);
  await addSignature(archive, ' ', INITIALS_STROKES);
  await deleteSignature(archive, (await listSignatures(archive.database))[0].id);

  await addSignature(archive, '', INITIALS_STROKES);

  expect(await listNames()).toEqual(['Signature 2', 'Signature 1']);
});

test('refuses an empty drawing', async () => {
  await expect(addSignature(archive, 'A', [])).rejects.toMatchObject({
    userMessage: 'Draw your signature first.',
  });
});
