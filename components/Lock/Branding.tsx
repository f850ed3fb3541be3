import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';

export function BrandBackground({ opacity = 1 }: { opacity?: number }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
}

/** The splash screen's logo, at its size. */
export function BrandLogo() {
  return <Image accessible={false} source={require('@/assets/adaptive-icon.png')} style={styles.logo} />;
}

const styles = StyleSheet.create({
  // The negative margin removes the image's transparent border from the layout.
  logo: { width: 240, height: 240, margin: -60 },
});
