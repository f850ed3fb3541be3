import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { getToneColors, type Tone } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon: Icon, message, tone = 'neutral', action }: BannerProps) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  const style = [styles.banner, { backgroundColor: background }];
  const content = (
    <>
      <Icon size={20} color={foreground} />
      <View style={styles.text}>
        <AppText variant="secondary" style={{ color: foreground }}>
          {message}
        </AppText>
        {action && (
          <AppText variant="secondaryStrong" style={{ color: foreground }}>
            {action.label}
          </AppText>
        )}
      </View>
      {action && <ChevronRight size={18} color={foreground} />}
    </>
  );
  if (!action) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => action.onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, borderRadius: RADII.button },
  text: { flex: 1, gap: 2 },
});
