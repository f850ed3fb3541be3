import type { Database } from '@/core/database/Database';
import type { AttachmentStore } from '@/core/files/AttachmentStore';
import type { ThumbnailCache } from '@/core/files/thumbnailCache';
import type { Services } from '@/core/ports/services';
import { toCalendarDate, type CalendarDate } from '@/models/calendarDate';

/** The opened storage and the ports. It is the first parameter of every use case. */
export interface Archive {
  services: Services;
  database: Database;
  attachments: AttachmentStore;
  thumbnails: ThumbnailCache;
}

export function getToday({ services }: Archive): CalendarDate {
  return toCalendarDate(services.clock.getNow());
}

export function getTimestamp({ services }: Archive): string {
  return services.clock.getNow().toISOString();
}
