import type { Archive } from '@/core/archive/Archive';
import { listBinders } from '@/core/binders/binderQueries';
import { listDocumentDeadlines } from '@/core/deadlines/deadlineQueries';
import { toSenderKey } from '@/core/extraction/senderKey';
import { addBinder, addLetter } from '@/dev/samples/libraryFixtures';
import type { Binder } from '@/models/binder';
import { createTestArchive, createTestServices, listStoredFiles } from '@/test/createTestArchive';
import { deleteDocuments } from './deleteDocuments';
import { getDocument, listCurrentPages } from './documentQueries';
import { moveDocuments } from './moveDocuments';
import { addTag, listTags, removeTag } from './tags';
import { updateDocument } from './updateDocument';

let archive: Archive;
let services: ReturnType<typeof createTestServices>;
let binder: Binder;
let documentId: string;

beforeEach(async () => {
  ({ archive, services } = await createTestArchive());
  binder = await addBinder(archive, 'Utilities', { leadDays: 7 });
  documentId = await addLetter(archive, binder, { dueDate: '2027-03-01' }, { pageCount: 2 });
});

const loadDocument = () => getDocument(archive.database, documentId);
const loadDeadlines = () => listDocumentDeadlines(archive.database, documentId);
const loadSenderRules = () => archive.database.query('SELECT binderId, type FROM sender_rules');
const searchIndex = (word: string) =>
  archive.database.query('SELECT rowid FROM document_search WHERE document_search MATCH ?', [word]);

describe('updateDocument', () => {
  test('trims the sender and derives its key', async () => {
    await updateDocument(archive, documentId, { sender: ' Moorcroft Gas ' });

    expect(await loadDocument()).toMatchObject({
      sender: 'Moorcroft Gas',
      senderKey: toSenderKey('Moorcroft Gas'),
    });
  });

  test('stores a blank sender as null', async () => {
    await updateDocument(archive, documentId, { sender: ' ' });

    expect(await loadDocument()).toMatchObject({ sender: null, senderKey: null });
  });

  test('rejects a blank title', async () => {
    await expect(updateDocument(archive, documentId, { title: ' ' })).rejects.toMatchObject({
      userMessage: 'Give the document a title.',
    });
  });

  test('sets updatedAt', async () => {
    const now = new Date(2027, 0, 12);
    services.clock.setNow(now);

    await updateDocument(archive, documentId, { notes: 'Paid by card' });

    expect(await loadDocument()).toMatchObject({ updatedAt: now.toISOString() });
  });

  test('moves the linked deadline with the due date', async () => {
    await updateDocument(archive, documentId, { dueDate: '2027-04-02' });

    expect(await loadDeadlines()).toMatchObject([{ at: '2027-04-02T09:00' }]);
  });

  test('renames a deadline that has the previous title', async () => {
    await updateDocument(archive, documentId, { title: 'Power' });

    expect(await loadDeadlines()).toMatchObject([{ title: 'Power' }]);
  });

  test('learns a sender rule from a new binder', async () => {
    const target = await addBinder(archive, 'Home');

    await updateDocument(archive, documentId, { binderId: target.id });

    expect(await loadSenderRules()).toEqual([{ binderId: target.id, type: 'invoice' }]);
  });

  test('learns no sender rule from another field', async () => {
    await updateDocument(archive, documentId, { title: 'Power' });

    expect(await loadSenderRules()).toEqual([]);
  });

  test('rejects a deleted document', async () => {
    await deleteDocuments(archive, [documentId]);

    await expect(updateDocument(archive, documentId, { title: 'Power' })).rejects.toMatchObject({
      userMessage: 'This document was deleted.',
    });
  });
});

describe('moveDocuments', () => {
  test('moves only the given documents', async () => {
    await addLetter(archive, binder);
    const target = await addBinder(archive, 'Home');

    await moveDocuments(archive, [documentId], target.id);

    expect(await listBinders(archive.database)).toMatchObject([{ documentCount: 1 }, { documentCount: 1 }]);
  });

  test('gives a deadline the lead days of the new binder', async () => {
    await moveDocuments(archive, [documentId], (await addBinder(archive, 'Home', { leadDays: 30 })).id);

    expect(await loadDeadlines()).toMatchObject([{ leadDays: 30 }]);
  });

  test('keeps lead days that differ from those of the previous binder', async () => {
    await archive.database.query('UPDATE deadlines SET leadDays = 2');

    await moveDocuments(archive, [documentId], (await addBinder(archive, 'Home', { leadDays: 30 })).id);

    expect(await loadDeadlines()).toMatchObject([{ leadDays: 2 }]);
  });
});

describe('deleteDocuments', () => {
  test('deletes the pages, the deadlines and the search index row', async () => {
    expect(await searchIndex('Meter')).toHaveLength(1);

    await deleteDocuments(archive, [documentId]);

    expect(await listCurrentPages(archive.database, documentId)).toEqual([]);
    expect(await archive.database.query('SELECT id FROM deadlines')).toEqual([]);
    expect(await searchIndex('Meter')).toEqual([]);
  });

  test('deletes the file and the thumbnails, and no others', async () => {
    const expectedFiles = listStoredFiles(services);

    await deleteDocuments(archive, [await addLetter(archive, binder, {}, { pageCount: 3 })]);

    expect(listStoredFiles(services)).toEqual(expectedFiles);
  });
});

describe('tags', () => {
  test('ignores a tag that differs only in letter case', async () => {
    await addTag(archive, documentId, ' Tax 2026 ');
    await addTag(archive, documentId, 'tax 2026');

    expect(await loadDocument()).toMatchObject({ tags: ['Tax 2026'] });
  });

  test.each([' ', 'x'.repeat(41)])('rejects the tag "%s"', async (tag) => {
    await expect(addTag(archive, documentId, tag)).rejects.toThrow('empty or too long');
  });

  test('removes one tag', async () => {
    await addTag(archive, documentId, 'Tax');
    await addTag(archive, documentId, 'Flat');

    await removeTag(archive, documentId, 'Tax');

    expect(await loadDocument()).toMatchObject({ tags: ['Flat'] });
  });

  test('lists the most used tag first', async () => {
    await addTag(archive, documentId, 'Flat "B"');
    await addTag(archive, documentId, 'Tax');
    await addTag(archive, await addLetter(archive, binder), 'Tax');

    expect(await listTags(archive.database)).toEqual(['Tax', 'Flat "B"']);
  });
});
