import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { RADII } from '@/styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'inset', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled
    ? ({ background: 'inset', foreground: 'secondaryText' } as const)
    : VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        Icon && <Icon size={20} color={colors[foreground]} />
      )}
      <AppText variant="button" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
});
