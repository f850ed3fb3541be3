import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { DARK_COLORS, FIXED_COLORS } from '@/styles/colors';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/styles/metrics';

interface DarkScreenProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  /** Measures the area between the header and the footer. */
  onBodyLayout: ViewProps['onLayout'];
  children: ReactNode;
}

/** A full-screen frame for a photo or page. It is dark in both themes. */
export function DarkScreen({
  title,
  subtitle,
  leading,
  trailing,
  footer,
  onBodyLayout,
  children,
}: DarkScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top + 10, paddingBottom: Math.max(insets.bottom, 16) }]}
    >
      <View style={styles.header}>
        <View style={styles.side}>{leading}</View>
        <View style={styles.titles}>
          <AppText
            variant="section"
            role="heading"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.text}
          >
            {title}
          </AppText>
          <AppText variant="secondary" isCentered maxFontSizeMultiplier={1.4} style={styles.text}>
            {subtitle}
          </AppText>
        </View>
        <View style={styles.side}>{trailing}</View>
      </View>
      <View style={styles.body} onLayout={onBodyLayout}>
        {children}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...StyleSheet.absoluteFill, gap: 14, backgroundColor: DARK_COLORS.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN },
  side: { width: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
  text: { color: FIXED_COLORS.white },
  body: { flex: 1, overflow: 'hidden' },
  footer: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
