import type { SqlExecutor } from '@/core/database/Database';
import { CLOCK_STEP } from '@/core/database/version1/sync';

/**
 * Raises the clock to at least `minClock`. Callers pass every clock that they receive, so that an edit outranks
 * what it replaces whatever the system time says, and the system time, so that the later of two concurrent edits wins.
 */
export async function raiseClock(executor: SqlExecutor, minClock: number): Promise<void> {
  await executor.query('UPDATE sync_state SET clock = ? WHERE clock < ?', [minClock, minClock]);
}

/** Returns a clock that is higher than every clock that this phone has seen. */
export async function advanceClock(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.query<{ clock: number }>(
    `UPDATE sync_state SET clock = clock + ${CLOCK_STEP} RETURNING clock`,
  );
  if (!row) throw new Error('Table sync_state has no row');
  return row.clock;
}
