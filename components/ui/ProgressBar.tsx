import { View } from 'react-native';
import { createThemedStyles } from '@/context/ThemeContext';
import { AppText } from './AppText';

const MIN_VISIBLE_PERCENT = 4;

/** `fraction` is between 0 and 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${Math.max(MIN_VISIBLE_PERCENT, percent)}%` }]} />
      </View>
      <AppText variant="secondary" color="secondaryText" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'stretch', gap: 10 },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.inset },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.accent },
}));
