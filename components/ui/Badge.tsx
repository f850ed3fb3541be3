import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { getToneColors, type Tone } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { AppText } from './AppText';

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Icon && <Icon size={13} strokeWidth={2.5} color={foreground} />}
      <AppText variant="labelStrong" style={{ color: foreground }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.badge,
  },
});
