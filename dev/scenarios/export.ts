import { listCurrentPages, listRecentDocuments } from '@/core/documents/documentQueries';
import { addSignature } from '@/core/signatures/signatures';
import { FULL_SIGNATURE_STROKES, INITIALS_STROKES } from '../samples/sampleSignatures';
import { withArchive } from '../samples/withArchive';
import type { Scenario } from './scenario';

/** `undated` and `damaged-file` change the documents of an earlier scenario, as in `household,undated`. */
export const EXPORT_SCENARIOS: Record<string, Scenario> = {
  signatures: (services) =>
    withArchive(services, async (archive) => {
      await addSignature(archive, 'Full name', FULL_SIGNATURE_STROKES);
      await addSignature(archive, 'Initials for the long tenancy agreements', INITIALS_STROKES);
    }),
  undated: (services) =>
    withArchive(services, ({ database }) =>
      database.query(`UPDATE documents SET docDate = NULL WHERE type IN ('certificate', 'contract')`),
    ),
  'damaged-file': (services) =>
    withArchive(services, async ({ database }) => {
      const [document] = await listRecentDocuments(database, 1);
      const [page] = document ? await listCurrentPages(database, document.id) : [];
      if (page) services.fileSystem.delete(`${services.fileSystem.dataDirectory}/${page.filePath}`);
    }),
};
