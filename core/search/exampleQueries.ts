import type { SqlExecutor } from '@/core/database/Database';
import type { Filter } from './searchQuery';

export interface ExampleQuery {
  text: string;
  /** The kind of filter that the example demonstrates. */
  kind: Filter['kind'];
}

const GENERAL_EXAMPLES: ExampleQuery[] = [
  { kind: 'deadline', text: 'Bills due this month' },
  { kind: 'period', text: 'Receipts from last year' },
  { kind: 'amount', text: 'Invoices over 100' },
  { kind: 'type', text: 'Warranties and contracts' },
  { kind: 'colour', text: 'Anything in a blue binder' },
];

/** Includes the sender of the latest document that has one. */
export async function listExampleQueries(executor: SqlExecutor): Promise<ExampleQuery[]> {
  const rows = await executor.query<{ sender: string }>(
    'SELECT sender FROM documents WHERE sender IS NOT NULL ORDER BY rowNumber DESC LIMIT 1',
  );
  const senderExamples = rows.map(({ sender }) => ({
    kind: 'sender' as const,
    text: `From ${sender}`,
  }));
  return [...senderExamples, ...GENERAL_EXAMPLES];
}
