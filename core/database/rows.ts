import type { SqlValue } from '@/core/ports/databaseDriver';
import type { SqlExecutor } from './Database';

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'string' || typeof value === 'number' || value === null) return value;
  return JSON.stringify(value);
}

/** Property names become column names, so `record` must not have keys from user input. */
export async function insertRow(executor: SqlExecutor, table: string, record: object): Promise<void> {
  const columns = Object.keys(record).map((column) => `"${column}"`);
  await executor.query(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    Object.values(record).map(toSqlValue),
  );
}

/** Property names become column names, so `changes` must not have keys from user input. */
export async function updateRow(
  executor: SqlExecutor,
  table: string,
  id: string,
  changes: object,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `"${column}" = ?`);
  await executor.query(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes).map(toSqlValue),
    id,
  ]);
}
