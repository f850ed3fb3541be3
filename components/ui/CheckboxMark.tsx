import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

/** The circle of a checkbox. The enclosing control has the role and the state. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Check size={14} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
