import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(({ value: optionValue, label, icon: Icon }) => {
        const isSelected = optionValue === value;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {Icon && <Icon size={16} color={colors[color]} />}
            <AppText variant="secondaryStrong" color={color} isCentered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // With large text, segments wrap to a second row and their labels stay whole.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADII.button - 3,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: `0 1px 4px ${colors.strongShadow}` },
}));
