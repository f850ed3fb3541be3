import { createTestArchive } from '@/test/createTestArchive';
import { getSetting, setSetting } from './settings';

const SETTING = { key: 'example', defaultValue: 0 };

test('a concurrent query does not see the writes of a transaction that fails', async () => {
  const { database } = (await createTestArchive()).archive;

  const write = database.write(async (transaction) => {
    await setSetting(transaction, SETTING, 1);
    throw new Error('Injected failure');
  });
  const value = getSetting(database, SETTING);

  await expect(write).rejects.toThrow('Injected failure');
  expect(await value).toBe(0);
});

test('notifies subscribers after a commit', async () => {
  const { database } = (await createTestArchive()).archive;
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write((transaction) => setSetting(transaction, SETTING, 1));

  expect(listener).toHaveBeenCalledTimes(1);
});
