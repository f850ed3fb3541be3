import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CORNERS, fitRectangle, getCornerDirection, moveCorner, type Corner } from '@/models/cropFrame';
import type { Rectangle } from '@/models/page';
import type { PendingPhoto } from '@/store/cameraStore';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import { DarkScreen } from './DarkScreen';
import { FrameOverlay } from './FrameOverlay';
import { useBackHandler } from './useBackHandler';
import { useLayoutSize } from './useLayoutSize';

const ACCESSIBILITY_STEP = 12;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const CORNER_LABELS: Record<Corner, string> = {
  topLeft: 'Top left corner',
  topRight: 'Top right corner',
  bottomLeft: 'Bottom left corner',
  bottomRight: 'Bottom right corner',
};

interface CornerHandleProps {
  corner: Corner;
  frame: Rectangle;
  onMove(offsetX: number, offsetY: number): void;
}

function CornerHandle({ corner, frame, onMove }: CornerHandleProps) {
  const direction = getCornerDirection(corner);
  const left = frame.x + (direction.x > 0 ? frame.width : 0) - MIN_TOUCH_SIZE / 2;
  const top = frame.y + (direction.y > 0 ? frame.height : 0) - MIN_TOUCH_SIZE / 2;
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => onMove(changeX, changeY));
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label={CORNER_LABELS[corner]}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const step = actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
          onMove(direction.x * step, direction.y * step);
        }}
        style={[styles.handle, { left, top }]}
      />
    </GestureDetector>
  );
}

interface CropEditorProps {
  photo: PendingPhoto;
  isBusy: boolean;
  onRetake(): void;
  onConfirm(crop: Rectangle): void;
}

export function CropEditor({ photo, isBusy, onRetake, onConfirm }: CropEditorProps) {
  const [crop, setCrop] = useState(photo.initialCrop);
  const [size, onLayout] = useLayoutSize();
  const { x, y, width, height } = fitRectangle(photo, size, MIN_TOUCH_SIZE / 2);
  const frame = {
    x: x + crop.x * width,
    y: y + crop.y * height,
    width: crop.width * width,
    height: crop.height * height,
  };
  useBackHandler(() => isBusy || onRetake());

  const footer = (
    <View style={styles.footer}>
      <ButtonRow>
        <Button label="Retake" variant="secondary" isDisabled={isBusy} onPress={onRetake} />
        <Button label="Use page" isBusy={isBusy} onPress={() => onConfirm(crop)} />
      </ButtonRow>
    </View>
  );

  return (
    <DarkScreen title="Crop" subtitle="Drag the corners to the page" footer={footer} onBodyLayout={onLayout}>
      <Image
        source={{ uri: photo.dataUri }}
        cachePolicy="none"
        accessible={false}
        style={{ position: 'absolute', left: x, top: y, width, height }}
      />
      <FrameOverlay frame={frame} size={size} />
      {CORNERS.map((corner) => (
        <CornerHandle
          key={corner}
          corner={corner}
          frame={frame}
          onMove={(offsetX, offsetY) =>
            setCrop((previousCrop) =>
              moveCorner(previousCrop, corner, { x: offsetX / width, y: offsetY / height }),
            )
          }
        />
      ))}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  footer: { flex: 1 },
});
