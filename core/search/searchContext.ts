import { getToday, type Archive } from '@/core/archive/Archive';
import { getMainCurrency } from '@/core/deadlines/amountToPay';
import { listKnownSenders } from '@/core/filing/knownSenders';
import type { FilterContext } from './filterConditions';
import { createSenderIndex } from './parsing/senders';
import type { QueryContext } from './searchQuery';

/** What every search needs to know about the archive. It is valid until the next write or midnight. */
export type SearchContext = QueryContext & FilterContext;

export async function loadSearchContext(archive: Archive): Promise<SearchContext> {
  const { database, services } = archive;
  const { currency, firstWeekday, locale } = services.deviceInfo;
  const currencyRows = await database.query<{ currency: string }>(
    'SELECT DISTINCT currency FROM documents WHERE currency IS NOT NULL',
  );
  return {
    today: getToday(archive),
    senderIndex: createSenderIndex(await listKnownSenders(database)),
    currency: (await getMainCurrency(database)) ?? currency,
    currencies: currencyRows.map((row) => row.currency),
    firstWeekday,
    locale,
  };
}
