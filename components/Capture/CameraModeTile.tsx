import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { RADII } from '@/styles/metrics';

interface CameraModeTileProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function CameraModeTile({ icon: Icon, title, subtitle, isPrimary, onPress }: CameraModeTileProps) {
  const { colors } = useTheme();
  const foreground = isPrimary ? 'onAccent' : 'text';
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: isPrimary ? colors.accent : colors.inset }]}
    >
      <Icon size={28} color={colors[foreground]} />
      <AppText variant="button" color={foreground} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="label" color={foreground}>
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: 14, borderRadius: RADII.card },
  title: { marginTop: 14 },
});
