export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement with positional parameters and returns its rows. */
  query<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  exists(): boolean;
  /** Opens or creates the database. Rejects with `DatabaseKeyError` if `keyHex` does not decrypt it. */
  open(keyHex: string): Promise<SqlConnection>;
  /** Deletes the closed database with its journal files. */
  delete(): void;
  getByteCount(): number;
}

export class DatabaseKeyError extends Error {}
