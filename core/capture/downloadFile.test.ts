import { once } from 'node:events';
import { createServer } from 'node:http';
import { CancellationError } from '@/core/errors';
import { readFileBytes } from '@/core/files/fileChunks';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createHttpClient } from '@/device/httpClient';
import { createTestServices, listStoredFiles } from '@/test/createTestArchive';
import { downloadFile } from './downloadFile';

const PDF_HEADERS = { 'content-type': 'application/pdf' };
const BILL_URL = 'https://files.test/bill.pdf';

let server;
let pdf;

beforeAll(async () => {
  pdf = await createLetterPdf(SAMPLE_BILL);
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

/** Sends every request of the phone's adapter to a loopback server, without TLS. */
async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const requestedUrls = [];
  const httpClient = {
    get(url, signal) {
      requestedUrls.push(url);
      return createHttpClient().get(`${origin}${new URL(url).pathname}`, signal);
    },
  };
  return { services: { ...createTestServices(), httpClient }, requestedUrls };
}

test.each(['application/pdf; charset=binary', 'application/octet-stream'])(
  'downloads a PDF served as %s',
  async (contentType) => {
    const { services } = await startServer((_request, response) =>
      response.writeHead(200, { 'content-type': contentType }).end(pdf),
    );

    const { uri } = await downloadFile(services, BILL_URL);

    expect(readFileBytes(services.fileSystem, uri)).toEqual(pdf);
  },
);

test('follows a relative redirect', async () => {
  const { services, requestedUrls } = await startServer((request, response) =>
    request.url === '/bill.pdf'
      ? response.writeHead(302, { location: '/2027/bill.pdf' }).end()
      : response.writeHead(200, PDF_HEADERS).end(pdf),
  );

  await downloadFile(services, BILL_URL);

  expect(requestedUrls).toEqual([BILL_URL, 'https://files.test/2027/bill.pdf']);
});

test('rejects a redirect to http without requesting it', async () => {
  const { services, requestedUrls } = await startServer((_request, response) =>
    response.writeHead(301, { location: 'http://files.test/plain.pdf' }).end(),
  );

  await expect(downloadFile(services, BILL_URL)).rejects.toMatchObject({ reason: 'insecure' });
  expect(requestedUrls).toEqual([BILL_URL]);
});

test.each([
  ['a redirect loop', 302, { location: '/bill.pdf' }, 'tooManyRedirects'],
  ['status 403', 403, {}, 'unauthorized'],
  ['status 404', 404, {}, 'notFound'],
  ['status 500', 500, {}, 'refused'],
  ['a web page', 200, { 'content-type': 'text/html' }, 'unsupportedType'],
  ['a web page labelled as a PDF', 200, PDF_HEADERS, 'unsupportedType'],
  ['a declared length over 25 MB', 200, { 'content-length': 25_000_001 }, 'tooManyBytes'],
])('rejects %s and leaves no file', async (_description, status, headers, reason) => {
  const { services } = await startServer((_request, response) =>
    response.writeHead(status, headers).end('<html>'),
  );

  await expect(downloadFile(services, BILL_URL)).rejects.toMatchObject({ reason });
  expect(listStoredFiles(services)).toEqual([]);
});

test('stops an unfinished body without a declared length once it passes 25 MB', async () => {
  const { services } = await startServer((_request, response) =>
    response.writeHead(200, PDF_HEADERS).write(new Uint8Array(25_000_001)),
  );

  await expect(downloadFile(services, BILL_URL)).rejects.toMatchObject({ reason: 'tooManyBytes' });
  expect(listStoredFiles(services)).toEqual([]);
});

test('reports a connection that closes during the body', async () => {
  const { services } = await startServer((_request, response) =>
    response.writeHead(200, PDF_HEADERS).write('%PDF-', () => response.destroy()),
  );

  await expect(downloadFile(services, BILL_URL)).rejects.toMatchObject({ reason: 'unreachable' });
});

test('times out after 20 seconds of a stalled body', async () => {
  const { services } = await startServer((_request, response) =>
    response.writeHead(200, PDF_HEADERS).write('%PDF-'),
  );
  jest.useFakeTimers();

  const download = downloadFile(services, BILL_URL, { onProgress: () => jest.advanceTimersByTime(20_000) });

  await expect(download).rejects.toMatchObject({ reason: 'timeout' });
  expect(listStoredFiles(services)).toEqual([]);
});

test('leaves no file when it is cancelled during the body', async () => {
  const { services } = await startServer((_request, response) =>
    response.writeHead(200, PDF_HEADERS).write('%PDF-'),
  );
  const controller = new AbortController();

  const download = downloadFile(services, BILL_URL, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(download).rejects.toThrow(CancellationError);
  expect(listStoredFiles(services)).toEqual([]);
});
