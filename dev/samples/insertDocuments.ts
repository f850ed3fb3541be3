import type { Archive } from '@/core/archive/Archive';
import { listBinders } from '@/core/binders/binderQueries';
import { createBinder } from '@/core/binders/createBinder';
import { insertRow } from '@/core/database/rows';
import { toSenderKey } from '@/core/extraction/senderKey';
import { BINDER_COLOURS } from '@/models/binder';
import type { Document } from '@/models/document';

/** Inserts documents without pages into one navy binder. A document's id defaults to its title. */
export async function insertDocuments(archive: Archive, documents: Partial<Document>[]): Promise<void> {
  const binder =
    (await listBinders(archive.database))[0] ??
    (await createBinder(archive, {
      name: 'Household',
      colour: BINDER_COLOURS.navy,
      icon: 'folder',
      parentId: null,
      leadDays: 7,
    }));
  await archive.database.write(async (transaction) => {
    for (const { title = 'Scan', sender = null, ...fields } of documents) {
      await insertRow(transaction, 'documents', {
        id: title,
        binderId: binder.id,
        title,
        type: 'other',
        sender,
        senderKey: sender && toSenderKey(sender),
        currency: 'GBP',
        ocrText: '',
        tags: [],
        notes: '',
        source: 'files',
        pageCount: 0,
        createdAt: '2027-01-02T12:00:00.000Z',
        updatedAt: '2027-01-02T12:00:00.000Z',
        syncState: 'local',
        ...fields,
      });
    }
  });
}
