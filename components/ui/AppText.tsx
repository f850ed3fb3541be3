import { Text, type TextProps } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import type { Colors } from '@/styles/colors';
import { TEXT_STYLES } from '@/styles/typography';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof Colors;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
