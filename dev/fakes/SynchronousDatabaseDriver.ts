import {
  DatabaseKeyError,
  type DatabaseDriver,
  type SqlConnection,
  type SqlValue,
} from '@/core/ports/databaseDriver';

export interface SynchronousDatabase {
  execute(script: string): void;
  query(sql: string, parameters: SqlValue[]): unknown[];
  close(): void;
}

/** Keeps one unencrypted database across `open` calls, and checks the key as SQLCipher would. */
export class SynchronousDatabaseDriver implements DatabaseDriver {
  private stored: { database: SynchronousDatabase; keyHex: string } | null = null;

  constructor(private readonly createDatabase: () => SynchronousDatabase) {}

  exists(): boolean {
    return this.stored !== null;
  }

  async open(keyHex: string): Promise<SqlConnection> {
    this.stored ??= { database: this.createDatabase(), keyHex };
    if (this.stored.keyHex !== keyHex) throw new DatabaseKeyError('keyHex does not decrypt the database');
    let openDatabase: SynchronousDatabase | null = this.stored.database;
    function getOpenDatabase(): SynchronousDatabase {
      if (!openDatabase) throw new Error('The database connection is closed');
      return openDatabase;
    }
    return {
      execute: async (script) => getOpenDatabase().execute(script),
      query: async <Row>(sql: string, parameters: SqlValue[] = []) =>
        getOpenDatabase().query(sql, parameters) as Row[],
      close: async () => void (openDatabase = null),
    };
  }

  delete(): void {
    this.stored?.database.close();
    this.stored = null;
  }

  getByteCount(): number {
    const rows = this.stored?.database.query(
      'SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size',
      [],
    );
    return (rows as { size: number }[] | undefined)?.[0]?.size ?? 0;
  }
}
