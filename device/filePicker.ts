import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { FilePicker } from '@/core/ports/filePicker';
import { deleteDocumentPickerInbox } from './fileSystem';

export const filePicker: FilePicker = {
  async pickFiles() {
    // Every type is offered, because the importer identifies a file by its content.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    deleteDocumentPickerInbox();
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      quality: 1,
    });
    return (assets ?? []).map(({ uri, fileName }, index) => ({
      uri,
      name: fileName ?? `Photo ${index + 1}`,
    }));
  },
};
