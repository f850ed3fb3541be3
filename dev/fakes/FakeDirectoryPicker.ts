import type { DirectoryPicker, PickedDirectory } from '@/core/ports/directoryPicker';
import type { FileSystem } from '@/core/ports/fileSystem';

/** Picks a directory beside the data directory of `fileSystem`. */
export class FakeDirectoryPicker implements DirectoryPicker {
  isCancelled = false;
  /** The files that were created and not deleted. */
  fileUris: string[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async pickDirectory(): Promise<PickedDirectory | null> {
    return this.isCancelled ? null : { createFile: (name) => this.createFile(name) };
  }

  private createFile(name: string) {
    const uri = `${this.fileSystem.dataDirectory}-external/${this.fileUris.length}/${encodeURIComponent(name)}`;
    this.fileUris.push(uri);
    return {
      ...this.fileSystem.openWriter(uri),
      delete: () => {
        this.fileUris = this.fileUris.filter((fileUri) => fileUri !== uri);
        this.fileSystem.delete(uri);
      },
    };
  }
}
