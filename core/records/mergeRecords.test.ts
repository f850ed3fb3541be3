import fc from 'fast-check';
import { mergeRecords } from './mergeRecords';
import { createTombstone, toCanonicalRecord, type ArchiveRecord, type RowValues } from './record';

const KEY = { table: 'documents', id: 'document' } as const;

function createRecord(values: RowValues, fieldClocks: Record<string, number> = {}, clock = 2): ArchiveRecord {
  return { ...KEY, clock, values, fieldClocks, children: [] };
}

const clocks = fc.nat(3);
const texts = fc.constantFrom('a', 'b', 'c');
const deadlines = fc.oneof(
  fc.record({ clock: clocks, values: fc.constant(null), fieldClocks: fc.constant({}) }),
  fc.record({
    clock: fc.constant(0),
    values: fc.record({ title: texts }),
    fieldClocks: fc.record({ title: clocks }),
  }),
);
const liveRecords = fc
  .tuple(
    fc.record({ title: texts, notes: texts }),
    fc.record({ title: clocks, notes: clocks }),
    clocks,
    fc.option(deadlines),
  )
  .map(([values, fieldClocks, clock, deadline]): ArchiveRecord => ({
    ...createRecord(values, fieldClocks, clock),
    children: deadline ? [{ ...deadline, table: 'deadlines', id: 'deadline' }] : [],
  }));
const records = fc.oneof(
  liveRecords,
  clocks.map((clock) => createTombstone(KEY, clock)),
);

test('merging is commutative', () => {
  fc.assert(
    fc.property(records, records, (first, second) => {
      expect(toCanonicalRecord(mergeRecords(first, second))).toBe(
        toCanonicalRecord(mergeRecords(second, first)),
      );
    }),
  );
});

test('merging a revision again changes nothing', () => {
  fc.assert(
    fc.property(records, records, (first, second) => {
      const merged = mergeRecords(first, second);

      expect(toCanonicalRecord(mergeRecords(merged, second))).toBe(toCanonicalRecord(merged));
    }),
  );
});

test('merging revisions with values is associative', () => {
  fc.assert(
    fc.property(liveRecords, liveRecords, liveRecords, (first, second, third) => {
      expect(toCanonicalRecord(mergeRecords(mergeRecords(first, second), third))).toBe(
        toCanonicalRecord(mergeRecords(first, mergeRecords(second, third))),
      );
    }),
  );
});

test('an amount keeps its currency', () => {
  const local = createRecord({ amountMinor: 900, currency: 'EUR' }, { amount: 6 });
  const incoming = createRecord({ amountMinor: 100, currency: 'JPY' }, { amount: 6 });

  expect(mergeRecords(local, incoming).values).toMatchObject({ amountMinor: 900, currency: 'EUR' });
});

test('a deletion outranks a later edit and keeps no content', () => {
  const edited = createRecord({ title: 'Edited' }, { title: 100 });

  expect(mergeRecords(edited, createTombstone(KEY, 4))).toEqual(createTombstone(KEY, 4));
});

test('a restored record outranks its tombstone', () => {
  expect(mergeRecords(createTombstone(KEY, 4), createRecord({ title: 'Bill' }, {}, 6)).values).toEqual({
    title: 'Bill',
  });
});
