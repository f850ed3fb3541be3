import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/Header';
import { CloseButton } from '@/components/ui/Screen';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/components/ui/useAction';
import { useServices } from '@/context/ServicesContext';
import type { DraftPage } from '@/core/capture/draft';
import type { CameraHandle } from '@/core/ports/camera';
import type { ImageFile } from '@/core/ports/imageProcessor';
import { fitRectangle, mapFrameToPhoto } from '@/models/cropFrame';
import type { Rectangle, Size } from '@/models/page';
import { FIXED_COLORS } from '@/styles/colors';
import { RADII, SCREEN_MARGIN } from '@/styles/metrics';
import { DarkScreen } from './DarkScreen';
import { FrameOverlay } from './FrameOverlay';
import { useLayoutSize } from './useLayoutSize';

const A4_SIZE = { width: 210, height: 297 };
const FRAME_MARGIN = 24;

function getGuideFrame(previewSize: Size): Rectangle {
  return fitRectangle(A4_SIZE, previewSize, FRAME_MARGIN);
}

interface ViewfinderProps {
  pages: DraftPage[];
  /** `crop` is the part of the photo that was inside the guide. */
  onPhoto(photo: ImageFile, crop: Rectangle): Promise<void>;
  onDone(): void;
}

export function Viewfinder({ pages, onPhoto, onDone }: ViewfinderProps) {
  const { camera, haptics } = useServices();
  const cameraHandle = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [size, onLayout] = useLayoutSize();
  const lastPage = pages.at(-1);
  const takePhoto = useAction(async () => {
    haptics.playImpact();
    const photo = await cameraHandle.current?.takePhoto();
    if (photo) await onPhoto(photo, mapFrameToPhoto(getGuideFrame(size), size, photo));
  }, 'Couldn’t take the photo. Please try again.');
  const isShutterDisabled = status !== 'ready' || takePhoto.isBusy;

  const footer = (
    <>
      <View style={styles.side}>
        {lastPage && <Thumbnail path={lastPage.thumbnailPath} width={46} height={62} />}
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={isShutterDisabled}
        onPress={() => takePhoto.run()}
        style={[styles.shutter, isShutterDisabled && styles.disabled]}
      >
        <View style={styles.shutterCentre} />
      </Touchable>
      <View style={styles.side}>{lastPage && <Button label="Done" onPress={onDone} />}</View>
    </>
  );

  return (
    <DarkScreen
      title={`Page ${pages.length + 1}`}
      subtitle={lastPage ? 'Add another, or tap Done' : 'Fit the page in the frame'}
      leading={<CloseButton />}
      trailing={
        <HeaderButton
          icon={isTorchOn ? Flashlight : FlashlightOff}
          label={isTorchOn ? 'Turn light off' : 'Turn light on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={footer}
      onBodyLayout={onLayout}
    >
      {status === 'failed' ? (
        <View style={styles.failure}>
          <EmptyState
            icon={CameraOff}
            tone="danger"
            title="Couldn’t start the camera"
            message="Another app may be using it."
          >
            <Button label="Try again" onPress={() => setStatus('starting')} />
          </EmptyState>
        </View>
      ) : (
        <>
          <camera.Preview
            ref={cameraHandle}
            isTorchOn={isTorchOn}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
          <FrameOverlay frame={getGuideFrame(size)} size={size} />
        </>
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, paddingHorizontal: 6 },
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: FIXED_COLORS.white,
  },
  shutterCentre: { flex: 1, borderRadius: RADII.pill, backgroundColor: FIXED_COLORS.white },
  disabled: { opacity: 0.4 },
  failure: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
