import { getDocument } from '@/core/documents/documentQueries';
import { addDeadline } from '@/dev/samples/addDeadline';
import { toDeadlineInput } from '@/models/deadline';
import { createTestArchive } from '@/test/createTestArchive';
import { saveDeadline } from './editDeadline';

test.each([
  ['due', '2027-03-01'],
  ['custom', '2027-01-20'],
] as const)('moving the linked deadline with kind %s leaves the due date %s', async (kind, dueDate) => {
  const { archive } = await createTestArchive();
  const deadline = await addDeadline(archive, { at: '2027-01-20T09:00' });

  await saveDeadline(archive, deadline, { ...toDeadlineInput(deadline), kind, date: '2027-03-01' });

  expect(await getDocument(archive.database, deadline.documentId)).toMatchObject({ dueDate });
});

test.each([
  [{ title: '  ' }, 'Give the deadline a title.'],
  [{ title: 'a'.repeat(201) }, 'Use at most 200 characters.'],
  [{ date: null }, 'Choose a date.'],
  [{ leadDays: 91 }, 'Choose between 0 and 90 days.'],
  [{ leadDays: NaN }, 'Choose between 0 and 90 days.'],
])('rejects invalid input %#', async (changes, userMessage) => {
  const { archive } = await createTestArchive();
  const deadline = await addDeadline(archive, { at: '2027-01-20T09:00' });

  const result = saveDeadline(archive, deadline, { ...toDeadlineInput(deadline), ...changes });

  await expect(result).rejects.toMatchObject({ userMessage });
});
