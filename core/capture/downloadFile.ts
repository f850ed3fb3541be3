import { throwIfCancelled, UserFacingError } from '@/core/errors';
import { createTemporaryUri, writeFileChunks } from '@/core/files/fileChunks';
import type { PickedFile } from '@/core/ports/filePicker';
import type { HttpClient, HttpResponse } from '@/core/ports/httpClient';
import type { Services } from '@/core/ports/services';
import { inspectFile } from './inspectFile';
import { resolveHttpsUrl } from './webAddress';

export const MAX_DOWNLOAD_BYTE_COUNT = 25_000_000;
const DOWNLOAD_TIMEOUT_MS = 20_000;
const MAX_REDIRECT_COUNT = 10;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Servers also label documents as generic binary data. `inspectFile` then decides by the content. */
const ACCEPTED_CONTENT_TYPE =
  /^(image\/|application\/(x-)?pdf|\w+\/octet-stream|application\/[\w-]*download)/i;

const USER_MESSAGES = {
  insecure: 'This address leads to one that isn’t secure. Only https is allowed.',
  invalid: 'This address leads to one that isn’t valid.',
  tooManyRedirects: 'This address keeps forwarding to other addresses.',
  unreachable: 'The connection failed. Check the address and your connection.',
  timeout: `The download took longer than ${DOWNLOAD_TIMEOUT_MS / 1000} seconds.`,
  unauthorized:
    'This website asks you to sign in. Download the file in your browser, then share it with Duefolio.',
  notFound: 'There is no file at this address.',
  refused: 'The website didn’t send the file. Try again later.',
  unsupportedType: 'This address isn’t a PDF or an image.',
  tooManyBytes: `This file is larger than ${MAX_DOWNLOAD_BYTE_COUNT / 1e6} MB, the most that Duefolio can download.`,
};

class DownloadError extends UserFacingError {
  constructor(
    readonly reason: keyof typeof USER_MESSAGES,
    options?: ErrorOptions,
  ) {
    super(`Download failed: ${reason}`, USER_MESSAGES[reason], options);
  }
}

interface DownloadOptions {
  signal?: AbortSignal;
  /** `totalByteCount` is null if the server declares no length. */
  onProgress?(byteCount: number, totalByteCount: number | null): void;
}

function throwUnreachable(cause: unknown): never {
  throw new DownloadError('unreachable', { cause });
}

async function followRedirects(
  httpClient: HttpClient,
  initialUrl: string,
  signal: AbortSignal,
): Promise<HttpResponse> {
  let target = resolveHttpsUrl(initialUrl);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    if ('error' in target) throw new DownloadError(target.error);
    const response = await httpClient.get(target.url, signal).catch(throwUnreachable);
    const location = response.getHeader('location');
    if (!REDIRECT_STATUSES.includes(response.status) || location === null) return response;
    target = resolveHttpsUrl(location, target.url);
  }
  throw new DownloadError('tooManyRedirects');
}

function assertDocumentResponse({ status, getHeader }: HttpResponse): void {
  if (status === 401 || status === 403) throw new DownloadError('unauthorized');
  if (status === 404 || status === 410) throw new DownloadError('notFound');
  if (status !== 200) throw new DownloadError('refused');
  const contentType = getHeader('content-type');
  if (contentType && !ACCEPTED_CONTENT_TYPE.test(contentType)) throw new DownloadError('unsupportedType');
}

async function* readLimitedBody(
  response: HttpResponse,
  options: DownloadOptions,
): AsyncGenerator<Uint8Array> {
  const totalByteCount = Number(response.getHeader('content-length')) || null;
  if ((totalByteCount ?? 0) > MAX_DOWNLOAD_BYTE_COUNT) throw new DownloadError('tooManyBytes');
  let byteCount = 0;
  try {
    for await (const chunk of response.readBody()) {
      byteCount += chunk.length;
      if (byteCount > MAX_DOWNLOAD_BYTE_COUNT) break;
      options.onProgress?.(byteCount, totalByteCount);
      yield chunk;
    }
  } catch (error) {
    throwUnreachable(error);
  }
  if (byteCount > MAX_DOWNLOAD_BYTE_COUNT) throw new DownloadError('tooManyBytes');
}

/** Streams a PDF or image to the temporary directory. A failure leaves no file and no open connection. */
export async function downloadFile(
  services: Services,
  url: string,
  options: DownloadOptions = {},
): Promise<PickedFile> {
  const { fileSystem, httpClient } = services;
  const uri = createTemporaryUri(services, 'download');
  const requestController = new AbortController();
  const abortRequest = () => requestController.abort();
  const timeout = setTimeout(abortRequest, DOWNLOAD_TIMEOUT_MS);
  options.signal?.addEventListener('abort', abortRequest);
  try {
    const response = await followRedirects(httpClient, url, requestController.signal);
    assertDocumentResponse(response);
    await writeFileChunks(fileSystem, uri, readLimitedBody(response, options));
    inspectFile(fileSystem, uri);
    return { uri, name: url };
  } catch (error) {
    fileSystem.delete(uri);
    throwIfCancelled(options.signal);
    throw requestController.signal.aborted ? new DownloadError('timeout', { cause: error }) : error;
  } finally {
    clearTimeout(timeout);
    options.signal?.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}
