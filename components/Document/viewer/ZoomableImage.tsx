import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/models/page';
import { clampOffset, IDENTITY_TRANSFORM, scaleAroundPoint } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  imageSize: Size;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  /** Drawn over the image, in viewport coordinates, and zoomed with it. */
  children?: ReactNode;
}

/** Zooms with a pinch or a double tap, and pans while zoomed. It resets when `isZoomed` becomes false. */
export function ZoomableImage({
  uri,
  label,
  imageSize,
  viewport,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableImageProps) {
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming({ ...IDENTITY_TRANSFORM }));
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaled = scaleAroundPoint(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      transform.set(clampOffset(scaled, imageSize, viewport));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, imageSize, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;
      const scaled = scaleAroundPoint(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, viewport);
      transform.set(withTiming({ ...clampOffset(scaled, imageSize, viewport) }));
    });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} accessible role="img" aria-label={label} style={styles.frame}>
        <Animated.View style={[styles.content, animatedStyle]}>
          <Image
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            style={styles.content}
          />
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } });
