export type DocumentScanner = object;
