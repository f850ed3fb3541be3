import { View } from 'react-native';
import { createThemedStyles } from '@/context/ThemeContext';
import { FIXED_COLORS } from '@/styles/colors';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled' | 'isFlush'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. It moves only when `value` changes, so a refused change does not flicker. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={rowProps.isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: 15, backgroundColor: colors.controlBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 23, height: 23, borderRadius: 12, backgroundColor: FIXED_COLORS.white },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
