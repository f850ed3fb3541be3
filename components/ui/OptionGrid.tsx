import { View } from 'react-native';
import { createThemedStyles } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface OptionGridProps {
  label: string;
  options: string[];
  value: string;
  columnCount: number;
  formatOption(option: string): string;
  onSelect(option: string): void;
}

/** A radio group of short values, such as years or hours. */
export function OptionGrid({ label, options, value, columnCount, formatOption, onSelect }: OptionGridProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onSelect(option)}
          style={[styles.touchArea, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
        >
          <View style={[styles.option, option === value && styles.selected]}>
            <AppText variant="secondaryStrong" color={option === value ? 'onAccent' : 'text'} isCentered>
              {formatOption(option)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  touchArea: { minHeight: MIN_TOUCH_SIZE, padding: 2 },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADII.iconBox,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.accent },
}));
