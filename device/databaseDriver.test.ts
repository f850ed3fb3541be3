import { openDatabaseAsync } from 'expo-sqlite';
import { DatabaseKeyError } from '@/core/ports/databaseDriver';
import { databaseDriver } from './databaseDriver';

const database = { execAsync: jest.fn(), getAllAsync: jest.fn(), closeAsync: jest.fn() };

jest.mock('expo-file-system', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  (openDatabaseAsync as jest.Mock).mockResolvedValue(database);
});

test('replaces NUL characters in text parameters with spaces', async () => {
  const connection = await databaseDriver.open('00');

  await connection.query('SELECT ?, ?, ?', ['Total\0due', 7, null]);

  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?, ?', ['Total due', 7, null]);
});

test('rejects with DatabaseKeyError if the key does not decrypt the database', async () => {
  database.execAsync.mockRejectedValue(new Error('Call failed\n→ Caused by: file is not a database'));

  await expect(databaseDriver.open('00')).rejects.toThrow(DatabaseKeyError);
});
