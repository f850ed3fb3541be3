import { addDeadline } from '@/dev/samples/addDeadline';
import { createTestArchive } from '@/test/createTestArchive';
import { completePastDirectDebits, setDeadlineDone } from './completeDeadline';
import { getDeadline } from './deadlineQueries';

test.each([
  { at: '2027-01-09T09:00', isDirectDebit: true, done: true },
  { at: '2027-01-10T00:00', isDirectDebit: true, done: false },
  { at: '2027-01-09T09:00', isDirectDebit: false, done: false },
])('on 10 January, done is $done for $at with isDirectDebit $isDirectDebit', async ({ done, ...values }) => {
  const { archive } = await createTestArchive();
  const { id } = await addDeadline(archive, values);

  await completePastDirectDebits(archive);

  expect(await getDeadline(archive.database, id)).toMatchObject({ done });
});

test('a past direct debit that is reopened stays open', async () => {
  const { archive } = await createTestArchive();
  const { id } = await addDeadline(archive, { at: '2027-01-09T09:00', isDirectDebit: true, done: true });

  await setDeadlineDone(archive, id, false);
  await completePastDirectDebits(archive);

  expect(await getDeadline(archive.database, id)).toMatchObject({ done: false });
});
