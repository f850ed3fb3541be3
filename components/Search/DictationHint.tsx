import Download from 'lucide-react-native/icons/download';
import MicOff from 'lucide-react-native/icons/mic-off';
import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/components/ui/useAction';
import { useArchive, useSharedStore } from '@/context/ArchiveContext';
import { createDictationStore } from '@/store/dictationStore';

/** Explains why there is no microphone button. */
export function DictationHint() {
  const { systemSettings } = useArchive().services;
  const { availability, downloadModel } = useSharedStore(createDictationStore);
  const download = useAction(downloadModel, 'Couldn’t download the speech files. Check your connection.');
  const openSettings = useAction(() => systemSettings.open());
  switch (availability) {
    case 'denied':
      return (
        <Banner
          icon={MicOff}
          message="To search by voice, allow Duefolio to use the microphone."
          action={{ label: 'Open Settings', onPress: openSettings.run }}
        />
      );
    case 'downloadRequired':
      return (
        <Banner
          icon={Download}
          message="To search by voice, this phone needs its English speech files. Your voice stays on the phone."
          action={{ label: download.isBusy ? 'Downloading…' : 'Download', onPress: download.run }}
        />
      );
    case 'unsupported':
      return (
        <Banner
          icon={MicOff}
          message="Voice search is off, because this phone can’t recognise speech without sending it online."
        />
      );
    default:
      return null;
  }
}
