import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { Size } from '@/models/page';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomAreaProps {
  size: Size;
  contentSize: Size;
  children: ReactNode;
}

function limitOffset(offset: number, contentLength: number, areaLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - areaLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Centres `children`, and lets the user pinch, drag and double-tap them. */
export function ZoomArea({ size, contentSize, children }: ZoomAreaProps) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function setTransform(scale: number, x: number, y: number) {
    'worklet';
    transform.set({
      scale,
      x: limitOffset(x, contentSize.width * scale, size.width),
      y: limitOffset(y, contentSize.height * scale, size.height),
    });
  }

  /** Keeps the content under the focal point in place. */
  function zoomBy(factor: number, focalX: number, focalY: number) {
    'worklet';
    const { scale, x, y } = transform.get();
    const nextScale = Math.min(MAX_SCALE, Math.max(1, scale * factor));
    const growth = nextScale / scale - 1;
    setTransform(
      nextScale,
      x - (focalX - size.width / 2 - x) * growth,
      y - (focalY - size.height / 2 - y) * growth,
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, focalX, focalY)),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      setTransform(scale, x + changeX, y + changeY);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(({ x, y }) => zoomBy(transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
