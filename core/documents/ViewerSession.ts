import type { Archive } from '@/core/archive/Archive';
import { createTaskQueue } from '@/core/async';
import { throwIfCancelled } from '@/core/errors';
import type { PageContent } from '@/models/page';
import { decryptToTemporaryFile, loadPageImage } from './pageImage';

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
    return this.enqueue(async () => {
      throwIfCancelled(signal);
      const pdfUri = page.mime === 'application/pdf' ? await this.decryptPdf(page.filePath) : undefined;
      return (await loadPageImage(this.archive, page, { maxEdge: RENDER_EDGE, pdfUri })).dataUri;
    });
  }

  /** Waits for queued tasks, so that no file is written after the deletion. */
  deletePlaintextFiles(): Promise<void> {
    return this.enqueue(async () => {
      for (const uri of this.plaintextUris.values()) this.archive.services.fileSystem.delete(uri);
      this.plaintextUris.clear();
    });
  }

  private async decryptPdf(filePath: string): Promise<string> {
    const cachedUri = this.plaintextUris.get(filePath);
    // The system can purge the temporary directory while the viewer is open.
    if (cachedUri !== undefined && this.archive.services.fileSystem.exists(cachedUri)) return cachedUri;
    const uri = await decryptToTemporaryFile(this.archive, filePath, 'document.pdf');
    this.plaintextUris.set(filePath, uri);
    return uri;
  }
}
