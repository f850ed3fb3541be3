import { concatBytes } from '@/core/bytes';
import { createTemporaryUri, writeFileChunks } from '@/core/files/fileChunks';
import type { PickedDirectory } from '@/core/ports/directoryPicker';
import type { PickedFile } from '@/core/ports/filePicker';
import type { Services } from '@/core/ports/services';
import type { SharedFile } from '../fakes/system';

/** Opens the browser's file chooser and copies the chosen files to the temporary directory. */
export async function chooseFiles(
  services: Pick<Services, 'crypto' | 'fileSystem'>,
  accept = '',
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, accept });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => {
      const uri = createTemporaryUri(services, 'picked');
      await writeFileChunks(services.fileSystem, uri, [new Uint8Array(await file.arrayBuffer())]);
      return { uri, name: file.name };
    }),
  );
}

export function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Downloads each file when it is closed, so that a backup can be picked again after the page reloads. */
export const downloadDirectory: PickedDirectory = {
  createFile(name, mimeType) {
    const chunks: Uint8Array[] = [];
    let downloadTimer: ReturnType<typeof setTimeout> | undefined;
    return {
      write: (bytes) => void chunks.push(bytes.slice()),
      // A failed writer calls `delete` right after `close`.
      close() {
        downloadTimer = setTimeout(() => downloadFile({ name, mimeType, bytes: concatBytes(chunks) }));
      },
      delete: () => clearTimeout(downloadTimer),
    };
  },
};
