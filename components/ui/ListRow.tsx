import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { IconBox } from './IconBox';
import { Touchable } from './Touchable';
import { WrappingRow } from './WrappingRow';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Shown instead of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Removes the horizontal padding, for a row in a sheet. */
  isFlush?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, onPress, isDestructive, isDisabled, isFlush } = props;
  const { hasChevron = onPress !== undefined && !isDisabled && !isDestructive } = props;
  const { colors } = useTheme();
  const stateColor = isDestructive ? 'danger' : isDisabled ? 'secondaryText' : undefined;
  const style = [styles.row, isFlush && styles.flush];
  const content = (
    <>
      {leading ?? (icon && <IconBox icon={icon} foreground={stateColor && colors[stateColor]} />)}
      <View style={styles.text}>
        <WrappingRow trailing={trailing}>
          <AppText variant="bodyStrong" color={stateColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </WrappingRow>
      </View>
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  flush: { paddingHorizontal: 0 },
  text: { flex: 1 },
});
