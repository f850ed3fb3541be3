import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import type { Binder } from '@/models/binder';
import { getBinderDotColor, getBinderForeground } from '@/styles/binderColors';
import { AppText } from './AppText';
import { BINDER_ICONS } from './binderIcons';
import { IconBox } from './IconBox';

export function BinderDot({ colour, size = 8 }: { colour: string; size?: number }) {
  const backgroundColor = getBinderDotColor(colour, useTheme().isDark);
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}

export function BinderLabel({
  colour,
  text,
  lineCount = 1,
}: {
  colour: string;
  text: string;
  lineCount?: number;
}) {
  return (
    <View style={styles.label}>
      <BinderDot colour={colour} />
      <AppText variant="secondary" color="secondaryText" numberOfLines={lineCount} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function BinderIcon({ binder: { icon, colour } }: { binder: Pick<Binder, 'icon' | 'colour'> }) {
  return <IconBox icon={BINDER_ICONS[icon]} background={colour} foreground={getBinderForeground(colour)} />;
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
