import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';

const PULSE_DURATION_MS = 700;

function ListeningPulse() {
  const styles = useStyles();
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(withRepeat(withTiming(1.25, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.pulse, animatedStyle]} />;
}

export function MicrophoneButton({ isListening, onPress }: { isListening: boolean; onPress(): void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={isListening ? 'Stop listening' : 'Search by voice'}
      onPress={() => onPress()}
      style={[styles.button, isListening && styles.listening]}
    >
      {isListening && <ListeningPulse />}
      {isListening ? (
        <Square size={16} color={colors.onAccent} fill={colors.onAccent} />
      ) : (
        <Mic size={20} color={colors.accent} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconBox,
    backgroundColor: colors.inset,
  },
  listening: { backgroundColor: colors.accent },
  pulse: { borderRadius: RADII.iconBox, backgroundColor: colors.accent, opacity: 0.25 },
}));
