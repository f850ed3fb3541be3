import assert from 'node:assert/strict';
import type { RowValues } from '@/core/records/record';

/** The columns that the simulation edits with unique values. */
export const TRACKED_COLUMNS = {
  binders: ['name'],
  documents: ['title', 'notes', 'amountMinor'],
  pages: [],
  deadlines: ['title', 'leadDays'],
  signatures: ['name'],
} satisfies Record<string, string[]>;

export type TrackedTable = keyof typeof TRACKED_COLUMNS;

interface RowHistory {
  table: TrackedTable;
  documentId?: string;
  isDeleted: boolean;
  /** By column: the values that no user has seen and then replaced. One of them must survive. */
  candidates: Record<string, unknown[]>;
}

/** What the users did, recorded without the clocks or merge rules that are under test. */
export class History {
  private readonly rows = new Map<string, RowHistory>();
  /** Rows that a restore added to a phone. It may bring them back, with the values of the backup. */
  private readonly restoredIds = new Set<string>();
  private valueCount = 0;

  createUniqueValue(): number {
    return ++this.valueCount;
  }

  recordInsert(table: TrackedTable, row: object & { id: string; documentId?: string }): void {
    const candidates = TRACKED_COLUMNS[table].map((column) => [column, [(row as RowValues)[column]]]);
    this.rows.set(row.id, {
      table,
      documentId: row.documentId,
      isDeleted: false,
      candidates: Object.fromEntries(candidates),
    });
  }

  recordUpdate(id: string, column: string, previousValue: unknown, value: unknown): void {
    const candidates = this.rows.get(id)?.candidates;
    if (!candidates?.[column]) return;
    candidates[column] = [...candidates[column].filter((candidate) => candidate !== previousValue), value];
  }

  recordDelete(id: string): void {
    const row = this.rows.get(id);
    if (row) row.isDeleted = true;
  }

  recordRestore(id: string): void {
    this.restoredIds.add(id);
  }

  /** Asserts that no row or edit is lost and that no deleted row exists. */
  assertConsistent(rowsByTable: Record<TrackedTable, RowValues[]>): void {
    for (const [id, { table, documentId = id, isDeleted, candidates }] of this.rows) {
      const isRecordDeleted = this.rows.get(documentId)?.isDeleted ?? false;
      if (isRecordDeleted && this.restoredIds.has(documentId)) continue;
      const row = rowsByTable[table].find((candidate) => candidate.id === id);
      if (isDeleted || isRecordDeleted) {
        assert.equal(row, undefined, `Deleted row ${id} of ${table} exists`);
        continue;
      }
      assert.ok(row, `Row ${id} of ${table} is lost`);
      for (const [column, values] of Object.entries(candidates)) {
        assert.ok(
          values.includes(row[column]),
          `${table}.${column} of ${id} is ${row[column]}, expected one of ${values}`,
        );
      }
    }
  }
}
