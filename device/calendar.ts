import {
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { Calendar } from '@/core/ports/calendar';

const IS_WRITE_ONLY = true;

/** Android has no default calendar. */
async function findWritableCalendar(): Promise<ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = (await getCalendars()).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
  );
  return calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
}

export function createCalendar(): Calendar {
  return {
    requestPermission: async () => (await requestCalendarPermissions(IS_WRITE_ONLY)).status,
    async createEvent(event) {
      const calendar = await findWritableCalendar();
      return calendar ? (await calendar.createEvent(event)).id : null;
    },
  };
}
