import { getToday, type Archive } from '@/core/archive/Archive';
import { updateRow } from '@/core/database/rows';
import { saveDeadline } from '@/core/deadlines/editDeadline';
import { listRecentDocuments } from '@/core/documents/documentQueries';
import { addCalendarDays } from '@/models/calendarDate';
import { withArchive } from '../samples/withArchive';
import type { Scenario } from './scenario';

const EXTRA_DEADLINE_COUNT = 26;

/** Spreads deadlines over the year, and gives the latest bill a 40-character title and a seven-figure amount. */
async function addManyDeadlines(archive: Archive): Promise<void> {
  const documents = await listRecentDocuments(archive.database, 10);
  for (let index = 0; index < EXTRA_DEADLINE_COUNT; index++) {
    const document = documents[index % documents.length];
    if (!document) throw new Error('The many-deadlines scenario must follow a scenario with documents');
    const isFirst = index === 0;
    await saveDeadline(
      archive,
      { id: archive.services.crypto.createUuid(), documentId: document.id },
      {
        title: isFirst ? 'Second instalment of the roof renovation' : document.title,
        kind: isFirst ? 'due' : 'custom',
        date: addCalendarDays(getToday(archive), 3 + Math.floor(index ** 2 / 2)),
        time: isFirst ? '14:30' : '09:00',
        notify: true,
        leadDays: 7,
      },
    );
    if (isFirst) await updateRow(archive.database, 'documents', document.id, { amountMinor: 123_456_789 });
  }
}

export const DEADLINES_SCENARIOS: Record<string, Scenario> = {
  'many-deadlines': (services) => withArchive(services, addManyDeadlines),
  'notifications-denied': (services) => (services.notificationScheduler.permission = 'denied'),
  'calendar-denied': (services) => (services.calendar.permissionResponse = 'denied'),
};
