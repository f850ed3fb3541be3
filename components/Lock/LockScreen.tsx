import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSharedStore } from '@/context/ArchiveContext';
import { createLockStore } from '@/store/lockStore';
import { FIXED_COLORS } from '@/styles/colors';
import { SCREEN_MARGIN } from '@/styles/metrics';
import { BrandBackground, BrandLogo } from './Branding';

/** Keeps the keyboard and Android's back button from reaching the hidden screens. */
function useBlockedInput(): void {
  useEffect(() => {
    Keyboard.dismiss();
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
      BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}

function UnlockCard() {
  const { lastResult, unlock, unlockWithoutScreenLock } = useSharedStore(createLockStore);
  if (lastResult === 'noScreenLock') {
    return (
      <EmptyState
        title="This phone has no screen lock"
        message="Duefolio can’t check that it’s you. Set a passcode in your phone’s settings, and the lock works again."
      >
        <Button label="Open without the lock" onPress={unlockWithoutScreenLock} />
      </EmptyState>
    );
  }
  const hasFailed = lastResult === 'failed';
  return (
    <EmptyState
      title={hasFailed ? 'Couldn’t confirm that it’s you' : 'Your documents are locked'}
      message="Use your face, fingerprint or passcode."
    >
      <Button label={hasFailed ? 'Try again' : 'Unlock'} icon={LockKeyholeOpen} onPress={unlock} />
    </EmptyState>
  );
}

export function LockScreen() {
  const insets = useSafeAreaInsets();
  const safePadding = { paddingTop: insets.top, paddingBottom: insets.bottom + SCREEN_MARGIN };
  useBlockedInput();
  return (
    <View style={StyleSheet.absoluteFill}>
      <BrandBackground />
      <ScrollView bounces={false} contentContainerStyle={[styles.content, safePadding]}>
        <View style={styles.brand}>
          <BrandLogo />
          <AppText variant="title" style={styles.name}>
            Duefolio
          </AppText>
        </View>
        <UnlockCard />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: 32 },
  name: { color: FIXED_COLORS.white },
});
