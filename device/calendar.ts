import type { Calendar } from '@/core/ports/calendar';

export function createCalendar(): Calendar {
  return {};
}
