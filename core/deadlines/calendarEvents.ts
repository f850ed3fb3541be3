import { addMinutes } from 'date-fns/addMinutes';
import type { Archive } from '@/core/archive/Archive';
import { encodeUtf8 } from '@/core/bytes';
import { updateRow } from '@/core/database/rows';
import { UserFacingError } from '@/core/errors';
import { createTemporaryUri, writeFileChunks } from '@/core/files/fileChunks';
import type { CalendarEvent } from '@/core/ports/calendar';
import { toCalendarDate, toLocalDate } from '@/models/calendarDate';
import { getDeadline } from './deadlineQueries';
import { serializeEvent } from './icalendar';

const EVENT_DURATION_MINUTES = 30;

async function loadEvent({ database }: Archive, deadlineId: string): Promise<CalendarEvent> {
  const deadline = await getDeadline(database, deadlineId);
  if (!deadline) throw new UserFacingError(`No deadline with id ${deadlineId}`, 'This deadline was deleted.');
  const startDate = toLocalDate(deadline.at);
  return { title: deadline.title, startDate, endDate: addMinutes(startDate, EVENT_DURATION_MINUTES) };
}

/** Always creates an event: write-only access cannot read one back. Callers ask first if `calendarEventId` is set. */
export async function addDeadlineToCalendar(archive: Archive, deadlineId: string): Promise<void> {
  const { calendar } = archive.services;
  const permission = await calendar.requestPermission();
  if (permission !== 'granted') {
    throw new UserFacingError(
      `Calendar permission is ${permission}`,
      'Couldn’t add the event. Allow calendar access for Duefolio in Settings.',
    );
  }
  const calendarEventId = await calendar.createEvent(await loadEvent(archive, deadlineId));
  if (calendarEventId === null) {
    throw new UserFacingError(
      'The device has no writable calendar',
      'This phone has no calendar to add to. Set one up, or use “Share as event”.',
    );
  }
  await archive.database.write((transaction) =>
    updateRow(transaction, 'deadlines', deadlineId, { calendarEventId }),
  );
}

/** The event's UID is the deadline's id, so a calendar that imports it twice updates one event. */
export async function shareDeadlineAsEvent(archive: Archive, deadlineId: string): Promise<void> {
  const { services } = archive;
  const event = await loadEvent(archive, deadlineId);
  const uri = createTemporaryUri(services, `Deadline ${toCalendarDate(event.startDate)}.ics`);
  const text = serializeEvent(event, deadlineId, services.clock.getNow());
  await writeFileChunks(services.fileSystem, uri, [encodeUtf8(text)]);
  await services.shareSheet.shareFile(uri, 'text/calendar');
}
