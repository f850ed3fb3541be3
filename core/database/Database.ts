import { createTaskQueue } from '@/core/async';
import type { SqlConnection, SqlValue } from '@/core/ports/databaseDriver';
import type { Unsubscribe } from '@/core/ports/system';

/** The database or an open transaction. Code inside a transaction must use the transaction, or it deadlocks. */
export type SqlExecutor = Pick<SqlConnection, 'query'>;

export type Transaction = Pick<SqlConnection, 'query' | 'execute'>;

/** One connection behind a queue, so that no statement runs inside another caller's transaction. */
export class Database implements SqlExecutor {
  private readonly enqueue = createTaskQueue();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly connection: SqlConnection) {}

  query<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.enqueue(() => this.connection.query<Row>(sql, parameters));
  }

  /** Runs `operation` in a transaction and notifies subscribers after the commit. */
  async write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const result = await this.writeSilently(operation);
    for (const listener of [...this.listeners]) listener();
    return result;
  }

  /** Like `write` without the notification, for rows that no screen shows. */
  writeSilently<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      await this.connection.execute('BEGIN IMMEDIATE');
      try {
        const result = await operation(this.connection);
        await this.connection.execute('COMMIT');
        return result;
      } catch (error) {
        // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
        await this.connection.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.enqueue(() => this.connection.close());
  }
}
