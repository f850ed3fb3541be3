import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import type { FieldStatus } from '@/core/capture/fieldStatus';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';

const CHEVRON_SIZE = 16;

const STATUS_BADGES = {
  confident: { tone: 'accent', icon: Check, label: 'Sure' },
  uncertain: { tone: 'warning', icon: CircleAlert, label: 'Check' },
  corrected: { tone: 'neutral', icon: Pencil, label: 'Edited' },
  empty: null,
} as const;

interface FieldStatusMarkProps {
  fieldLabel: string;
  status: FieldStatus;
  isExpanded: boolean;
  /** Omitted if the field has no details to show. */
  onToggle?(): void;
}

/** The confidence marker, which also expands the field's details. */
export function FieldStatusMark({ fieldLabel, status, isExpanded, onToggle }: FieldStatusMarkProps) {
  const { colors } = useTheme();
  const badgeProps = STATUS_BADGES[status];
  const badge = badgeProps && <Badge {...badgeProps} />;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  if (!onToggle) {
    return (
      <View style={styles.mark}>
        {badge}
        <View style={styles.chevronSpacer} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${badgeProps?.label ?? 'Not found'}. Show details of ${fieldLabel.toLowerCase()}`}
      aria-expanded={isExpanded}
      onPress={() => onToggle()}
      style={styles.mark}
    >
      {badge}
      <Chevron size={CHEVRON_SIZE} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingRight: 12,
  },
  chevronSpacer: { width: CHEVRON_SIZE },
});
