import { getToday, type Archive } from '@/core/archive/Archive';
import { getMainCurrency, sumAmountToPay } from '@/core/deadlines/amountToPay';
import { listOpenDeadlinesUntil } from '@/core/deadlines/deadlineQueries';
import { countDocuments, listRecentDocuments } from '@/core/documents/documentQueries';
import { isLicensed } from '@/core/license/license';
import { addCalendarDays } from '@/models/calendarDate';
import { createQueryStore } from './queryStore';

export const UPCOMING_DAY_COUNT = 14;
const RECENT_DOCUMENT_COUNT = 5;

async function loadHomeData(archive: Archive) {
  const { database, services } = archive;
  const deadlines = await listOpenDeadlinesUntil(
    database,
    addCalendarDays(getToday(archive), UPCOMING_DAY_COUNT),
  );
  const currency = (await getMainCurrency(database)) ?? services.deviceInfo.currency;
  return {
    deadlines,
    amountToPay: sumAmountToPay(deadlines, currency),
    documentCount: await countDocuments(database),
    recentDocuments: await listRecentDocuments(database, RECENT_DOCUMENT_COUNT),
    isLicensed: await isLicensed(database),
  };
}

export type HomeData = Awaited<ReturnType<typeof loadHomeData>>;

export function createHomeStore(archive: Archive) {
  return createQueryStore(() => loadHomeData(archive));
}
