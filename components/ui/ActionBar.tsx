import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const ICON_SIZE = 22;

interface ActionBarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isBusy?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

export function ActionBarButton(props: ActionBarButtonProps) {
  const { icon: Icon, label, onPress, isBusy = false, isDisabled = false, isDestructive = false } = props;
  const { colors } = useTheme();
  const color = isDestructive ? colors.danger : colors.accent;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={styles.icon}>
        {isBusy ? <ActivityIndicator color={color} /> : <Icon size={ICON_SIZE} color={color} />}
      </View>
      <AppText variant="labelStrong" color={isDestructive ? 'danger' : 'secondaryText'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of `ActionBarButton`s for a screen's footer. */
export function ActionBar({ children }: { children: ReactNode }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginTop: -4 },
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: 4, paddingVertical: 3 },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
