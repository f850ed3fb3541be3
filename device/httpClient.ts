import type { HttpClient } from '@/core/ports/httpClient';

async function* readStream(stream: ReadableStream<Uint8Array> | null): AsyncGenerator<Uint8Array> {
  if (!stream) return;
  const reader = stream.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) yield result.value;
}

/** The global `fetch` is expo/fetch on a phone, which streams the body. */
export function createHttpClient(): HttpClient {
  return {
    async get(url, signal) {
      const response = await fetch(url, {
        signal,
        redirect: 'manual',
        credentials: 'omit',
        // Android's HTTP cache would keep the document in plaintext. modules/http-cache disables that of iOS.
        headers: { 'Cache-Control': 'no-store' },
      });
      return {
        status: response.status,
        getHeader: (name) => response.headers.get(name),
        readBody: () => readStream(response.body),
      };
    },
  };
}
