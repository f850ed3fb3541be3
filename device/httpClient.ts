import type { HttpClient } from '@/core/ports/httpClient';

export function createHttpClient(): HttpClient {
  return {};
}
