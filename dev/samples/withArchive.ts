import type { Archive } from '@/core/archive/Archive';
import { openArchive } from '@/core/archive/openArchive';
import type { Services } from '@/core/ports/services';

/** Opens the archive for `operation` only, so that the app can open it afterwards. */
export async function withArchive(
  services: Services,
  operation: (archive: Archive) => Promise<unknown>,
): Promise<void> {
  const archive = await openArchive(services);
  await operation(archive);
  await archive.database.close();
}
