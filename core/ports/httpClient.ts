export type HttpClient = object;
