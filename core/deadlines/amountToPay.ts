import type { SqlExecutor } from '@/core/database/Database';
import { getAmountDue, type DeadlineSummary } from '@/models/deadline';
import type { Money } from '@/models/money';

const CURRENCY_SAMPLE_SIZE = 100;

export interface AmountToPay {
  total: Money;
  hasOtherCurrencies: boolean;
}

/** Returns the most frequent currency of the latest documents, or null if none has an amount. */
export async function getMainCurrency(executor: SqlExecutor): Promise<string | null> {
  const [row] = await executor.query<{ currency: string }>(
    `SELECT currency FROM (SELECT currency FROM documents ORDER BY rowNumber DESC LIMIT ?)
     WHERE currency IS NOT NULL GROUP BY currency ORDER BY count(*) DESC LIMIT 1`,
    [CURRENCY_SAMPLE_SIZE],
  );
  return row?.currency ?? null;
}

/** Sums the documents that have a "due" deadline in `openDeadlines`, each once. Credits are not subtracted. */
export function sumAmountToPay(openDeadlines: DeadlineSummary[], currency: string): AmountToPay {
  const payable = openDeadlines.filter((deadline) => getAmountDue(deadline) !== null);
  const onePerDocument = [...new Map(payable.map((deadline) => [deadline.documentId, deadline])).values()];
  const amountMinor = onePerDocument
    .filter((deadline) => deadline.currency === currency)
    .reduce((sum, deadline) => sum + (deadline.amountMinor ?? 0), 0);
  return {
    total: { amountMinor, currency },
    hasOtherCurrencies: onePerDocument.some((deadline) => deadline.currency !== currency),
  };
}
