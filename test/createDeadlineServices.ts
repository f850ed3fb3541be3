import { addDeadline } from '@/dev/samples/addDeadline';
import { withArchive } from '@/dev/samples/withArchive';
import type { Deadline } from '@/models/deadline';
import { createTestServices } from './createTestArchive';

/** Returns test services whose archive holds one bill for each of `deadlineValues`. */
export async function createDeadlineServices(...deadlineValues: Parameters<typeof addDeadline>[1][]) {
  const services = createTestServices();
  const deadlines: Deadline[] = [];
  await withArchive(services, async (archive) => {
    for (const values of deadlineValues) deadlines.push(await addDeadline(archive, values));
  });
  return { services, deadlines };
}
