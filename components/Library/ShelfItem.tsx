import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import type { BinderSummary } from '@/core/binders/binderSummaries';
import { BINDER_COLOURS, getSpineSize } from '@/models/binder';
import { formatCount } from '@/models/formatters';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import { getDeadlineTone } from './deadlineTone';
import { Spine } from './Spine';

const DRAG_LIFT = 14;
const LONG_PRESS_DELAY_MS = 300;
const MARKER_COLOURS = { danger: BINDER_COLOURS.red, warning: BINDER_COLOURS.yellow, neutral: null };

interface ShelfItemProps {
  binder: BinderSummary;
  isDragged: boolean;
  canMoveLeft: boolean;
  canMoveRight: boolean;
  onPress(): void;
  onLongPress(): void;
  onMove(offset: -1 | 1): void;
}

/** Keeps the last value while another screen is in front, so that the user sees the change animate. */
function useFocusedValue(value: number): number {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}

export function ShelfItem(props: ShelfItemProps) {
  const { binder, isDragged, canMoveLeft, canMoveRight, onPress, onLongPress, onMove } = props;
  const { colors } = useTheme();
  const today = useToday();
  const documentCount = useFocusedValue(binder.totalDocumentCount);
  const markerColour = binder.nextDeadline && MARKER_COLOURS[getDeadlineTone(binder.nextDeadline, today)];
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(isDragged ? -DRAG_LIFT : 0) }],
  }));
  return (
    <Touchable
      aria-label={`${binder.name}, ${formatCount(binder.totalDocumentCount, 'document')}`}
      accessibilityActions={[
        ...(canMoveLeft ? [{ name: 'moveLeft', label: 'Move left' }] : []),
        ...(canMoveRight ? [{ name: 'moveRight', label: 'Move right' }] : []),
      ]}
      onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveLeft' ? -1 : 1)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={() => onLongPress()}
      style={[styles.slot, isDragged && styles.opaque]}
    >
      <Animated.View style={liftStyle}>
        <Spine binder={binder} documentCount={documentCount} {...getSpineSize(documentCount)} />
        {markerColour && (
          <View style={[styles.marker, { backgroundColor: markerColour, borderColor: colors.card }]} />
        )}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', paddingHorizontal: 3 },
  opaque: { opacity: 1 },
  marker: {
    position: 'absolute',
    top: -6,
    right: -5,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
  },
});
