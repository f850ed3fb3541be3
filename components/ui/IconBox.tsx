import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';

interface IconBoxProps {
  icon: LucideIcon;
  size?: number;
  foreground?: string;
  background?: string;
}

export function IconBox({ icon: Icon, size = 40, foreground, background }: IconBoxProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: background ?? colors.inset,
      }}
    >
      <Icon size={size / 2} color={foreground ?? colors.accent} />
    </View>
  );
}
