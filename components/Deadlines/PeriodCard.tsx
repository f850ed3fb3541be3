import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Card } from '@/components/ui/Card';
import { PeriodHeader } from '@/components/ui/PeriodHeader';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';

const ACTIVATION_DISTANCE = 16;
const STEP_DISTANCE = 50;
const STEP_VELOCITY = 600;
const ENTRY_OFFSET = 120;
const FADE_DISTANCE = 240;
const TIMING = { duration: 200 };

interface PeriodCardProps {
  title: string;
  periodName: string;
  onStep(step: -1 | 1): void;
  children: ReactNode;
}

/** Shows one month or year. The arrows and a horizontal swipe move to the previous or next one. */
export function PeriodCard({ title, periodName, onStep, children }: PeriodCardProps) {
  const isNarrow = useIsNarrowScreen();
  const offset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  function slideToPeriod(step: -1 | 1) {
    onStep(step);
    offset.set(step * ENTRY_OFFSET);
    offset.set(withTiming(0, TIMING));
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('period-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isSwipe = Math.abs(translationX) > STEP_DISTANCE || Math.abs(velocityX) > STEP_VELOCITY;
      if (isCompleted && isSwipe) scheduleOnRN(slideToPeriod, translationX < 0 ? 1 : -1);
      else offset.set(withTiming(0, TIMING));
    });

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <PeriodHeader title={title} periodName={periodName} onStep={slideToPeriod} />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={contentStyle}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingTop: 4, paddingBottom: 10 },
  // Seven day cells of 44 pt need 308 pt of a 320 pt screen.
  narrowCard: { marginHorizontal: -10, paddingHorizontal: 0 },
  viewport: { overflow: 'hidden' },
});
