import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { BrandBackground, BrandLogo } from './Branding';

const TINT_OPACITY = 0.8;

/** Hides the app while it is not active. `BlurView` does not blur on Android, so the tint is opaque there. */
export function PrivacyOverlay() {
  const { platform } = useServices().deviceInfo;
  return (
    <View testID="privacy-overlay" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <BlurView intensity={100} tint="dark" style={StyleSheet.absoluteFill} />
      <BrandBackground opacity={platform === 'ios' ? TINT_OPACITY : 1} />
      <BrandLogo />
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { alignItems: 'center', justifyContent: 'center' } });
