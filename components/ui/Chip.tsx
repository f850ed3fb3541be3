import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isAccented?: boolean;
  /** Makes the chip one option of a group. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected,
  isAccented = isSelected,
  accessibilityLabel,
}: ChipProps) {
  const { colors } = useTheme();
  const foreground = isAccented ? 'accent' : 'text';
  return (
    <Touchable
      onPress={() => onPress()}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      style={styles.touchArea}
    >
      <View style={[styles.chip, { backgroundColor: isAccented ? colors.accentTint : colors.inset }]}>
        {Icon && <Icon size={15} color={colors[foreground]} />}
        <AppText variant="secondaryStrong" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={15} color={colors[foreground]} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
