import { getDraft, listDraftIds } from '@/core/capture/draftRepository';
import { createReviewLoader } from '@/core/capture/draftReview';
import { importDraft } from '@/core/capture/importDraft';
import { CancellationError } from '@/core/errors';
import { createPageText } from '@/dev/samples/pageText';
import { expectConsistentArchive } from '../archiveConsistency';
import { launchSession } from '../archiveImage';
import { createTestArchive, listStoredFiles } from '../createTestArchive';
import { createScanRequest } from './household';

const { lines: BILL_LINES } = createPageText('Brightwell Energy\nInvoice\nTotal due £84.50');

let archive;
let services;

beforeEach(async () => {
  ({ archive, services } = await createTestArchive());
});

async function reviewOnlyDraft() {
  services.textRecognizer.recognizeText = async () => BILL_LINES;
  const session = await launchSession(services);
  const [draftId] = await listDraftIds(session.archive.database);
  return createReviewLoader(session.archive)(draftId);
}

async function cancelDuringRecognition(targetDraftId?: string) {
  const controller = new AbortController();
  services.textRecognizer.recognizeText = async () => {
    controller.abort();
    return [];
  };
  const request = { ...(await createScanRequest(services)), targetDraftId, signal: controller.signal };
  await expect(importDraft(archive, request)).rejects.toThrow(CancellationError);
}

test('a scan keeps every page if the app is killed during OCR, and Review reads them', async () => {
  const request = await createScanRequest(services);
  await new Promise((onRecognitionStarted) => {
    services.textRecognizer.recognizeText = () => new Promise(() => onRecognitionStarted(null));
    void importDraft(archive, request);
  });

  const { draft, proposal } = await reviewOnlyDraft();

  expect(draft.pages.map(({ text }) => text.lines)).toEqual([BILL_LINES, BILL_LINES]);
  expect(proposal.values.amount).toEqual({ amountMinor: 8450, currency: 'GBP' });
});

test('a scan keeps every page if OCR fails, and Review reads them', async () => {
  services.textRecognizer.recognizeText = () => Promise.reject(new Error('The recognizer is unavailable'));
  await importDraft(archive, await createScanRequest(services));

  const { draft } = await reviewOnlyDraft();

  expect(draft.pages.map(({ text }) => text.lines)).toEqual([BILL_LINES, BILL_LINES]);
});

test('Review runs no OCR on a scan that was read', async () => {
  await importDraft(archive, await createScanRequest(services));

  const { draft } = await reviewOnlyDraft();

  expect(draft.pages.map(({ text }) => text.lines)).toEqual([[], []]);
});

test('cancelling during OCR leaves no draft and no file', async () => {
  await cancelDuringRecognition();

  expect(await listDraftIds(archive.database)).toEqual([]);
  expect(listStoredFiles(services)).toEqual([]);
});

test('cancelling during OCR of added pages keeps the earlier pages', async () => {
  const draft = await importDraft(archive, await createScanRequest(services));

  await cancelDuringRecognition(draft.id);

  expect(await getDraft(archive.database, draft.id)).toEqual(draft);
  await expectConsistentArchive(archive);
});
