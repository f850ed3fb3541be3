import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useTheme } from '@/context/ThemeContext';
import { RADII } from '@/styles/metrics';

export function RecoveryCodeSheet({ code, onClose }: { code: string; onClose(): void }) {
  const { colors } = useTheme();
  const groups = code.split('-');
  return (
    <BottomSheet
      title="Your recovery code"
      message="Write it down and keep it away from this phone. If iCloud Keychain doesn’t bring the key to a new iPhone, only this code opens your documents."
      onClose={onClose}
    >
      <View style={[styles.box, { backgroundColor: colors.inset }]}>
        <AppText
          selectable
          isCentered
          variant="section"
          aria-label={groups.map((group) => [...group].join(' ')).join(', ')}
          style={styles.code}
        >
          {`${groups.slice(0, 4).join(' ')}\n${groups.slice(4).join(' ')}`}
        </AppText>
      </View>
      <Button label="Done" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 18, paddingHorizontal: 8, marginBottom: 6, borderRadius: RADII.button },
  code: { lineHeight: 32, letterSpacing: 0.5, fontVariant: ['tabular-nums'] },
});
