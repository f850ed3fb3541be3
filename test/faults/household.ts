import { encode } from 'jpeg-js';
import { listBinders } from '@/core/binders/binderQueries';
import { importDraft } from '@/core/capture/importDraft';
import { listCurrentPages } from '@/core/documents/documentQueries';
import { signPage } from '@/core/signatures/signPage';
import { addDocument, addDraft, createPickedFile } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { INITIALS_STROKES } from '@/dev/samples/sampleSignatures';
import { toStrokesSvg } from '@/models/signature';
import { createArchiveImage, createServicesFromImage, launchSession } from '../archiveImage';
import { createTestArchive } from '../createTestArchive';
import { addTestBinder } from '../syncDevices';
import { FaultInjector } from './FaultInjector';

const MAX_RENDER_EDGE = 32;

/** They omit ids and paths, which differ between runs. */
const CONTENT_QUERIES = [
  'SELECT name, documentCount FROM binders ORDER BY 1, 2',
  'SELECT title, dueDate, (SELECT count(*) FROM pages WHERE documentId = documents.id) FROM documents ORDER BY 1, 3',
  'SELECT title, at FROM deadlines ORDER BY 1, 2',
  'SELECT senderKey FROM sender_rules ORDER BY 1',
  'SELECT name FROM signatures ORDER BY 1',
  `SELECT json_array_length(content, '$.pages'), content ->> '$.pages[0].rotation' FROM drafts ORDER BY 1, 2`,
];

const PHOTO_BYTES = new Uint8Array(encode({ width: 8, height: 12, data: new Uint8Array(8 * 12 * 4) }).data);

export async function createScanRequest(services) {
  const files = [
    await createPickedFile(services, PHOTO_BYTES),
    await createPickedFile(services, PHOTO_BYTES),
  ];
  return { files, source: 'camera' as const };
}

export async function signFirstPage(archive, documentId) {
  const [page] = await listCurrentPages(archive.database, documentId);
  const placement = { x: 0.1, y: 0.5, width: 0.4, height: 0.1 };
  await signPage(archive, page, { strokesSvg: toStrokesSvg(INITIALS_STROKES) }, placement);
}

/** Renders small pages, because an operation runs once for each of its writes. */
function limitRenderSize({ pdfReader }) {
  const open = pdfReader.open.bind(pdfReader);
  pdfReader.open = async (uri, password) => {
    const pdf = await open(uri, password);
    const renderPage = pdf.renderPage.bind(pdf);
    pdf.renderPage = (pageIndex) => renderPage(pageIndex, MAX_RENDER_EDGE);
    return pdf;
  };
}

/** An archive with a bill, a signed photo, an empty binder, and drafts of a two-page PDF and a two-page scan. */
export async function createHousehold() {
  const { archive, services } = await createTestArchive();
  limitRenderSize(services);
  const pdfBytes = await createLetterPdf({ ...SAMPLE_BILL, pageCount: 2 });
  const billId = await addDocument(archive, await createLetterPdf(SAMPLE_BILL));
  const [{ id: billBinderId }] = await listBinders(archive.database);
  const photoId = await addDocument(archive, PHOTO_BYTES, { title: 'Signed form' });
  await signFirstPage(archive, photoId);
  const emptyBinderId = await addTestBinder(archive, 'Cottage');
  const pdfDraft = await addDraft(archive, pdfBytes);
  const scanDraft = await importDraft(archive, await createScanRequest(services));
  const image = await createArchiveImage(archive);
  return { image, pdfBytes, billId, billBinderId, photoId, emptyBinderId, pdfDraft, scanDraft };
}

/** Launches a phone with its own copy of `household`. */
export async function launchHousehold(household) {
  const services = createServicesFromImage(household.image);
  limitRenderSize(services);
  const injector = new FaultInjector(services);
  return { ...household, ...(await launchSession(services)), services, injector };
}

export function listPlaintextFiles({ fileSystem }) {
  return fileSystem.listFiles(fileSystem.temporaryDirectory);
}

export function readContent({ database }) {
  return Promise.all(CONTENT_QUERIES.map((sql) => database.query(sql)));
}
