import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { DatabaseKeyError, type DatabaseDriver, type SqlValue } from '@/core/ports/databaseDriver';

const DATABASE_NAME = 'duefolio.db';

/** expo-sqlite's default directory on both platforms. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

/** expo-sqlite truncates text at the first NUL, which the text layer of a PDF can contain. */
function replaceNulCharacters(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', ' ') : value;
}

export const databaseDriver: DatabaseDriver = {
  exists: () => new File(getDatabaseDirectory(), DATABASE_NAME).exists,
  async open(keyHex) {
    const database = await openDatabaseAsync(DATABASE_NAME, {
      // Finalizing the statements that FTS5 owns is a use-after-free on close (expo/expo#38168).
      finalizeUnusedStatementsBeforeClosing: false,
      useNewConnection: true,
    });
    try {
      await database.execAsync(`PRAGMA key = "x'${keyHex}'"; SELECT count(*) FROM sqlite_master;`);
    } catch (error) {
      await database.closeAsync();
      const isWrongKey = String(error).includes('file is not a database');
      throw isWrongKey
        ? new DatabaseKeyError('The stored key does not decrypt the database', { cause: error })
        : error;
    }
    return {
      execute: (script) => database.execAsync(script),
      query: (sql, parameters = []) => database.getAllAsync(sql, parameters.map(replaceNulCharacters)),
      close: () => database.closeAsync(),
    };
  },
  delete() {
    const directory = getDatabaseDirectory();
    if (directory.exists) directory.delete();
  },
  getByteCount: () => getDatabaseDirectory().size ?? 0,
};
