import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it has a role, and dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} />;
}
