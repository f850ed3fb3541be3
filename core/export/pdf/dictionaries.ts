import type { PDFDict } from '@cantoo/pdf-lib';

/** Deletes every entry of `dictionary` whose key is not in `keys`. */
export function retainKeys(dictionary: PDFDict, keys: string[]): void {
  for (const key of dictionary.keys()) {
    if (!keys.includes(key.decodeText())) dictionary.delete(key);
  }
}
