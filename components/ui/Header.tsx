import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/context/ThemeContext';
import { darkenColor, getBinderForeground } from '@/styles/binderColors';
import { FIXED_COLORS } from '@/styles/colors';
import { HEADER_OVERLAP, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useIsNarrowScreen } from './useIsNarrowScreen';

const OVERSCROLL_HEIGHT = 600;
/** A title over `maxLength` takes the smaller text variant. `maxFontScale` keeps a word whole beside the actions. */
const TITLE_LIMITS = {
  narrow: { maxLength: 15, maxFontScale: 1.1 },
  regular: { maxLength: 22, maxFontScale: 1.4 },
};

/** The binder colour of the current screen's header; undefined for the brand green. */
export const HeaderColourContext = createContext<string | undefined>(undefined);

function useHeaderForeground(): string {
  const binderColour = use(HeaderColourContext);
  return binderColour ? getBinderForeground(binderColour) : FIXED_COLORS.white;
}

/** Horizontal, so that the header and its extension join without a seam. */
function HeaderGradient(props: ViewProps) {
  const { colors } = useTheme();
  const binderColour = use(HeaderColourContext);
  const stops = binderColour
    ? ([darkenColor(binderColour, 0.82), binderColour] as const)
    : ([colors.headerStart, colors.headerEnd] as const);
  return <LinearGradient {...props} colors={stops} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} />;
}

/** The rounded lower edge of the header. It lies behind the first card and scrolls away with it. */
export function HeaderExtension() {
  return <HeaderGradient style={styles.extension} />;
}

export function HeaderButton({
  icon: Icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}) {
  const foreground = useHeaderForeground();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon size={21} color={foreground} />
    </Touchable>
  );
}

function DarkStatusBar() {
  return useIsFocused() && <StatusBar style="dark" />;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, leading, actions }: HeaderProps) {
  const insets = useSafeAreaInsets();
  const color = useHeaderForeground();
  const { maxLength, maxFontScale } = TITLE_LIMITS[useIsNarrowScreen() ? 'narrow' : 'regular'];
  return (
    <HeaderGradient style={[styles.header, { paddingTop: insets.top + 10 }]}>
      {color !== FIXED_COLORS.white && <DarkStatusBar />}
      {leading}
      <View style={[styles.text, !leading && styles.indented]}>
        <AppText
          variant={title.length > maxLength ? 'section' : 'title'}
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScale}
          style={{ color }}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.4} style={{ color }}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 16,
  },
  text: { flex: 1, minHeight: 48, justifyContent: 'center' },
  indented: { paddingLeft: 4 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.translucentWhite,
  },
  extension: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: -SCREEN_MARGIN,
    right: -SCREEN_MARGIN,
    height: OVERSCROLL_HEIGHT + HEADER_OVERLAP,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
});
