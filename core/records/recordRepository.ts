import type { SqlExecutor, Transaction } from '@/core/database/Database';
import { raiseClock } from './logicalClock';
import {
  CHILD_TABLES,
  createTombstone,
  getColumns,
  getMaxClock,
  toCanonicalRecord,
  toCanonicalRow,
  type ArchiveRecord,
  type RecordKey,
  type RecordTable,
  type ReplicatedTable,
  type RowValues,
  type VersionedRow,
} from './record';

interface RowVersion {
  tableName: ReplicatedTable;
  id: string;
  clock: number;
  fieldClocks: string;
}

async function readRows(
  transaction: Transaction,
  table: ReplicatedTable,
  condition: string,
  recordId: string,
) {
  const rows = await transaction.query<RowValues>(
    `SELECT id, "${getColumns(table).join('", "')}" FROM ${table} WHERE ${condition}`,
    [recordId],
  );
  return new Map(rows.map(({ id, ...values }) => [id, values]));
}

function toVersionedRow({ tableName, id, clock, fieldClocks }: RowVersion, values?: RowValues): VersionedRow {
  return { table: tableName, id, clock, values: values ?? null, fieldClocks: JSON.parse(fieldClocks) };
}

/** Returns null if this phone has never held the record, and a tombstone if it is deleted. */
export async function readRecord(transaction: Transaction, key: RecordKey): Promise<ArchiveRecord | null> {
  const versions = await transaction.query<RowVersion>(
    'SELECT tableName, id, clock, fieldClocks FROM row_versions WHERE recordId = ?',
    [key.id],
  );
  const rootVersion = versions.find(({ tableName }) => tableName === key.table);
  if (!rootVersion) return null;
  const values = (await readRows(transaction, key.table, 'id = ?', key.id)).get(key.id);
  if (!values) return createTombstone(key, rootVersion.clock);
  const children: VersionedRow[] = [];
  for (const table of CHILD_TABLES) {
    const childVersions = versions.filter(({ tableName }) => tableName === table);
    if (childVersions.length === 0) continue;
    const rows = await readRows(transaction, table, 'documentId = ?', key.id);
    children.push(...childVersions.map((version) => toVersionedRow(version, rows.get(version.id))));
  }
  return { ...toVersionedRow(rootVersion, values), table: key.table, children };
}

/** `insertOnlyValues` are the required columns that are not replicated. */
async function writeRow(
  transaction: Transaction,
  { table, id, values }: VersionedRow,
  insertOnlyValues: RowValues,
) {
  if (!values) {
    await transaction.query(`DELETE FROM ${table} WHERE id = ?`, [id]);
    return;
  }
  const columns = getColumns(table);
  const insertedColumns = ['id', ...columns, ...Object.keys(insertOnlyValues)];
  await transaction.query(
    `INSERT INTO ${table} ("${insertedColumns.join('", "')}") VALUES (${insertedColumns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `"${column}" = excluded."${column}"`).join(', ')}`,
    [id, ...columns.map((column) => values[column] ?? null), ...Object.values(insertOnlyValues)],
  );
}

/** Replaces `previous`, the result of `readRecord`, with `record`, and marks it pending if the two differ. */
export async function writeRecord(
  transaction: Transaction,
  record: ArchiveRecord,
  previous: ArchiveRecord | null,
): Promise<void> {
  if (previous && toCanonicalRecord(previous) === toCanonicalRecord(record)) return;
  await raiseClock(transaction, getMaxClock(record));
  await writeRow(transaction, record, record.table === 'documents' ? { syncState: 'local' } : {});
  const previousChildren = new Set(previous?.children.map(toCanonicalRow));
  for (const child of record.children) {
    if (!previousChildren.has(toCanonicalRow(child)))
      await writeRow(transaction, child, { documentId: record.id });
  }
  // The triggers recorded these writes as local edits.
  await transaction.query('DELETE FROM row_versions WHERE recordId = ?', [record.id]);
  for (const { table, id, clock, fieldClocks } of [record, ...record.children]) {
    await transaction.query('INSERT INTO row_versions VALUES (?, ?, ?, ?, ?)', [
      table,
      id,
      record.id,
      clock,
      JSON.stringify(fieldClocks),
    ]);
  }
  await markRecordPending(transaction, record);
}

export async function markRecordPending(executor: SqlExecutor, { table, id }: RecordKey): Promise<void> {
  await executor.query('INSERT INTO pending_records VALUES (?, ?, 0) ON CONFLICT DO NOTHING', [table, id]);
}

/** Lists the records of `table` that are not deleted. */
export function listRecordKeys(executor: SqlExecutor, table: RecordTable): Promise<RecordKey[]> {
  return executor.query<RecordKey>(`SELECT '${table}' AS "table", id FROM ${table} ORDER BY rowid`);
}
