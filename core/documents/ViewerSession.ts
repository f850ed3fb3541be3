import { fromByteArray } from 'base64-js';
import type { Archive } from '@/core/archive/Archive';
import { createTaskQueue } from '@/core/async';
import { throwIfCancelled } from '@/core/errors';
import { createTemporaryUri, readFileBytes } from '@/core/files/fileChunks';
import type { PageContent } from '@/models/page';

const RENDER_EDGE = 3000;

/** Decrypts the files of the pages on screen, one task at a time. */
export class ViewerSession {
  private readonly enqueue = createTaskQueue();
  private readonly plaintextUris = new Map<string, string>();

  constructor(private readonly archive: Archive) {}

  /** Returns the URI of the decrypted PDF. It is valid until `deletePlaintextFiles`. */
  getPdfUri(filePath: string): Promise<string> {
    return this.enqueue(() => this.decryptPdf(filePath));
  }

  /** Returns the page as displayed, as a JPEG data URI. A page whose `signal` aborts in the queue is skipped. */
  renderPage(page: PageContent, signal?: AbortSignal): Promise<string> {
    const { fileSystem, imageProcessor } = this.archive.services;
    return this.enqueue(async () => {
      throwIfCancelled(signal);
      const sourceUri = await this.writeUnrotatedImage(page);
      let imageUri = sourceUri;
      try {
        if (page.rotation !== 0) {
          const transform = { maxEdge: RENDER_EDGE, rotation: page.rotation };
          imageUri = (await imageProcessor.createJpeg(sourceUri, transform)).uri;
        }
        return `data:image/jpeg;base64,${fromByteArray(readFileBytes(fileSystem, imageUri))}`;
      } finally {
        fileSystem.delete(sourceUri);
        fileSystem.delete(imageUri);
      }
    });
  }

  /** Waits for queued tasks, so that no file is written after the deletion. */
  deletePlaintextFiles(): Promise<void> {
    return this.enqueue(async () => {
      for (const uri of this.plaintextUris.values()) this.archive.services.fileSystem.delete(uri);
      this.plaintextUris.clear();
    });
  }

  private async decryptFile(filePath: string, fileName: string): Promise<string> {
    const uri = createTemporaryUri(this.archive.services, fileName);
    await this.archive.attachments.decryptToFile(filePath, uri);
    return uri;
  }

  private async decryptPdf(filePath: string): Promise<string> {
    const cachedUri = this.plaintextUris.get(filePath);
    // An import can empty the temporary directory while the viewer is open.
    if (cachedUri !== undefined && this.archive.services.fileSystem.exists(cachedUri)) return cachedUri;
    const uri = await this.decryptFile(filePath, 'document.pdf');
    this.plaintextUris.set(filePath, uri);
    return uri;
  }

  private async writeUnrotatedImage(page: PageContent): Promise<string> {
    if (page.mime === 'image/jpeg') return this.decryptFile(page.filePath, 'page.jpg');
    const pdf = await this.archive.services.pdfReader.open(
      await this.decryptPdf(page.filePath),
      page.pdfPassword,
    );
    if (typeof pdf === 'string') throw new Error(`Attachment ${page.filePath} did not open: ${pdf}`);
    try {
      return (await pdf.renderPage(page.filePageIndex, RENDER_EDGE)).uri;
    } finally {
      await pdf.close();
    }
  }
}
