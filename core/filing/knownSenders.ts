import type { SqlExecutor } from '@/core/database/Database';

/** Returns one spelling of each sender in the archive. */
export async function listKnownSenders(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{ sender: string }>(
    'SELECT sender FROM documents WHERE senderKey IS NOT NULL GROUP BY senderKey',
  );
  return rows.map(({ sender }) => sender);
}
