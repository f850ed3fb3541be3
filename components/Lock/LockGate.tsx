import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useSharedStore } from '@/context/ArchiveContext';
import { IsLockedContext } from '@/context/IsLockedContext';
import { useServices } from '@/context/ServicesContext';
import { createLockStore } from '@/store/lockStore';
import { LockScreen } from './LockScreen';
import { PrivacyOverlay } from './PrivacyOverlay';

/** iOS presents the share sheet and the scanner above the root view, so the layer attaches to the window. */
function TopLayer({ children }: { children: ReactNode }) {
  return Platform.OS === 'ios' ? <FullWindowOverlay>{children}</FullWindowOverlay> : children;
}

/**
 * Mounts `children` after the first unlock. From then on they stay mounted, and are only hidden while the app is
 * locked, so that unsaved input survives.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { screenPrivacy } = useServices();
  const { isLocked, hasBeenUnlocked, isAppActive, observeAppState } = useSharedStore(createLockStore);

  useEffect(() => observeAppState(), [observeAppState]);
  useEffect(() => void screenPrivacy.protectWindow(), [screenPrivacy]);

  return (
    <IsLockedContext value={isLocked}>
      <View collapsable={false} aria-hidden={isLocked} style={[styles.content, isLocked && styles.hidden]}>
        {hasBeenUnlocked && children}
      </View>
      {(isLocked || !isAppActive) && <TopLayer>{isLocked ? <LockScreen /> : <PrivacyOverlay />}</TopLayer>}
    </IsLockedContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
