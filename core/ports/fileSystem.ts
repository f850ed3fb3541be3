export interface FileReader {
  readonly byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Files and directories are percent-encoded `file://` URIs without a trailing slash. */
export interface FileSystem {
  /** Persistent. Holds ciphertext only. */
  readonly dataDirectory: string;
  /** The only directory to which the app writes plaintext. */
  readonly temporaryDirectory: string;
  openReader(uri: string): FileReader;
  /** Creates or truncates the file, and creates missing parent directories. */
  openWriter(uri: string): FileWriter;
  exists(uri: string): boolean;
  /** Returns the size of a file or the recursive size of a directory; 0 if `uri` does not exist. */
  getByteCount(uri: string): number;
  getAvailableByteCount(): number;
  /** Deletes a file or a directory tree. Does nothing if `uri` does not exist. */
  delete(uri: string): void;
  /** Empties `temporaryDirectory` and deletes the copies that pickers and the scanner made. */
  deletePlaintextFiles(): void;
}
