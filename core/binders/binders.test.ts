import type { Archive } from '@/core/archive/Archive';
import { listDocumentDeadlines } from '@/core/deadlines/deadlineQueries';
import { getDocument } from '@/core/documents/documentQueries';
import { updateDocument } from '@/core/documents/updateDocument';
import { addBinder, addLetter } from '@/dev/samples/libraryFixtures';
import { BINDER_COLOURS } from '@/models/binder';
import { getChildBinders } from '@/models/binderTree';
import { createTestArchive } from '@/test/createTestArchive';
import { listBinders } from './binderQueries';
import { listBinderSummaries } from './binderSummaries';
import { deleteEmptyBinder, moveContentsAndDeleteBinder } from './deleteBinder';
import { reorderBinder, updateBinder } from './updateBinder';

let archive: Archive;

beforeEach(async () => {
  ({ archive } = await createTestArchive());
});

async function listChildNames(parentId: string | null): Promise<string[]> {
  return getChildBinders(await listBinders(archive.database), parentId).map(({ name }) => name);
}

describe('createBinder', () => {
  test.each([
    ['  ', 7, 'Give the binder a name.'],
    ['x'.repeat(41), 7, 'Use at most 40 characters.'],
    ['Car', -1, 'Choose between 0 and 90 days.'],
    ['Car', 91, 'Choose between 0 and 90 days.'],
  ])('rejects the name "%s" with %i lead days', async (name, leadDays, userMessage) => {
    await expect(addBinder(archive, name, { leadDays })).rejects.toMatchObject({ userMessage });
  });

  test.each([
    ['x', 0],
    ['🏠'.repeat(40), 90],
  ])('accepts the name "%s" with %i lead days', async (name, leadDays) => {
    await addBinder(archive, name, { leadDays });

    expect(await listBinders(archive.database)).toMatchObject([{ name, leadDays }]);
  });

  test('rejects a fourth level', async () => {
    const root = await addBinder(archive, 'Root');
    const child = await addBinder(archive, 'Child', { parentId: root.id });
    const grandchild = await addBinder(archive, 'Grandchild', { parentId: child.id });

    await expect(addBinder(archive, 'Fourth', { parentId: grandchild.id })).rejects.toThrow('tooDeep');
  });
});

describe('updateBinder', () => {
  test('saves every field', async () => {
    const binder = await addBinder(archive, 'Car');
    const { id: parentId } = await addBinder(archive, 'Home');
    const input = { name: 'Van', colour: BINDER_COLOURS.red, icon: 'car' as const, parentId, leadDays: 3 };

    await updateBinder(archive, binder.id, input);

    expect(await listBinders(archive.database)).toContainEqual(expect.objectContaining(input));
  });

  test('rejects a move into a descendant', async () => {
    const root = await addBinder(archive, 'Root');
    const child = await addBinder(archive, 'Child', { parentId: root.id });

    await expect(updateBinder(archive, root.id, { ...root, parentId: child.id })).rejects.toThrow('cycle');
  });

  test('counts the descendants of a moved binder towards the depth', async () => {
    const moved = await addBinder(archive, 'Moved');
    await addBinder(archive, 'Child', { parentId: moved.id });
    const root = await addBinder(archive, 'Root');
    const target = await addBinder(archive, 'Target', { parentId: root.id });

    await expect(updateBinder(archive, moved.id, { ...moved, parentId: target.id })).rejects.toThrow(
      'tooDeep',
    );
  });

  test('applies new lead days only to deadlines that had the previous value', async () => {
    const binder = await addBinder(archive, 'Utilities', { leadDays: 7 });
    const documentId = await addLetter(archive, binder, { dueDate: '2027-03-01', expiryDate: '2027-09-01' });
    await archive.database.query("UPDATE deadlines SET leadDays = 60 WHERE kind <> 'due'");

    await updateBinder(archive, binder.id, { ...binder, leadDays: 14 });

    expect(await listDocumentDeadlines(archive.database, documentId)).toMatchObject([
      { leadDays: 14 },
      { leadDays: 60 },
    ]);
  });
});

test.each([
  ['A', 2, ['B', 'C', 'A']],
  ['C', 0, ['C', 'A', 'B']],
  ['B', 1, ['A', 'B', 'C']],
])('reorderBinder moves %s to index %i', async (movedName, targetIndex, expectedNames) => {
  const binderIds: Record<string, string> = {};
  for (const name of ['A', 'B', 'C']) binderIds[name] = (await addBinder(archive, name)).id;

  await reorderBinder(archive, binderIds[movedName] ?? '', targetIndex);

  expect(await listChildNames(null)).toEqual(expectedNames);
});

describe('deleting a binder', () => {
  test('deletes an empty binder', async () => {
    await deleteEmptyBinder(archive, (await addBinder(archive, 'Car')).id);

    expect(await listBinders(archive.database)).toEqual([]);
  });

  test('rejects a binder with a document', async () => {
    const binder = await addBinder(archive, 'Car');
    await addLetter(archive, binder);

    await expect(deleteEmptyBinder(archive, binder.id)).rejects.toThrow('has documents or child binders');
  });

  test('rejects a binder with a child binder', async () => {
    const binder = await addBinder(archive, 'Car');
    await addBinder(archive, 'Repairs', { parentId: binder.id });

    await expect(deleteEmptyBinder(archive, binder.id)).rejects.toThrow('has documents or child binders');
  });

  test('moves documents and child binders into the target first', async () => {
    const binder = await addBinder(archive, 'Car');
    await addBinder(archive, 'Repairs', { parentId: binder.id });
    const documentId = await addLetter(archive, binder);
    const target = await addBinder(archive, 'Home');

    await moveContentsAndDeleteBinder(archive, binder.id, target.id);

    expect(await listChildNames(null)).toEqual(['Home']);
    expect(await listChildNames(target.id)).toEqual(['Repairs']);
    expect(await getDocument(archive.database, documentId)).toMatchObject({ binderId: target.id });
  });

  test('points sender rules at the target', async () => {
    const binder = await addBinder(archive, 'Car');
    await updateDocument(archive, await addLetter(archive, binder), { type: 'receipt' });
    const target = await addBinder(archive, 'Home');

    await moveContentsAndDeleteBinder(archive, binder.id, target.id);

    expect(await archive.database.query('SELECT binderId FROM sender_rules')).toEqual([
      { binderId: target.id },
    ]);
  });

  test('rejects its own child as the target', async () => {
    const binder = await addBinder(archive, 'Car');
    const child = await addBinder(archive, 'Repairs', { parentId: binder.id });

    await expect(moveContentsAndDeleteBinder(archive, binder.id, child.id)).rejects.toThrow('cycle');
  });
});

describe('listBinderSummaries', () => {
  test('includes the documents and the earliest open deadline of descendants', async () => {
    const root = await addBinder(archive, 'Root');
    const child = await addBinder(archive, 'Child', { parentId: root.id });
    await addLetter(archive, root, { dueDate: '2027-01-20' });
    await addLetter(archive, child, { dueDate: '2027-01-13' });
    await addLetter(archive, child, { dueDate: '2027-01-11', isPaid: true });

    const [summary] = await listBinderSummaries(archive);

    expect(summary).toMatchObject({
      totalDocumentCount: 3,
      childCount: 1,
      nextDeadline: { at: '2027-01-13T09:00', kind: 'due' },
    });
  });

  test('omits a deadline more than 30 days away', async () => {
    await addLetter(archive, await addBinder(archive, 'Root'), { dueDate: '2027-02-10' });

    expect(await listBinderSummaries(archive)).toMatchObject([{ nextDeadline: null }]);
  });
});
