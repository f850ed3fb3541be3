import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const TEXT_STYLES = {
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: 'Inter_600SemiBold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  figure: {
    fontFamily: 'Inter_700Bold',
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.3,
    fontVariant: ['tabular-nums'],
  },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  money: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  label: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
