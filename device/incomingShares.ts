import { Directory, File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { Platform } from 'react-native';
import type { PickedFile } from '@/core/ports/filePicker';
import type { IncomingShares } from '@/core/ports/incomingShares';
import { fileSystem } from './fileSystem';

function isFilePayload({ shareType }: SharePayload): boolean {
  return shareType !== 'url' && shareType !== 'text';
}

/** Resolving a URL payload sends a request to that URL, so only Android's file shares are resolved. */
async function listSharedFiles(payloads: SharePayload[]): Promise<File[]> {
  const filePayloads = payloads.filter(isFilePayload);
  // The iOS share extension has already copied each file to the app group.
  if (Platform.OS === 'ios' || filePayloads.length === 0)
    return filePayloads.map(({ value }) => new File(value));
  const resolvedPayloads = await getResolvedSharedPayloadsAsync();
  return resolvedPayloads.flatMap(({ contentUri }) => (contentUri ? [new File(contentUri)] : []));
}

async function moveToTemporaryDirectory(files: File[]): Promise<PickedFile[]> {
  const outputDirectory = new Directory(fileSystem.temporaryDirectory, `share-${Date.now()}`);
  outputDirectory.create({ intermediates: true });
  return Promise.all(
    files.map(async (file, index) => {
      const { name } = file;
      const outputFile = new File(outputDirectory, String(index));
      // A file that the sending app did not deliver stays in the list, so that the import reports it.
      if (file.exists) await file.move(outputFile);
      return { uri: outputFile.uri, name };
    }),
  );
}

export function createIncomingShares(): IncomingShares {
  return {
    async takeFiles() {
      const payloads = getSharedPayloads();
      if (payloads.length === 0) return [];
      try {
        return await moveToTemporaryDirectory(await listSharedFiles(payloads));
      } finally {
        clearSharedPayloads();
      }
    },
  };
}
