import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { Platform } from 'react-native';
import type { PickedFile } from '@/core/ports/filePicker';
import type { IncomingShares } from '@/core/ports/incomingShares';
import { moveToTemporaryDirectory } from './temporaryFiles';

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

async function takeFile(file: File): Promise<PickedFile> {
  // Moving a file changes its name.
  const { name } = file;
  return { name, uri: await moveToTemporaryDirectory(file) };
}

export function createIncomingShares(): IncomingShares {
  return {
    async takeFiles() {
      const payloads = getSharedPayloads();
      if (payloads.length === 0) return [];
      try {
        return await Promise.all((await listSharedFiles(payloads)).map(takeFile));
      } finally {
        clearSharedPayloads();
      }
    },
  };
}
