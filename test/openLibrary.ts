import type { Archive } from '@/core/archive/Archive';
import { withArchive } from '@/dev/samples/withArchive';
import { createTestServices } from './createTestArchive';
import { pressControl, renderApp } from './renderApp';

/** Launches the app on the data that `seedArchive` stores, and opens the Library tab. */
export async function openLibrary(seedArchive: (archive: Archive) => Promise<unknown>) {
  const services = createTestServices();
  services.notificationScheduler.permission = 'granted';
  await withArchive(services, seedArchive);
  await renderApp(services);
  await pressControl('Library', 'tab');
  return services;
}
