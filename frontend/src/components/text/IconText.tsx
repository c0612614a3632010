import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { Text, type TextProps } from './Text';

interface IconTextProps extends Omit<TextProps, 'style'> {
  icon: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A small icon before a line of secondary text, as in "Private" or "Saved". */
export function IconText({ icon, color = 'textSecondary', style, ...textProps }: IconTextProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  return (
    <View style={[tw`flex-row items-center gap-1.5 shrink`, style]}>
      <Icon icon={icon} size={isLargeText ? 18 : 14} color={color} />
      <Text variant="secondary" color={color} style={tw`shrink`} {...textProps} />
    </View>
  );
}
