export interface ShareSheet {
  /** The file must stay in the temporary directory until the next launch; the receiver reads it later. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
