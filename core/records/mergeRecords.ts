import { createTombstone, getFields, type ArchiveRecord, type RowValues, type VersionedRow } from './record';

/** The higher field clock wins. Equal clocks are decided by the values, so that every phone agrees. */
function selectFieldSource(first: VersionedRow, second: VersionedRow, field: string, columns: string[]) {
  const difference = (first.fieldClocks[field] ?? 0) - (second.fieldClocks[field] ?? 0);
  if (difference !== 0) return difference > 0 ? first : second;
  const serializeField = ({ values }: VersionedRow) =>
    JSON.stringify(columns.map((column) => values?.[column]));
  return serializeField(first) >= serializeField(second) ? first : second;
}

function mergeRows(first: VersionedRow, second: VersionedRow): VersionedRow {
  if (!first.values || !second.values) {
    if (first.clock === second.clock) return first.values ? second : first;
    return first.clock > second.clock ? first : second;
  }
  const values: RowValues = {};
  const fieldClocks: Record<string, number> = {};
  for (const [field, columns] of getFields(first.table)) {
    const source = selectFieldSource(first, second, field, columns);
    for (const column of columns) values[column] = source.values?.[column] ?? null;
    const fieldClock = source.fieldClocks[field];
    if (fieldClock) fieldClocks[field] = fieldClock;
  }
  return {
    table: first.table,
    id: first.id,
    clock: Math.max(first.clock, second.clock),
    values,
    fieldClocks,
  };
}

/** Merges two revisions of one record. It is commutative and idempotent, and a deletion outranks any edit. */
export function mergeRecords(local: ArchiveRecord | null, incoming: ArchiveRecord): ArchiveRecord {
  if (!local) return incoming;
  const root = mergeRows(local, incoming);
  if (!root.values) return createTombstone(local, root.clock);
  const children = new Map(local.children.map((child) => [child.id, child]));
  for (const child of incoming.children) {
    const localChild = children.get(child.id);
    children.set(child.id, localChild ? mergeRows(localChild, child) : child);
  }
  return { ...root, table: local.table, children: [...children.values()] };
}
