import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { DividedList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/components/ui/useAction';
import { useSharedStore } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import { createCaptureStore } from '@/store/captureStore';
import { CameraModeTile } from './CameraModeTile';
import { useIsOnline } from './useIsOnline';

/** Lists Photos and Files, followed by `children`. */
function PickerList({ children }: { children: ReactNode }) {
  const { importFromPicker } = useSharedStore(createCaptureStore);
  return (
    <DividedList>
      <ListRow
        isFlush
        icon={Images}
        title="Photos"
        subtitle="One or many"
        onPress={() => importFromPicker('photos')}
      />
      <ListRow
        isFlush
        icon={FolderOpen}
        title="Files"
        subtitle="PDFs and images"
        onPress={() => importFromPicker('files')}
      />
      {children}
    </DividedList>
  );
}

export function SourceSheet() {
  const { targetDraftId, openCamera, enterAddress, cancel } = useSharedStore(createCaptureStore);
  const isOnline = useIsOnline();
  return (
    <BottomSheet title={targetDraftId ? 'Add pages' : 'Add a document'} onClose={cancel}>
      <View style={styles.tiles}>
        <CameraModeTile
          isPrimary
          icon={ScanLine}
          title="Whole sheet"
          subtitle="Crops to the edges"
          onPress={() => openCamera('wholeSheet')}
        />
        <CameraModeTile
          icon={Camera}
          title="Page"
          subtitle="You frame each page"
          onPress={() => openCamera('page')}
        />
      </View>
      <PickerList>
        <ListRow
          isFlush
          icon={Link}
          title="Web address"
          subtitle={isOnline ? 'A link to a PDF or image' : 'Needs a connection'}
          isDisabled={!isOnline}
          trailing={!isOnline && <Badge icon={WifiOff} label="Offline" />}
          onPress={enterAddress}
        />
      </PickerList>
    </BottomSheet>
  );
}

export function CameraDeniedSheet() {
  const { systemSettings } = useServices();
  const { targetDraftId, choosePageSource, cancel } = useSharedStore(createCaptureStore);
  const openSettings = useAction(async () => {
    await systemSettings.open();
    choosePageSource(targetDraftId);
  });
  return (
    <BottomSheet
      title="The camera is turned off"
      message="Allow Duefolio to use the camera in Settings, or add the document another way."
      onClose={cancel}
    >
      <PickerList>
        <ListRow
          isFlush
          icon={Settings}
          title="Open Settings"
          subtitle="Allow the camera"
          onPress={openSettings.run}
        />
      </PickerList>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: 10 } });
