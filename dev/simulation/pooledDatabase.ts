import Sqlite from 'better-sqlite3';
import { SynchronousDatabaseDriver, type SynchronousDatabase } from '../fakes/SynchronousDatabaseDriver';

/** Tables that triggers fill come last. */
const RESET_SCRIPT = `
  DELETE FROM documents; DELETE FROM binders; DELETE FROM signatures; DELETE FROM settings;
  DELETE FROM orphan_candidates; DELETE FROM row_versions; DELETE FROM pending_records;
  DELETE FROM sync_blobs; DELETE FROM damaged_blobs;
  UPDATE sync_state SET clock = 0, isEnabled = 0, keyBlobId = NULL, lastSyncedAt = NULL;`;

const idleDatabases: SynchronousDatabase[] = [];

function createDatabase(): SynchronousDatabase {
  const sqlite = new Sqlite(':memory:');
  const statements = new Map<string, Sqlite.Statement>();
  const database: SynchronousDatabase = {
    execute: (script) => void sqlite.exec(script),
    query(sql, parameters) {
      // It is on by default here, and setting it again would expire every prepared statement.
      if (sql === 'PRAGMA foreign_keys = ON') return [];
      const statement = statements.get(sql) ?? sqlite.prepare(sql);
      statements.set(sql, statement);
      const values = parameters.map((value) => (typeof value === 'number' ? BigInt(value) : value));
      if (statement.reader) return statement.all(values);
      statement.run(values);
      return [];
    },
    close() {
      sqlite.exec(RESET_SCRIPT);
      idleDatabases.push(database);
    },
  };
  return database;
}

/** Reuses emptied databases with their prepared statements. Compiling SQL is otherwise half of a seed's time. */
export function createPooledDriver(): SynchronousDatabaseDriver {
  return new SynchronousDatabaseDriver(() => idleDatabases.pop() ?? createDatabase());
}
