import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button, unless `role` says otherwise, that dims while pressed, unless `style` sets an opacity. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  return <Pressable {...props} role={role} style={({ pressed }) => [pressed && { opacity: 0.6 }, style]} />;
}
