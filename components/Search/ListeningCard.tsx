import AudioLines from 'lucide-react-native/icons/audio-lines';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useSharedStore } from '@/context/ArchiveContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { createDictationStore } from '@/store/dictationStore';
import { RADII } from '@/styles/metrics';

/** Shows the whole transcript, which the one-line search field would cut off. */
export function ListeningCard() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { transcript } = useSharedStore(createDictationStore);
  return (
    <View style={styles.card}>
      <AudioLines size={24} color={colors.accent} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {transcript === '' ? 'Say what you’re looking for' : `“${transcript}”`}
        </AppText>
        <AppText variant="secondary" color="accent">
          Listening on this phone only
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: RADII.button,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: 2 },
}));
