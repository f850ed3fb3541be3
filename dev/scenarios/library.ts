import type { Archive } from '@/core/archive/Archive';
import { listBinders } from '@/core/binders/binderQueries';
import { listRecentDocuments } from '@/core/documents/documentQueries';
import { addTag } from '@/core/documents/tags';
import { updateDocument } from '@/core/documents/updateDocument';
import { BINDER_COLOURS } from '@/models/binder';
import { addBinder, addLetter } from '../samples/libraryFixtures';
import { withArchive } from '../samples/withArchive';
import type { Scenario } from './scenario';

const ADDED_DOCUMENT_COUNTS: Record<string, number> = {
  Energy: 9,
  Water: 4,
  Insurance: 6,
  Warranties: 10,
  Car: 3,
  Home: 8,
};

async function fillShelf(archive: Archive): Promise<void> {
  const utilities = (await listBinders(archive.database)).find(({ name }) => name === 'Utilities');
  const childInput = { parentId: utilities?.id, colour: BINDER_COLOURS.blue };
  await addBinder(archive, 'Energy', { ...childInput, icon: 'zap' });
  await addBinder(archive, 'Water', { ...childInput, icon: 'house' });
  const [newestDocument] = await listRecentDocuments(archive.database, 1);
  if (newestDocument) await addTag(archive, newestDocument.id, 'Tax 2026');
  for (const binder of await listBinders(archive.database)) {
    for (let index = 0; index < (ADDED_DOCUMENT_COUNTS[binder.name] ?? 0); index++) {
      const year = 2025 - index;
      await addLetter(archive, binder, {
        title: `${binder.name} statement ${year}`,
        docDate: `${year}-03-01`,
      });
    }
  }
}

/** The longest names, a seven-figure amount, no date, a rotated page and no recognised text. */
async function addExtremeDocument(archive: Archive): Promise<void> {
  const name = 'Grandmother’s house in Northumberland UK';
  const binder = await addBinder(archive, name, { colour: BINDER_COLOURS.yellow, icon: 'house' });
  await addBinder(archive, name, { parentId: binder.id, colour: BINDER_COLOURS.brown });
  const values = {
    title: 'Mortgage offer and conditions of the loan',
    sender: 'Northumberland & Borders Building Society',
    amount: { amountMinor: 123_456_789, currency: 'GBP' },
    docDate: null,
    dueDate: '2027-01-13',
  };
  const documentId = await addLetter(archive, binder, values, { pageCount: 3 });
  await addTag(archive, documentId, 'Inheritance');
  await updateDocument(archive, documentId, { notes: 'Ask the solicitor about clause 14 before signing.' });
  await archive.database.query('UPDATE pages SET rotation = 180 WHERE documentId = ? AND "index" = 2', [
    documentId,
  ]);
  await archive.database.query("UPDATE documents SET ocrText = '' WHERE id = ?", [documentId]);
}

export const LIBRARY_SCENARIOS: Record<string, Scenario> = {
  /** Follows `household,licensed`. */
  'full-shelf': (services) => withArchive(services, fillShelf),
  'extreme-document': (services) => withArchive(services, addExtremeDocument),
};
