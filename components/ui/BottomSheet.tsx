import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '@/context/ThemeContext';
import { RADII } from '@/styles/metrics';
import { AppText } from './AppText';
import { Portal } from './Portal';

const ENTRY_OFFSET = 400;
const DISMISS_DISTANCE = 90;
const TIMING = { duration: 220 };

interface BottomSheetProps {
  title: string;
  message?: string;
  onClose(): void;
  /** If false, a tap on the backdrop or a drag does not close the sheet. Use it for progress and typed text. */
  isDismissible?: boolean;
  children: ReactNode;
}

function SheetLayer({ title, message, onClose, isDismissible = true, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / ENTRY_OFFSET }));
  const dragGesture = Gesture.Pan()
    .enabled(isDismissible)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, TIMING));
    });

  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.layer, { paddingTop: insets.top + 12 }]}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          disabled={!isDismissible}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, sheetStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, !isDismissible && styles.hidden]} />
            <AppText variant="section" role="heading" isCentered>
              {title}
            </AppText>
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, 16) }]}
        >
          {message !== undefined && (
            <AppText color="secondaryText" isCentered style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Open while mounted. It is not a native modal, so it stays below the lock screen and the privacy overlay. */
export function BottomSheet(props: BottomSheetProps) {
  // KeyboardAvoidingView ignores a keyboard that is already open when it mounts.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetLayer {...props} />
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  header: { alignItems: 'center', gap: 12, paddingTop: 10, paddingBottom: 14, paddingHorizontal: 20 },
  handle: { width: 40, height: 5, borderRadius: 3, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  content: { gap: 10, paddingHorizontal: 20 },
  message: { marginBottom: 8 },
}));
