import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/models/page';
import type { Signature } from '@/models/signature';
import { movePlacement, scalePlacement, type Placement } from '@/models/signaturePlacement';
import { FIXED_COLORS } from '@/styles/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { SignatureImage } from './SignatureImage';

const MOVE_STEP = 0.04;
const SCALE_STEP = 1.15;
/** Around the signature, so that a small one is still easy to drag. */
const TOUCH_PADDING = 18;
/** The handle lies mostly outside the box, so that it covers little of it. */
const HANDLE_OVERLAP = 16;

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Enlarge', scale: SCALE_STEP },
  { name: 'decrement', label: 'Shrink', scale: 1 / SCALE_STEP },
  { name: 'moveLeft', label: 'Move left', deltaX: -MOVE_STEP },
  { name: 'moveRight', label: 'Move right', deltaX: MOVE_STEP },
  { name: 'moveUp', label: 'Move up', deltaY: -MOVE_STEP },
  { name: 'moveDown', label: 'Move down', deltaY: MOVE_STEP },
];

interface PlacedSignatureProps {
  signature: Signature;
  /** The last value passed to `onChange`, or the initial one. */
  placement: Placement;
  pageSize: Size;
  onChange(placement: Placement): void;
}

export function PlacedSignature({ signature, placement, pageSize, onChange }: PlacedSignatureProps) {
  const { width: pageWidth, height: pageHeight } = pageSize;
  const livePlacement = useSharedValue(placement);

  function commitPlacement() {
    'worklet';
    scheduleOnRN(onChange, livePlacement.get());
  }

  const dragGesture = Gesture.Pan()
    .withTestId('signature-drag')
    .minDistance(0)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      livePlacement.set(movePlacement(livePlacement.get(), changeX / pageWidth, changeY / pageHeight));
    })
    .onEnd(commitPlacement);
  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange }) => livePlacement.set(scalePlacement(livePlacement.get(), scaleChange, 0.5)))
    .onEnd(commitPlacement);
  const resizeGesture = Gesture.Pan()
    .withTestId('signature-resize')
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      const current = livePlacement.get();
      const edgeSum = current.width * pageWidth + current.height * pageHeight;
      livePlacement.set(scalePlacement(current, 1 + (changeX + changeY) / edgeSum, 0));
    })
    .onEnd(commitPlacement);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = ACCESSIBILITY_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    const scaledPlacement = scalePlacement(placement, action?.scale ?? 1, 0.5);
    const changedPlacement = movePlacement(scaledPlacement, action?.deltaX ?? 0, action?.deltaY ?? 0);
    livePlacement.set(changedPlacement);
    onChange(changedPlacement);
  }

  const boxStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = livePlacement.get();
    return {
      left: x * pageWidth - TOUCH_PADDING,
      top: y * pageHeight - TOUCH_PADDING,
      width: width * pageWidth + 2 * TOUCH_PADDING,
      height: height * pageHeight + 2 * TOUCH_PADDING,
    };
  });
  const handleStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = livePlacement.get();
    return {
      left: (x + width) * pageWidth - HANDLE_OVERLAP,
      top: (y + height) * pageHeight - HANDLE_OVERLAP,
    };
  });
  const [left, top, width] = [placement.x, placement.y, placement.width].map((value) =>
    Math.round(value * 100),
  );

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(dragGesture, pinchGesture)}>
        <Animated.View
          accessible
          role="slider"
          aria-label={`${signature.name} on the page`}
          aria-valuetext={`${left}% from the left, ${top}% from the top, ${width}% wide`}
          accessibilityActions={ACCESSIBILITY_ACTIONS.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.box, boxStyle]}
        >
          <View style={styles.outline} />
          <SignatureImage strokesSvg={signature.strokesSvg} />
        </Animated.View>
      </GestureDetector>
      <GestureDetector gesture={resizeGesture}>
        <Animated.View aria-hidden style={[styles.handleArea, handleStyle]}>
          <View style={styles.handle}>
            <MoveDiagonal size={14} strokeWidth={2.5} color={FIXED_COLORS.white} />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', padding: TOUCH_PADDING },
  outline: {
    position: 'absolute',
    inset: TOUCH_PADDING - 5,
    borderRadius: 6,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: FIXED_COLORS.highlight,
  },
  handleArea: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { padding: 5, borderRadius: RADII.pill, backgroundColor: FIXED_COLORS.highlight },
});
