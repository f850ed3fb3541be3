import { REPLICATED_FIELDS } from '@/core/database/version1/sync';
import type { SqlValue } from '@/core/ports/databaseDriver';

export const CHILD_TABLES = ['deadlines', 'pages'] as const;

export type ReplicatedTable = keyof typeof REPLICATED_FIELDS;
export type RecordTable = Exclude<ReplicatedTable, (typeof CHILD_TABLES)[number]>;
export type RowValues = Record<string, SqlValue>;

export interface VersionedRow {
  table: ReplicatedTable;
  id: string;
  /** The logical time at which the row was inserted, deleted or restored. An edit does not change it. */
  clock: number;
  /** Null for a tombstone. */
  values: RowValues | null;
  /** The logical time of each field's last edit. A field without an entry has clock 0. */
  fieldClocks: Record<string, number>;
}

export interface RecordKey {
  table: RecordTable;
  id: string;
}

/** The unit of sync and backup. A document's children are its pages and deadlines. */
export interface ArchiveRecord extends VersionedRow {
  table: RecordTable;
  children: VersionedRow[];
}

export interface RecordFile {
  path: string;
  byteCount: number;
}

/** A record with the attachments that are stored for it. */
export interface RecordEnvelope {
  record: ArchiveRecord;
  files: RecordFile[];
}

export function getFields(table: ReplicatedTable): [field: string, columns: string[]][] {
  return Object.entries(REPLICATED_FIELDS[table]);
}

export function getColumns(table: ReplicatedTable): string[] {
  return Object.values(REPLICATED_FIELDS[table]).flat();
}

export function createTombstone({ table, id }: RecordKey, clock: number): ArchiveRecord {
  return { table, id, clock, values: null, fieldClocks: {}, children: [] };
}

export function getMaxClock(record: ArchiveRecord): number {
  return Math.max(
    ...[record, ...record.children].flatMap((row) => [row.clock, ...Object.values(row.fieldClocks)]),
  );
}

export function listFilePaths({ children }: ArchiveRecord): string[] {
  const paths = children.flatMap(({ table, values }) =>
    table === 'pages' && values ? [String(values.filePath), String(values.thumbnailPath)] : [],
  );
  return [...new Set(paths)].sort();
}

/** Equal rows give equal text, whatever the order of their properties. */
function toCanonicalRow({ table, id, clock, values, fieldClocks }: VersionedRow): string {
  return JSON.stringify([
    table,
    id,
    clock,
    values && getColumns(table).map((column) => values[column]),
    getFields(table).map(([field]) => fieldClocks[field] ?? 0),
  ]);
}

export function toCanonicalRecord(record: ArchiveRecord): string {
  return [toCanonicalRow(record), ...record.children.map(toCanonicalRow).sort()].join('\n');
}
