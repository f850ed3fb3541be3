import { getToday, type Archive } from '@/core/archive/Archive';

const PAST_DIRECT_DEBIT_CONDITION = 'done = 0 AND isDirectDebit = 1 AND at < ?';

/** A past direct debit that is reopened becomes an ordinary deadline, so that it does not complete again. */
export async function setDeadlineDone(archive: Archive, id: string, done: boolean): Promise<void> {
  await archive.database.write(async (transaction) => {
    await transaction.query('UPDATE deadlines SET done = ? WHERE id = ?', [Number(done), id]);
    await transaction.query(
      `UPDATE deadlines SET isDirectDebit = 0 WHERE id = ? AND ${PAST_DIRECT_DEBIT_CONDITION}`,
      [id, getToday(archive)],
    );
  });
}

/** Writes only if a row changes, because this function runs after every write. */
export async function completePastDirectDebits(archive: Archive): Promise<void> {
  const parameters = [getToday(archive)];
  const rows = await archive.database.query(
    `SELECT 1 FROM deadlines WHERE ${PAST_DIRECT_DEBIT_CONDITION} LIMIT 1`,
    parameters,
  );
  if (rows.length === 0) return;
  await archive.database.write((transaction) =>
    transaction.query(`UPDATE deadlines SET done = 1 WHERE ${PAST_DIRECT_DEBIT_CONDITION}`, parameters),
  );
}
