import { listDocumentDeadlines } from '@/core/deadlines/deadlineQueries';
import { countDocuments, getDocument, listCurrentPages } from '@/core/documents/documentQueries';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { addDocument, addDraft } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createTestArchive } from '@/test/createTestArchive';
import { getPageKey } from './draft';
import { createReviewLoader } from './draftReview';
import { rotatePage } from './editPages';
import { createProposal, extractDraftFields } from './proposal';
import { saveDraft } from './saveDraft';

test('saves a page without readable text with empty fields', async () => {
  const { archive } = await createTestArchive();

  const documentId = await addDocument(archive, await createLetterPhoto(SAMPLE_BILL));

  expect(await getDocument(archive.database, documentId)).toMatchObject({
    type: 'other',
    sender: null,
    amountMinor: null,
    ocrText: '',
  });
});

test.each([
  ['#2563C9', 'blue'],
  ['#E8890C', 'orange'],
  ['#C62F35', 'red'],
  ['#1F7A47', 'green'],
  ['#555555', 'white'],
])('tags a letterhead of %s as %s', async (colour, colourTag) => {
  const { archive } = await createTestArchive();

  const documentId = await addDocument(archive, await createLetterPdf({ ...SAMPLE_BILL, colour }));

  expect(await getDocument(archive.database, documentId)).toMatchObject({ colourTag });
});

test('creates a done deadline for a due date more than 30 days past', async () => {
  const { archive } = await createTestArchive();

  const documentId = await addDocument(archive, await createLetterPdf(SAMPLE_BILL), {
    dueDate: '2026-12-10',
  });

  expect(await listDocumentDeadlines(archive.database, documentId)).toMatchObject([
    { at: '2026-12-10T09:00', done: true },
  ]);
});

test('saves a draft once when it is saved twice concurrently', async () => {
  const { archive } = await createTestArchive();
  const draft = await addDraft(archive, await createLetterPdf(SAMPLE_BILL));
  const proposal = await createProposal(archive, await extractDraftFields(archive, draft), {});

  await Promise.all([saveDraft(archive, draft, proposal), saveDraft(archive, draft, proposal)]);

  expect(await countDocuments(archive.database)).toBe(1);
});

test('creates the renewal deadline on the last day to give notice', async () => {
  const { archive } = await createTestArchive();
  const contract = await createLetterPdf({
    sender: 'Lumen Broadband',
    heading: 'Service agreement',
    rows: [
      ['Minimum term ends', '30 June 2027'],
      'The contract renews automatically unless you give 30 days notice.',
    ],
  });

  const documentId = await addDocument(archive, contract);

  expect(await listDocumentDeadlines(archive.database, documentId)).toMatchObject([
    { kind: 'renewal', at: '2027-05-31T09:00' },
  ]);
});

test('saves a rotated page', async () => {
  const { archive } = await createTestArchive();
  const { id, pages } = await addDraft(archive, await createLetterPdf(SAMPLE_BILL));
  await rotatePage(archive, id, getPageKey(pages[0]));
  const { draft, proposal } = await createReviewLoader(archive)(id);

  await saveDraft(archive, draft, proposal);

  expect(await listCurrentPages(archive.database, id)).toMatchObject([{ rotation: 90 }]);
});
