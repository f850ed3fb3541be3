import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet } from 'react-native';
import { DraftBanner } from '@/components/Capture/DraftBanner';
import { ShelfIllustration } from '@/components/Library/ShelfIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { Touchable } from '@/components/ui/Touchable';
import { useSharedStore } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import { createCaptureStore } from '@/store/captureStore';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';

export function HomeEmptyState() {
  const navigation = useNavigation();
  const { deviceInfo } = useServices();
  const { chooseSource, openCamera } = useSharedStore(createCaptureStore);
  return (
    <>
      <DraftBanner />
      <EmptyState
        illustration={<ShelfIllustration />}
        title="No documents yet — scan or import your first one."
        message="Duefolio reads it, files it and reminds you before it is due."
      >
        <Button label="Scan a document" icon={ScanLine} onPress={() => openCamera('wholeSheet')} />
        <Button label="Import a file or photo" variant="secondary" onPress={chooseSource} />
      </EmptyState>
      <Footnote icon={Lock} text="No account. Your papers stay on this phone." />
      <Touchable onPress={() => navigation.navigate('Restore')} style={styles.restoreLink}>
        <AppText variant="secondaryStrong" color="accent" isCentered>
          {deviceInfo.platform === 'ios' ? 'Restore from a backup or iCloud' : 'Restore from a backup'}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  restoreLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: -10 },
});
