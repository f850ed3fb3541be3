import { withArchive } from '@/dev/samples/withArchive';
import { SCENARIOS } from '@/dev/scenarios';
import { createTestServices } from './createTestArchive';
import { addTestBinder, addTestDocument } from './syncDevices';

export const DOCUMENT_TITLE = 'Electricity, December';

/** Returns the services of a phone that had one document before the named preview scenarios were applied. */
export async function prepareServices(...scenarioNames: string[]) {
  const services = createTestServices();
  await withArchive(services, async (archive) => addTestDocument(archive, await addTestBinder(archive)));
  for (const name of scenarioNames) {
    const scenario = SCENARIOS[name];
    if (!scenario) throw new RangeError(`Unknown scenario ${name}`);
    await scenario(services);
  }
  return services;
}
