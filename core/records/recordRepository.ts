import type { SqlExecutor, Transaction } from '@/core/database/Database';
import { insertRow, updateRow } from '@/core/database/rows';
import { raiseClock } from './logicalClock';
import {
  CHILD_TABLES,
  createTombstone,
  getColumns,
  getMaxClock,
  toCanonicalRecord,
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

/** `localValues` are the required columns that are not replicated. */
async function writeRow(
  transaction: Transaction,
  { table, id, values }: VersionedRow,
  previous: VersionedRow | null | undefined,
  localValues: RowValues,
): Promise<void> {
  const previousValues = previous?.values;
  if (!values) {
    if (previousValues) await transaction.query(`DELETE FROM ${table} WHERE id = ?`, [id]);
    return;
  }
  const changes = getColumns(table)
    .filter((column) => values[column] !== previousValues?.[column])
    .map((column) => [column, values[column]]);
  if (!previousValues)
    await insertRow(transaction, table, { id, ...Object.fromEntries(changes), ...localValues });
  else if (changes.length > 0) await updateRow(transaction, table, id, Object.fromEntries(changes));
}

/** Replaces `previous`, the result of `readRecord`, with `record`, and marks it pending if the two differ. */
export async function writeRecord(
  transaction: Transaction,
  record: ArchiveRecord,
  previous: ArchiveRecord | null,
): Promise<void> {
  if (previous && toCanonicalRecord(previous) === toCanonicalRecord(record)) return;
  await raiseClock(transaction, getMaxClock(record));
  await writeRow(transaction, record, previous, record.table === 'documents' ? { syncState: 'local' } : {});
  const previousChildren = new Map(previous?.children.map((child) => [child.id, child]));
  for (const child of record.children) {
    await writeRow(transaction, child, previousChildren.get(child.id), { documentId: record.id });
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

async function markRecordPending(executor: SqlExecutor, { table, id }: RecordKey): Promise<void> {
  await executor.query('INSERT INTO pending_records VALUES (?, ?, 0) ON CONFLICT DO NOTHING', [table, id]);
}

/** Lists the records of `table` that are not deleted. */
export function listRecordKeys(executor: SqlExecutor, table: RecordTable): Promise<RecordKey[]> {
  return executor.query<RecordKey>(`SELECT '${table}' AS "table", id FROM ${table} ORDER BY rowid`);
}
