import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

const STAGGER_MS = 50;
const DURATION_MS = 220;
const RISE_DISTANCE = 12;

/** Fades in on mount, after the siblings with a lower `order`. Reanimated skips it under reduced motion. */
export function FadeInView({ order, children }: { order: number; children: ReactNode }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(order * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [order, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
