import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { RADII, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '@/styles/metrics';
import { AppText } from './AppText';

const PRESS_SPRING = { damping: 16, stiffness: 260, mass: 0.6 };

function SpringButton({ children, ...props }: PressableProps & { children: ReactNode }) {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      {...props}
      style={styles.item}
      onPressIn={() => scale.set(withSpring(0.86, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
    >
      <Animated.View style={[styles.itemContent, animatedStyle]}>{children}</Animated.View>
    </Pressable>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  onCapture,
}: BottomTabBarProps & { onCapture(): void }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const tabs = state.routes.map(({ key, name }, index) => {
    const isFocused = index === state.index;
    const color = isFocused ? 'accent' : 'secondaryText';
    return (
      <SpringButton key={key} role="tab" aria-selected={isFocused} onPress={() => navigation.navigate(name)}>
        {descriptors[key]?.options.tabBarIcon?.({ focused: isFocused, color: colors[color], size: 22 })}
        <AppText
          variant="labelStrong"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
          style={styles.label}
        >
          {name}
        </AppText>
      </SpringButton>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View style={[styles.shadow, { bottom: Math.max(insets.bottom, 12) }]}>
      <View style={styles.bar}>
        <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
        <View role="tablist" style={styles.items}>
          {tabs.slice(0, middleIndex)}
          <SpringButton role="button" aria-label="Add a document" onPress={() => onCapture()}>
            <View style={styles.capture}>
              <ScanLine size={24} color={colors.onAccent} />
            </View>
          </SpringButton>
          {tabs.slice(middleIndex)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shadow: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    borderRadius: RADII.tabBar,
    boxShadow: `0 6px 22px ${colors.strongShadow}`,
  },
  bar: { overflow: 'hidden', borderRadius: RADII.tabBar, borderWidth: 1, borderColor: colors.border },
  items: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: 2,
    backgroundColor: colors.tabBar,
  },
  item: { flex: 1, justifyContent: 'center' },
  itemContent: { alignItems: 'center', gap: 3 },
  label: { fontSize: 11 },
  capture: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.accent,
  },
}));
