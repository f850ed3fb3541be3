import { encodeUtf8 } from '@/core/bytes';
import type { CalendarEvent } from '@/core/ports/calendar';

/** RFC 5545 section 3.1, excluding the line break. */
const MAX_LINE_BYTE_COUNT = 75;

/** RFC 5545 section 3.3.11. TEXT cannot hold control characters other than a tab. */
function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n]/g, '\\n')
    .replace(/[\x00-\x08\x0b-\x1f\x7f]/g, '');
}

/** Breaks between code points, so that each physical line is valid UTF-8. */
function foldLine(line: string): string {
  let foldedLine = '';
  let lineByteCount = 0;
  for (const character of line) {
    const byteCount = encodeUtf8(character).length;
    if (lineByteCount + byteCount > MAX_LINE_BYTE_COUNT) {
      foldedLine += '\r\n ';
      lineByteCount = 1;
    }
    foldedLine += character;
    lineByteCount += byteCount;
  }
  return foldedLine;
}

function formatUtcTime(date: Date): string {
  return date.toISOString().replace(/[-:]|\.\d+/g, '');
}

/** Returns an iCalendar file with one event. */
export function serializeEvent(event: CalendarEvent, uid: string, now: Date): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Duefolio//Deadlines//EN',
    'BEGIN:VEVENT',
    `UID:${escapeText(uid)}`,
    `DTSTAMP:${formatUtcTime(now)}`,
    `DTSTART:${formatUtcTime(event.startDate)}`,
    `DTEND:${formatUtcTime(event.endDate)}`,
    `SUMMARY:${escapeText(event.title)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map((line) => `${foldLine(line)}\r\n`)
    .join('');
}
