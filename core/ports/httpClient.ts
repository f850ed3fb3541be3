export interface HttpResponse {
  status: number;
  getHeader(lowerCaseName: string): string | null;
  readBody(): AsyncIterable<Uint8Array>;
}

export interface HttpClient {
  /** Sends no cookies and follows no redirect. Aborting `signal` also rejects a pending read of the body. */
  get(url: string, signal: AbortSignal): Promise<HttpResponse>;
}
