import type { HttpClient, HttpResponse } from '@/core/ports/httpClient';

export interface FakeResource {
  contentType: string;
  bytes: Uint8Array;
}

/** Answers from memory and opens no connection. */
export class FakeHttpClient implements HttpClient {
  /** Returns null for status 404. */
  loadResource: (url: string) => Promise<FakeResource | null> = async () => null;

  async get(url: string, signal: AbortSignal): Promise<HttpResponse> {
    if (signal.aborted) throw new Error(`Request to ${url} was aborted before it started`);
    const resource = await new Promise<FakeResource | null>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error(`Request to ${url} was aborted`)));
      this.loadResource(url).then(resolve, reject);
    });
    return {
      status: resource ? 200 : 404,
      getHeader: (name) => (name === 'content-type' && resource ? resource.contentType : null),
      async *readBody() {
        if (resource) yield resource.bytes;
      },
    };
  }
}
